import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/kit/EmptyState';
import { LoadingState } from '../components/kit/LoadingState';
import { Screen } from '../components/kit/Screen';
import { ScreenBody } from '../components/kit/ScreenBody';
import { useCameraPermission } from '../components/photo/camera/useCameraPermission';
import { LookupNotice } from '../components/scan/LookupNotice';
import { TrailCodeForm } from '../components/scan/TrailCodeForm';
import { useTrailLookup } from '../components/scan/useTrailLookup';
import { Viewfinder } from '../components/scan/Viewfinder';
import { useServices } from '../state/hooks';
import { spacing } from '../theme/theme';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const { lifecycle } = useServices().device;
  const permission = useCameraPermission();
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const { lookup, openTrail, handleScannedCode } = useTrailLookup();
  const cameraStatus = isCameraUnavailable ? 'unavailable' : permission;

  return (
    <Screen
      title={t('scan.title')}
      isScrollable={false}
      footer={<TrailCodeForm isSearching={lookup.status === 'searching'} onSubmit={openTrail} />}
    >
      {cameraStatus === 'pending' && <LoadingState />}
      {cameraStatus === 'granted' && (
        <Viewfinder onCode={handleScannedCode} onUnavailable={() => setIsCameraUnavailable(true)} />
      )}
      {cameraStatus === 'denied' && (
        <ScreenBody>
          <EmptyState
            icon="camera-off-outline"
            title={t('scan.deniedTitle')}
            message={t('scan.deniedMessage')}
            action={{
              variant: 'secondary',
              label: t('common.openSettings'),
              onPress: lifecycle.openSettings,
            }}
          />
        </ScreenBody>
      )}
      {cameraStatus === 'unavailable' && (
        <ScreenBody>
          <EmptyState
            icon="camera-off-outline"
            title={t('scan.unavailableTitle')}
            message={t('scan.unavailableMessage')}
          />
        </ScreenBody>
      )}
      <View style={styles.notice}>
        <LookupNotice lookup={lookup} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: spacing.sm, right: spacing.lg, left: spacing.lg },
});
