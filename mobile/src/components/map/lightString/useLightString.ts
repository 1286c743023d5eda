import type { MeasuredLine } from '@glimmerlane/core/geo/measuredLine';
import { useCallback, useMemo, useState } from 'react';
import type { MapCamera, MapOverlay } from '../../../device/map/MapView';
import { collectFeatures } from '../overlays/features';
import { buildLightString } from './buildLightString';
import type { LightString } from './buildLightString';
import { getDetailLevel, isSameDetailLevel } from './detailLevel';
import type { DetailLevel } from './detailLevel';
import { applyTwinkle, createHaloLayers, createSectionLayers } from './lightStringLayers';
import { useTwinkleStep } from './useTwinkleStep';

interface LightStringOptions {
  route: MeasuredLine | null;
  /** The bright stretch. The string is gold before it and dim after it. */
  activeStartM: number;
  activeEndM: number;
  isTwinkling: boolean;
}

interface LightStringResult {
  overlay: MapOverlay;
  /** Call with each change of the camera, to keep the bulbs evenly spaced on screen. */
  updateCamera(camera: MapCamera): void;
}

const EMPTY_STRING: LightString = { data: collectFeatures([]), spacingM: 1 };

export function useLightString({
  route,
  activeStartM,
  activeEndM,
  isTwinkling,
}: LightStringOptions): LightStringResult {
  const [level, setLevel] = useState<DetailLevel | null>(null);
  const updateCamera = useCallback((camera: MapCamera) => {
    const next = getDetailLevel(camera);
    setLevel(current => (current && isSameDetailLevel(current, next) ? current : next));
  }, []);

  const { data, spacingM } = useMemo(
    () => (route && level ? buildLightString(route, level) : EMPTY_STRING),
    [route, level],
  );

  // Whole indexes, so that a fix between two bulbs changes no layer.
  const startIndex = Math.ceil(activeStartM / spacingM);
  const endIndex = activeEndM > activeStartM ? Math.round(activeEndM / spacingM) + 1 : startIndex;
  const { inactiveLayers, haloLayers, activeLayers } = useMemo(() => {
    const range = { startIndex, endIndex };
    return {
      inactiveLayers: [
        ...createSectionLayers('later', range),
        ...createSectionLayers('walked', range),
      ],
      haloLayers: createHaloLayers(range),
      activeLayers: createSectionLayers('active', range),
    };
  }, [startIndex, endIndex]);

  const step = useTwinkleStep(isTwinkling);
  const layers = useMemo(
    () => [
      ...inactiveLayers,
      ...(step === null ? haloLayers : applyTwinkle(haloLayers, step)),
      ...activeLayers,
    ],
    [inactiveLayers, haloLayers, activeLayers, step],
  );

  return { overlay: { id: 'light-string', data, layers }, updateCamera };
}
