import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../../navigation/stack';
import { useAppDispatch } from '../../../state/hooks';
import type { LocalPhoto } from '../../../state/photos/ownPhoto';
import { submitPhoto } from '../../../state/photos/submitPhoto';
import { Button } from '../../kit/Button';
import { IconButton } from '../../kit/IconButton';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import { Screen } from '../../kit/Screen';
import { MeasuredArea } from '../composition/MeasuredArea';
import { usePhotoExport } from '../composition/usePhotoExport';
import { EditorStage } from './EditorStage';
import { EditorToolbar } from './EditorToolbar';
import { EditorTray } from './EditorTray';
import { SubmitDialog } from './SubmitDialog';
import { useDecorationEditor } from './useDecorationEditor';

interface PhotoEditorProps {
  photo: LocalPhoto;
}

export function PhotoEditor({ photo }: PhotoEditorProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const editor = useDecorationEditor(photo);
  const { exporter, exportPhoto, saveToPhone } = usePhotoExport();
  const [pathToConfirm, setPathToConfirm] = useState<string | null>(null);
  const isExporting = exporter !== null;

  function retakePhoto(): void {
    const { walkId, trailId, trailName, stopId, stopName } = photo;
    const photoPoint = { walkId, trailId, trailName, stopId, stopName };
    navigation.navigate('Camera', { photoPoint, replacedPhotoId: photo.id });
  }

  const footer = (
    <Row gap="sm">
      <IconButton
        icon="camera-retake-outline"
        accessibilityLabel={t('photo.editor.retake')}
        isDisabled={isExporting}
        onPress={retakePhoto}
      />
      <IconButton
        icon="tray-arrow-down"
        accessibilityLabel={t('photo.saveToPhone')}
        isDisabled={isExporting}
        onPress={() => saveToPhone(photo)}
      />
      <Button
        label={t('photo.editor.submit')}
        isLoading={isExporting}
        onPress={async () => setPathToConfirm(await exportPhoto(photo))}
        style={layout.fill}
      />
    </Row>
  );

  return (
    <View style={[layout.fill, isExporting && styles.inert]}>
      {exporter}
      <Screen
        // With a sticker selected, the toolbar leaves a small phone no room for the title.
        title={t(editor.selectedSticker ? 'photo.editor.shortTitle' : 'photo.editor.title')}
        headerAction={<EditorToolbar editor={editor} />}
        footer={footer}
        isScrollable={false}
      >
        <MeasuredArea>
          {stage => <EditorStage photo={photo} editor={editor} stage={stage} />}
        </MeasuredArea>
        <EditorTray photo={photo} editor={editor} />
      </Screen>
      {pathToConfirm !== null && (
        <SubmitDialog
          renderedPath={pathToConfirm}
          onConfirm={() => dispatch(submitPhoto(photo.id))}
          onDismiss={() => setPathToConfirm(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
