import { measureLine } from '@glimmerlane/core/geo/measuredLine';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { TrailDetail } from '@glimmerlane/core/model/trail';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBasemap } from './basemap/useBasemap';
import { createTrailTarget } from './camera/walkTargets';
import { COMPACT_BULB_SPACING_PX } from './lightString/buildLightString';
import { useLightString } from './lightString/useLightString';
import { MapCanvas } from './MapCanvas';
import { createBusyZoneOverlay } from './overlays/busyZoneOverlay';
import { createLitBuildingOverlay, createStopOverlays } from './overlays/stopOverlays';

/** Keeps the stops clear of the Back button that floats over the top left corner. */
const PADDING = { top: 0, bottom: 0, left: 44 };

interface TrailPreviewMapProps {
  trail: Pick<TrailDetail, 'name' | 'routeGeometry' | 'stops' | 'busyZones'>;
  /** Supplies the basemap. Without it the basemap is the online one. */
  pack?: TrailPack;
  isTwinkling: boolean;
}

/** A whole trail with every light on. It takes no touches. */
export function TrailPreviewMap({ trail, pack, isTwinkling }: TrailPreviewMapProps): ReactElement {
  const { t } = useTranslation();
  const basemap = useBasemap(pack);
  const { route, target, groundOverlays, stopOverlays } = useMemo(
    () => ({
      route: measureLine(trail.routeGeometry.coordinates),
      target: createTrailTarget(trail),
      groundOverlays: [
        createBusyZoneOverlay(trail.busyZones),
        createLitBuildingOverlay(trail.stops),
      ],
      stopOverlays: createStopOverlays(trail.stops),
    }),
    [trail],
  );
  const lightString = useLightString({
    route,
    activeStartM: 0,
    activeEndM: route.lengthM,
    isTwinkling,
    spacingPx: COMPACT_BULB_SPACING_PX,
  });

  return (
    <MapCanvas
      accessibilityLabel={t('map.previewLabel', { name: trail.name })}
      basemap={basemap}
      overlays={[...groundOverlays, lightString.overlay, ...stopOverlays]}
      target={target}
      padding={PADDING}
      isInteractive={false}
      onCameraChange={lightString.updateCamera}
    />
  );
}
