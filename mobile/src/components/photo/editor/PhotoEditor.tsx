import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../../navigation/stack';
import { useAppDispatch } from '../../../state/hooks';
import type { LocalPhoto } from '../../../state/photos/ownPhoto';
import { submitPhoto } from '../../../state/photos/submitPhoto';
import { spacing } from '../../../theme/theme';
import { Banner } from '../../kit/Banner';
import { Button } from '../../kit/Button';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import { Screen } from '../../kit/Screen';
import { SideButton } from '../../kit/SideButton';
import { StatusPill } from '../../kit/StatusPill';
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
      <SideButton
        icon="camera-retake"
        label={t('photo.editor.retake')}
        isDisabled={isExporting}
        onPress={retakePhoto}
      />
      <SideButton
        icon="download"
        label={t('photo.save')}
        accessibilityLabel={t('photo.saveToPhone')}
        isDisabled={isExporting}
        onPress={() => void saveToPhone(photo)}
      />
      <Button
        label={t('photo.editor.submit')}
        isDisabled={isExporting}
        onPress={() => void exportPhoto(photo).then(setPathToConfirm)}
        style={layout.fill}
      />
    </Row>
  );

  return (
    <View style={[layout.fill, isExporting && styles.inert]}>
      {exporter}
      <Screen footer={footer} isScrollable={false}>
        <EditorToolbar editor={editor} />
        {photo.reason !== null && (
          <View style={styles.refusal}>
            <Banner tone="error" message={t('photo.editor.refused', { reason: photo.reason })} />
          </View>
        )}
        <MeasuredArea>
          {stage => <EditorStage photo={photo} editor={editor} stage={stage} />}
        </MeasuredArea>
        <EditorTray photo={photo} editor={editor} />
      </Screen>
      {isExporting && (
        <View style={[layout.inertOverlay, layout.centered]}>
          <StatusPill icon="creation" label={t('photo.editor.exporting')} />
        </View>
      )}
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
  refusal: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  inert: { pointerEvents: 'none' },
});
