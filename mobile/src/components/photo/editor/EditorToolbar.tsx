import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/theme';
import { AppText } from '../../kit/AppText';
import { BackButton } from '../../kit/BackButton';
import { IconButton } from '../../kit/IconButton';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import type { DecorationEditor } from './useDecorationEditor';

interface EditorToolbarProps {
  editor: DecorationEditor;
}

export function EditorToolbar({ editor }: EditorToolbarProps): ReactElement {
  const { t } = useTranslation();
  const {
    selectedSticker,
    decoration: { stickers },
  } = editor;
  return (
    <Row gap="xs" style={styles.toolbar}>
      <BackButton />
      {/* A small phone has room for the title or the sticker's buttons, but not both. */}
      <View style={layout.fill}>
        {!selectedSticker && (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {t('photo.editor.title')}
          </AppText>
        )}
      </View>
      {selectedSticker && (
        <>
          <IconButton
            icon="trash-can-outline"
            color="berryText"
            accessibilityLabel={t('photo.editor.actions.remove')}
            onPress={() => editor.runStickerAction('remove', selectedSticker)}
          />
          <IconButton
            icon="arrange-bring-forward"
            accessibilityLabel={t('photo.editor.actions.bringToFront')}
            isDisabled={selectedSticker === stickers[stickers.length - 1]}
            onPress={() => editor.runStickerAction('bringToFront', selectedSticker)}
          />
        </>
      )}
      <IconButton
        icon="undo"
        variant="plain"
        color="text"
        accessibilityLabel={t('photo.editor.undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
      <IconButton
        icon="redo"
        variant="plain"
        color="text"
        accessibilityLabel={t('photo.editor.redo')}
        isDisabled={!editor.canRedo}
        onPress={editor.redoEdit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: spacing.xs },
});
