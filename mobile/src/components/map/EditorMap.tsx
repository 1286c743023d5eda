import { getBoundsCentre } from '@glimmerlane/core/geo/bounds';
import { measureLine } from '@glimmerlane/core/geo/measuredLine';
import { toLatLng, toLngLat } from '@glimmerlane/core/geo/projection';
import type { Bounds, LatLng, LineString } from '@glimmerlane/core/model/geometry';
import type { BusyZone } from '@glimmerlane/core/model/route';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useBasemap } from './basemap/useBasemap';
import { createPointTarget } from './camera/cameraTarget';
import type { CameraTarget } from './camera/cameraTarget';
import type { MapPress } from './camera/findPressedItem';
import type { MapPadding } from './camera/viewport';
import { FOLLOW_ZOOM } from './camera/walkTargets';
import { useLightString } from './lightString/useLightString';
import { MapCanvas } from './MapCanvas';
import { createBusyZoneOverlay } from './overlays/busyZoneOverlay';
import { createRadiusOverlay } from './overlays/radiusOverlay';
import { createStopOverlays, findPressedStop } from './overlays/stopOverlays';
import type { MapStop } from './overlays/stopOverlays';

export interface EditorMapHandle {
  /** Without `zoom`, the map keeps its zoom unless it is too far out to show houses. */
  moveTo(centre: LatLng, zoom?: number): void;
  fitBounds(bounds: Bounds): void;
  /** The centre of the area inside `padding`. */
  getCentre(): LatLng;
}

interface EditorMapProps {
  ref?: Ref<EditorMapHandle>;
  initialBounds: Bounds;
  stops: (MapStop & { radiusM: number })[];
  selectedStopId: string | null;
  routeGeometry: LineString | null;
  /** A stale route is drawn with its lights dimmed. */
  isRouteStale: boolean;
  busyZones: BusyZone[];
  padding: MapPadding;
  onMapPress(location: LatLng): void;
  /** Without it, a press on a stop goes to `onMapPress`. */
  onStopPress?(stopId: string): void;
}

const HOUSE_ZOOM = 16;
/** Smaller than on a walk, so that a stop can be placed on the house next door. */
const STOP_PRESS_RADIUS_PX = 26;

export function EditorMap({
  ref,
  initialBounds,
  stops,
  selectedStopId,
  routeGeometry,
  isRouteStale,
  busyZones,
  padding,
  onMapPress,
  onStopPress,
}: EditorMapProps): ReactElement {
  const { t } = useTranslation();
  const basemap = useBasemap();
  const [target, setTarget] = useState<CameraTarget>({
    bounds: initialBounds,
    maxZoom: FOLLOW_ZOOM,
  });
  const [pressedTarget, setPressedTarget] = useState<CameraTarget | null>(null);
  const viewportRef = useRef({ centre: getBoundsCentre(initialBounds), zoom: HOUSE_ZOOM });

  useImperativeHandle(
    ref,
    () => ({
      moveTo: (centre, zoom = Math.max(HOUSE_ZOOM, viewportRef.current.zoom)) =>
        setTarget(createPointTarget(toLngLat(centre), zoom)),
      fitBounds: bounds => setTarget({ bounds, maxZoom: FOLLOW_ZOOM }),
      getCentre: () => toLatLng(viewportRef.current.centre),
    }),
    [],
  );

  const route = useMemo(
    () => routeGeometry && measureLine(routeGeometry.coordinates),
    [routeGeometry],
  );
  const lightString = useLightString({
    route,
    activeStartM: 0,
    activeEndM: route && !isRouteStale ? route.lengthM : 0,
    isTwinkling: false,
  });
  const busyZoneOverlay = useMemo(
    () => createBusyZoneOverlay(isRouteStale ? [] : busyZones),
    [busyZones, isRouteStale],
  );
  const radiusOverlay = useMemo(
    () => createRadiusOverlay(stops, selectedStopId),
    [stops, selectedStopId],
  );
  const stopOverlays = useMemo(
    () => createStopOverlays(stops, selectedStopId),
    [stops, selectedStopId],
  );

  function handlePress(press: MapPress): void {
    // A press can change `padding`, and the map must not move under the finger.
    setPressedTarget(target);
    const pressedStop = findPressedStop(press, stops, STOP_PRESS_RADIUS_PX);
    if (pressedStop && onStopPress) onStopPress(pressedStop.id);
    else onMapPress(toLatLng(press.position));
  }

  return (
    <MapCanvas
      accessibilityLabel={t('map.editorLabel')}
      basemap={basemap}
      overlays={[busyZoneOverlay, radiusOverlay, lightString.overlay, ...stopOverlays]}
      target={target}
      isCameraFree={target === pressedTarget}
      padding={padding}
      onPress={handlePress}
      onCameraChange={lightString.updateCamera}
      onViewportChange={viewport => (viewportRef.current = viewport)}
    />
  );
}
