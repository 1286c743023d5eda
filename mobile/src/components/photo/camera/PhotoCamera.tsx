import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CameraFacing, ViewfinderHandle } from '../../../device/camera/Camera';
import { selectIsForeground } from '../../../state/device/deviceSlice';
import { useAppSelector, useServices } from '../../../state/hooks';
import { colors, spacing, targetSizes } from '../../../theme/theme';
import { AppText } from '../../kit/AppText';
import { BackButton } from '../../kit/BackButton';
import { EmptyState } from '../../kit/EmptyState';
import { IconButton } from '../../kit/IconButton';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import { showToast } from '../../kit/showToast';
import { CameraOption } from './CameraOption';
import { CountdownOverlay } from './CountdownOverlay';
import { ShutterButton } from './ShutterButton';
import { useCountdown } from './useCountdown';

interface PhotoCameraProps {
  /** The shutter stays busy until this settles. */
  onCapture(uri: string): Promise<void>;
}

const TIMER_SECONDS = [0, 3, 10];

/** The viewfinder with its controls. The camera permission must already be granted. */
export function PhotoCamera({ onCapture }: PhotoCameraProps): ReactElement {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().device.camera;
  const isForeground = useAppSelector(selectIsForeground);
  const isActive = useIsFocused() && isForeground;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [timerIndex, setTimerIndex] = useState(0);
  const [rotationDeg, setRotationDeg] = useState(0);
  const [isCapturing, setIsCapturing] = useState(false);
  const handleReady = useCallback(() => setStatus('ready'), []);
  const handleUnavailable = useCallback(() => setStatus('unavailable'), []);
  const countdown = useCountdown(isActive && status === 'ready', capturePhoto);
  const timerSeconds = TIMER_SECONDS[timerIndex];

  async function capturePhoto(): Promise<void> {
    setIsCapturing(true);
    const uri = await viewfinderRef.current?.takePhoto({ isFlashOn }).catch(() => null);
    if (uri) await onCapture(uri);
    else showToast(t('photo.camera.captureFailed'), 'error');
    setIsCapturing(false);
  }

  function handleShutterPress(): void {
    if (countdown.remainingSeconds !== null) countdown.cancel();
    else if (timerSeconds > 0) countdown.start(timerSeconds);
    else void capturePhoto();
  }

  function switchCamera(): void {
    setFacing(facing === 'back' ? 'front' : 'back');
    if (status === 'unavailable') setStatus('starting');
  }

  return (
    <>
      <Row gap="xs" style={styles.options}>
        <BackButton />
        <View style={layout.fill} />
        <CameraOption
          label={t(isFlashOn ? 'photo.camera.flashOn' : 'photo.camera.flashOff')}
          icon={isFlashOn ? 'flash' : 'flash-off'}
          iconRotationDeg={rotationDeg}
          isOn={isFlashOn}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
        <CameraOption
          label={t(timerSeconds > 0 ? 'photo.camera.timerOn' : 'photo.camera.timerOff', {
            seconds: timerSeconds,
          })}
          icon={timerSeconds > 0 ? 'timer-outline' : 'timer-off-outline'}
          iconRotationDeg={rotationDeg}
          isOn={timerSeconds > 0}
          onPress={() => setTimerIndex((timerIndex + 1) % TIMER_SECONDS.length)}
        />
      </Row>
      <View style={layout.fill}>
        {status === 'unavailable' ? (
          <EmptyState
            title={t('photo.camera.unavailableTitle')}
            message={t('photo.camera.unavailableMessage')}
            action={{
              label: t('common.retry'),
              icon: 'refresh',
              onPress: () => setStatus('starting'),
            }}
          />
        ) : (
          <Viewfinder
            ref={viewfinderRef}
            facing={facing}
            isActive={isActive}
            onReady={handleReady}
            onUnavailable={handleUnavailable}
            onRotationChange={setRotationDeg}
          />
        )}
        {countdown.remainingSeconds !== null && (
          <CountdownOverlay remainingSeconds={countdown.remainingSeconds} />
        )}
      </View>
      <AppText variant="caption" color="quietText" isCentered style={styles.hint}>
        {t('photo.camera.hint')}
      </AppText>
      <Row style={styles.controls}>
        <View style={styles.spacer} />
        <ShutterButton
          isDisabled={status !== 'ready'}
          isCountingDown={countdown.remainingSeconds !== null}
          isCapturing={isCapturing}
          onPress={handleShutterPress}
        />
        <IconButton
          icon="camera-flip-outline"
          size="large"
          accessibilityLabel={t(
            facing === 'back' ? 'photo.camera.useFront' : 'photo.camera.useBack',
          )}
          isDisabled={isCapturing}
          onPress={switchCamera}
          style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}
        />
      </Row>
      {isCapturing && isFlashOn && facing === 'front' && (
        // Most front cameras have no flash unit, so the screen lights the faces.
        <View style={[layout.inertOverlay, styles.screenFlash]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { padding: spacing.xs, paddingRight: spacing.md, paddingBottom: spacing.sm },
  hint: { paddingTop: spacing.sm },
  controls: { justifyContent: 'space-evenly', paddingVertical: spacing.md },
  spacer: { width: targetSizes.large },
  screenFlash: { backgroundColor: colors.paper },
});
