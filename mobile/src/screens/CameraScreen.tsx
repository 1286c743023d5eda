import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/kit/Banner';
import { EmptyState } from '../components/kit/EmptyState';
import { LoadingState } from '../components/kit/LoadingState';
import { Screen } from '../components/kit/Screen';
import { PhotoCamera } from '../components/photo/camera/PhotoCamera';
import { useCameraPermission } from '../components/photo/camera/useCameraPermission';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch, useServices } from '../state/hooks';
import { saveCapture } from '../state/photos/saveCapture';
import { spacing } from '../theme/theme';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices().device;
  const permission = useCameraPermission();
  const [unsavedUri, setUnsavedUri] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function savePhoto(uri: string): Promise<void> {
    setIsSaving(true);
    const photoId = await dispatch(saveCapture({ uri, ...route.params })).catch(() => null);
    setIsSaving(false);
    setUnsavedUri(photoId === null ? uri : null);
    // Returns to the editor after a retake, and otherwise replaces this screen with it.
    if (photoId !== null && navigation.isFocused()) navigation.popTo('PhotoEditor', { photoId });
  }

  if (permission === 'denied') {
    return (
      <Screen title={t('photo.takePhoto')}>
        <EmptyState
          icon="camera-off-outline"
          title={t('photo.camera.deniedTitle')}
          message={t('photo.camera.deniedMessage')}
          action={{ label: t('common.openSettings'), icon: 'cog', onPress: lifecycle.openSettings }}
        />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      {permission === 'granted' ? <PhotoCamera onCapture={savePhoto} /> : <LoadingState />}
      {unsavedUri !== null && (
        <View style={styles.failure}>
          <Banner
            tone="error"
            message={t('photo.camera.saveFailed')}
            action={{
              label: t('photo.camera.retrySave'),
              isLoading: isSaving,
              onPress: () => savePhoto(unsavedUri),
            }}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  failure: { padding: spacing.md },
});
