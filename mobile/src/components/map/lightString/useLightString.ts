import type { MeasuredLine } from '@glimmerlane/core/geo/measuredLine';
import { useMemo } from 'react';
import type { MapCamera, MapOverlay } from '../../../device/map/MapView';
import { collectFeatures } from '../overlays/features';
import { buildLightString } from './buildLightString';
import type { LightString } from './buildLightString';
import { applyTwinkle, createFlareLayers, createSectionLayers } from './lightStringLayers';
import { useDetailLevel } from './useDetailLevel';
import { useTwinkleStep } from './useTwinkleStep';

interface LightStringOptions {
  route: MeasuredLine | null;
  /** The bright stretch. The string is gold before it and dim after it. */
  activeStartM: number;
  activeEndM: number;
  isTwinkling: boolean;
  spacingPx?: number;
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
  spacingPx,
}: LightStringOptions): LightStringResult {
  const [level, updateCamera] = useDetailLevel();
  const { data, spacingM } = useMemo(
    () => (route && level ? buildLightString(route, level, spacingPx) : EMPTY_STRING),
    [route, level, spacingPx],
  );

  // Whole indexes, so that a fix between two bulbs changes no layer.
  const startIndex = Math.ceil(activeStartM / spacingM);
  const endIndex = activeEndM > activeStartM ? Math.round(activeEndM / spacingM) + 1 : startIndex;
  const { steadyLayers, flareLayers } = useMemo(() => {
    const range = { startIndex, endIndex };
    return {
      steadyLayers: [
        ...createSectionLayers('later', range),
        ...createSectionLayers('walked', range),
        ...createSectionLayers('active', range),
      ],
      flareLayers: createFlareLayers(range),
    };
  }, [startIndex, endIndex]);

  const step = useTwinkleStep(isTwinkling);
  const layers = useMemo(
    () => [...steadyLayers, ...(step === null ? flareLayers : applyTwinkle(flareLayers, step))],
    [steadyLayers, flareLayers, step],
  );

  return { overlay: { id: 'light-string', data, layers }, updateCamera };
}
