import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MapCamera, MapOverlay } from '../../device/map/MapView';
import { useServices } from '../../state/hooks';
import { colors, radii, spacing } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { layout } from '../kit/layout';
import type { Basemap } from './basemap/basemaps';
import { computeCamera } from './camera/cameraTarget';
import type { CameraTarget } from './camera/cameraTarget';
import type { MapPress } from './camera/findPressedItem';
import { wrapPosition } from './camera/mercator';
import { useCameraMove } from './camera/useCameraMove';
import { computeViewport } from './camera/viewport';
import type { MapPadding, Viewport } from './camera/viewport';
import { mapColors } from './mapColors';

interface MapCanvasProps {
  accessibilityLabel: string;
  basemap: Basemap;
  overlays: MapOverlay[];
  /** The camera moves to each new target. */
  target: CameraTarget;
  /** True leaves the camera where it is, whatever the target. */
  isCameraFree?: boolean;
  padding?: MapPadding;
  minZoom?: number;
  isInteractive?: boolean;
  onPress?(press: MapPress): void;
  onGestureStart?(): void;
  /** Runs at first, with `onViewportChange`, and for every frame of a gesture. */
  onCameraChange?(camera: MapCamera): void;
  /** Runs with the destination of each move to a target, and when the camera comes to rest. */
  onViewportChange?(viewport: Viewport): void;
}

const MAX_ZOOM = 19;
const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

/** The device's map view, with the camera's arithmetic and the map's credit. It fills its parent. */
export function MapCanvas({
  accessibilityLabel,
  basemap,
  overlays,
  target,
  isCameraFree = false,
  padding: { top, bottom, left = 0, right = 0 } = NO_PADDING,
  minZoom = 0,
  isInteractive = true,
  onPress,
  onGestureStart,
  onCameraChange,
  onViewportChange,
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices().device;
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(windowSize);
  const frame = useMemo(
    () => ({ width, height, top, bottom, left, right }),
    [width, height, top, bottom, left, right],
  );
  const { cameraMove, releaseCamera } = useCameraMove(isCameraFree ? null : target, frame, minZoom);
  // A new basemap mounts a new view, which opens where the last one came to rest.
  const [idleCamera, setIdleCamera] = useState(() => computeCamera(target, frame, minZoom));
  const cameraRef = useRef(idleCamera);

  function reportCamera(camera: MapCamera): void {
    cameraRef.current = camera;
    onCameraChange?.(camera);
  }

  function reportViewport(camera: MapCamera): void {
    onViewportChange?.(computeViewport(camera, frame));
  }

  const listenersRef = useRef({ reportCamera, reportViewport });
  useEffect(() => {
    listenersRef.current = { reportCamera, reportViewport };
  });
  useEffect(() => listenersRef.current.reportCamera(cameraRef.current), []);
  useEffect(() => {
    if (cameraMove === null) return;
    listenersRef.current.reportCamera(cameraMove);
    listenersRef.current.reportViewport(cameraMove);
  }, [cameraMove]);

  return (
    <View
      style={styles.canvas}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setSize(nativeEvent.layout)}
    >
      <View accessible role="img" aria-label={accessibilityLabel} style={layout.fill}>
        <MapView
          key={basemap.id}
          mapStyle={basemap.style}
          overlays={overlays}
          initialCamera={idleCamera}
          cameraMove={cameraMove}
          minZoom={minZoom}
          maxZoom={MAX_ZOOM}
          isInteractive={isInteractive}
          onPress={position =>
            onPress?.({ position: wrapPosition(position), zoom: cameraRef.current.zoom })
          }
          onGestureStart={() => {
            releaseCamera();
            onGestureStart?.();
          }}
          onCameraChange={camera => {
            if (cameraMove === null) reportCamera(camera);
          }}
          onCameraIdle={camera => {
            setIdleCamera(camera);
            reportCamera(camera);
            reportViewport(camera);
          }}
        />
      </View>
      <View style={[styles.credit, { bottom: bottom + spacing.xs }]}>
        <AppText color="quietText" maxFontSizeMultiplier={1.3} style={styles.creditText}>
          {t(`map.credits.${basemap.credit}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
  credit: {
    position: 'absolute',
    left: spacing.sm,
    paddingHorizontal: spacing.xs + 2,
    backgroundColor: colors.scrim,
    borderRadius: radii.field,
    pointerEvents: 'none',
  },
  creditText: { fontSize: 11, lineHeight: 16 },
});
