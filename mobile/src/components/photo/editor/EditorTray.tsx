import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LocalPhoto } from '../../../state/photos/ownPhoto';
import { colors, radii, spacing, targetSizes } from '../../../theme/theme';
import { AppText } from '../../kit/AppText';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import { Touchable } from '../../kit/Touchable';
import { STICKER_GROUPS } from '../art/stickerCatalog';
import { FramePicker } from './FramePicker';
import { getPickerHeight, StickerPicker } from './StickerPicker';
import type { DecorationEditor } from './useDecorationEditor';

interface EditorTrayProps {
  photo: LocalPhoto;
  editor: DecorationEditor;
}

const TAB_NAMES = ['frames', 'costumes', 'festive'] as const;
const MIN_WINDOW_HEIGHT_FOR_TWO_ROWS = 800;

export function EditorTray({ photo, editor }: EditorTrayProps): ReactElement {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TAB_NAMES)[number]>('frames');
  const height = getPickerHeight(
    useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_TWO_ROWS ? 1 : 2,
  );

  return (
    <View>
      <Row role="tablist" gap="xs" style={styles.tabs}>
        {TAB_NAMES.map(name => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === selectedTab}
            onPress={() => setSelectedTab(name)}
            style={[layout.centered, styles.tab]}
          >
            <AppText
              variant="label"
              color={name === selectedTab ? 'gold' : 'quietText'}
              maxFontSizeMultiplier={1.25}
            >
              {t(`photo.editor.tabs.${name}`)}
            </AppText>
            {name === selectedTab && <View style={styles.indicator} />}
          </Touchable>
        ))}
      </Row>
      <ScrollView
        key={selectedTab}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.picker, { height: height + spacing.sm }]}
      >
        {selectedTab === 'frames' ? (
          <FramePicker
            photo={photo}
            height={height}
            selectedFrameId={editor.decoration.frameId}
            onChoose={editor.chooseFrame}
          />
        ) : (
          <StickerPicker
            stickerIds={STICKER_GROUPS[selectedTab]}
            height={height}
            onChoose={editor.placeSticker}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.sm },
  tab: { flex: 1, minHeight: targetSizes.regular },
  indicator: {
    position: 'absolute',
    bottom: 7,
    width: 28,
    height: 3,
    backgroundColor: colors.gold,
    borderRadius: radii.pill,
  },
  picker: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
