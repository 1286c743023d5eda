import { isInsideBounds } from '@glimmerlane/core/geo/bounds';
import { measureLine } from '@glimmerlane/core/geo/measuredLine';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { LngLat } from '@glimmerlane/core/model/geometry';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBasemap } from './basemap/useBasemap';
import type { MapPress } from './camera/findPressedItem';
import type { MapPadding } from './camera/viewport';
import {
  createFollowTarget,
  createLegTarget,
  createTrailTarget,
  getMinWalkZoom,
} from './camera/walkTargets';
import { useLightString } from './lightString/useLightString';
import { MapCanvas } from './MapCanvas';
import { createBusyZoneOverlay } from './overlays/busyZoneOverlay';
import {
  createLitBuildingOverlay,
  createStopOverlays,
  findPressedStop,
} from './overlays/stopOverlays';
import { createDetourOverlay, createWalkerOverlay } from './overlays/walkerOverlays';
import type { WalkerPosition } from './overlays/walkerOverlays';

export type CameraMode = 'follow' | 'overview' | 'free';

interface WalkMapProps {
  pack: TrailPack;
  visitedStopIds: string[];
  nextStopId: string | null;
  /** The bright leg runs from `progressM` to `legEndM` along the route. */
  progressM: number;
  legEndM: number;
  position: WalkerPosition | null;
  detour: LngLat[] | null;
  isTwinkling: boolean;
  cameraMode: CameraMode;
  padding: MapPadding;
  onCameraModeChange(mode: CameraMode): void;
  onStopPress(stopId: string): void;
}

/** The map of a walk. Everything that it draws comes from `pack`. */
export function WalkMap({
  pack,
  visitedStopIds,
  nextStopId,
  progressM,
  legEndM,
  position,
  detour,
  isTwinkling,
  cameraMode,
  padding,
  onCameraModeChange,
  onStopPress,
}: WalkMapProps): ReactElement {
  const { t } = useTranslation();
  const basemap = useBasemap(pack);
  const route = useMemo(() => measureLine(pack.routeGeometry.coordinates), [pack]);
  const lightString = useLightString({
    route,
    isTwinkling,
    activeStartM: progressM,
    // The leg to the first stop has no length, so the one after it is lit from the start.
    activeEndM: legEndM === 0 ? pack.stops[1].atRouteM : legEndM,
  });
  const groundOverlays = useMemo(
    () => [createBusyZoneOverlay(pack.busyZones), createLitBuildingOverlay(pack.stops)],
    [pack],
  );
  const stopOverlays = useMemo(
    () => createStopOverlays(pack.stops, nextStopId, visitedStopIds),
    [pack, nextStopId, visitedStopIds],
  );
  const detourOverlay = useMemo(() => createDetourOverlay(detour), [detour]);
  const walkerOverlay = useMemo(() => createWalkerOverlay(position), [position]);

  const trailTarget = useMemo(() => createTrailTarget(pack), [pack]);
  const target = useMemo(() => {
    if (cameraMode === 'overview') return trailTarget;
    const leg = { route, startM: progressM, endM: legEndM };
    const stopLocation = pack.stops.find(stop => stop.id === nextStopId)?.location;
    // Outside the pack's area there is no map to follow the walker on.
    if (position && isInsideBounds(toLngLat(position), pack.mapBounds)) {
      return createFollowTarget(position, leg, detour, stopLocation);
    }
    return stopLocation ? createLegTarget(leg, stopLocation) : trailTarget;
  }, [cameraMode, trailTarget, pack, route, position, detour, progressM, legEndM, nextStopId]);

  function handlePress(press: MapPress): void {
    const pressedStop = findPressedStop(press, pack.stops);
    if (pressedStop) onStopPress(pressedStop.id);
  }

  return (
    <MapCanvas
      accessibilityLabel={t('map.walkLabel', { name: pack.name })}
      basemap={basemap}
      overlays={[
        ...groundOverlays,
        lightString.overlay,
        detourOverlay,
        ...stopOverlays,
        walkerOverlay,
      ]}
      target={target}
      isCameraFree={cameraMode === 'free'}
      padding={padding}
      minZoom={getMinWalkZoom(trailTarget)}
      onPress={handlePress}
      onGestureStart={() => onCameraModeChange('free')}
      onCameraChange={lightString.updateCamera}
    />
  );
}
