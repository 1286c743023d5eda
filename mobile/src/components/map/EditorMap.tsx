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
import { findPressedItem } from './camera/findPressedItem';
import type { MapPress } from './camera/findPressedItem';
import type { MapPadding } from './camera/viewport';
import { FOLLOW_ZOOM } from './camera/walkTargets';
import { useLightString } from './lightString/useLightString';
import { MapCanvas } from './MapCanvas';
import { createBusyZoneOverlay } from './overlays/busyZoneOverlay';
import { createRadiusOverlay } from './overlays/radiusOverlay';
import { createStopOverlays } from './overlays/stopOverlays';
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
  onStopPress(stopId: string): void;
}

const HOUSE_ZOOM = 16;
/** Smaller than on a walk, so that a stop can be placed on the house next door. */
const STOP_PRESS_RADIUS_PX = 24;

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
    const pressedStop = findPressedItem(
      press,
      stops,
      stop => toLngLat(stop.location),
      STOP_PRESS_RADIUS_PX,
    );
    if (pressedStop) onStopPress(pressedStop.id);
    else onMapPress(toLatLng(press.position));
  }

  return (
    <MapCanvas
      accessibilityLabel={t('map.editorLabel')}
      basemap={basemap}
      overlays={[busyZoneOverlay, radiusOverlay, lightString.overlay, ...stopOverlays]}
      target={target}
      padding={padding}
      onPress={handlePress}
      onCameraChange={lightString.updateCamera}
      onViewportChange={viewport => (viewportRef.current = viewport)}
    />
  );
}
