import { fitSize } from '@glimmerlane/core/photo/size';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalPhoto } from '../../../state/photos/ownPhoto';
import { colors, radii, spacing, targetSizes } from '../../../theme/theme';
import { Icon } from '../../kit/Icon';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import { Touchable } from '../../kit/Touchable';
import { FRAME_IDS } from '../art/frameCatalog';
import { PhotoComposition } from '../composition/PhotoComposition';

interface FramePickerProps {
  photo: LocalPhoto;
  height: number;
  selectedFrameId: string;
  onChoose(frameId: string): void;
}

/** Shows the family's own photo in each frame. */
export function FramePicker({
  photo,
  height,
  selectedFrameId,
  onChoose,
}: FramePickerProps): ReactElement {
  const { t } = useTranslation();
  const canvas = fitSize(photo, { width: height * 1.1, height: height - spacing.sm });
  return (
    <Row role="radiogroup" aria-label={t('photo.editor.tabs.frames')} gap="xs">
      {FRAME_IDS.map(frameId => {
        const isSelected = frameId === selectedFrameId;
        return (
          <Touchable
            key={frameId}
            role="radio"
            aria-label={t(`photo.frames.${frameId}`)}
            aria-checked={isSelected}
            onPress={() => onChoose(frameId)}
            style={[layout.centered, styles.option, isSelected && styles.selectedOption]}
          >
            <PhotoComposition
              photo={photo}
              canvas={canvas}
              decoration={{ frameId, stickers: [] }}
              isThumbnail
            />
            {isSelected && (
              <View style={styles.tick}>
                <Icon name="check-bold" size={16} color="night" />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    minWidth: targetSizes.regular,
    padding: 2,
    borderColor: 'transparent',
    borderRadius: 6,
    borderWidth: 2,
  },
  selectedOption: { borderColor: colors.gold },
  tick: {
    position: 'absolute',
    padding: spacing.xs,
    backgroundColor: colors.gold,
    borderRadius: radii.pill,
  },
});
