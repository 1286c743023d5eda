import type { LngLat } from '@glimmerlane/core/model/geometry';
import type { TrailSummary } from '@glimmerlane/core/model/trail';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useServices } from '../../state/hooks';
import { selectInstalledPacks } from '../../state/packs/packsSlice';
import { createOnlineBasemap, createPackBasemap } from './basemap/basemaps';
import type { Basemap } from './basemap/basemaps';
import type { CameraTarget } from './camera/cameraTarget';
import { findPressedItem } from './camera/findPressedItem';
import type { MapPress } from './camera/findPressedItem';
import type { MapPadding, Viewport } from './camera/viewport';
import { useDetailLevel } from './lightString/useDetailLevel';
import { MapCanvas } from './MapCanvas';
import { createTrailOutlineOverlay } from './overlays/trailOutlineOverlay';
import { clusterTrails, createTrailPinOverlays } from './overlays/trailPinOverlays';

interface ExploreMapProps {
  trails: TrailSummary[];
  target: CameraTarget;
  isCameraFree: boolean;
  padding: MapPadding;
  isOffline: boolean;
  onTrailPress(trailId: string): void;
  /** `zoom` is the one at which the cluster splits. */
  onClusterPress(centre: LngLat, zoom: number): void;
  onGestureStart(): void;
  onViewportChange(viewport: Viewport): void;
}

const MAX_BASEMAP_PACK_COUNT = 6;

function useExploreBasemap(isOffline: boolean): Basemap {
  const { device, settings } = useServices();
  const packs = useAppSelector(selectInstalledPacks);
  return useMemo(() => {
    if (!isOffline) return createOnlineBasemap(settings);
    if (packs.length > 0)
      return createPackBasemap(packs.slice(0, MAX_BASEMAP_PACK_COUNT), device.files);
    // The map may have cached some tiles. Its own id makes it ask for the rest on reconnecting.
    return { ...createOnlineBasemap(settings), id: 'cached' };
  }, [isOffline, packs, device, settings]);
}

export function ExploreMap({
  trails,
  isOffline,
  onTrailPress,
  onClusterPress,
  ...canvasProps
}: ExploreMapProps): ReactElement {
  const { t } = useTranslation();
  const basemap = useExploreBasemap(isOffline);
  const [level, updateCamera] = useDetailLevel();
  const zoom = Math.floor(level?.zoom ?? 0);
  const pins = useMemo(() => clusterTrails(trails, zoom), [trails, zoom]);
  const overlays = useMemo(
    () => [createTrailOutlineOverlay(trails, level), ...createTrailPinOverlays(pins)],
    [trails, level, pins],
  );

  function handlePress(press: MapPress): void {
    const pin = findPressedItem(press, pins, ({ position }) => position);
    if (pin?.kind === 'trail') onTrailPress(pin.trailId);
    if (pin?.kind === 'cluster') onClusterPress(pin.position, pin.expansionZoom);
  }

  return (
    <MapCanvas
      accessibilityLabel={t('map.exploreLabel')}
      basemap={basemap}
      overlays={overlays}
      onPress={handlePress}
      onCameraChange={updateCamera}
      {...canvasProps}
    />
  );
}
