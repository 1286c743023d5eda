import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** `stops` alternates zoom and value. */
export function interpolateByZoom(...stops: number[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops];
}

export function matchProperty(name: string, value: string | number): ExpressionSpecification {
  return ['==', ['get', name], value];
}

/** One of five values, by a bulb's colour. */
export function selectByBulbColor(values: readonly string[]): ExpressionSpecification {
  const [red, gold, green, blue, pink] = values;
  return ['step', ['get', 'colorIndex'], red, 1, gold, 2, green, 3, blue, 4, pink];
}

/** For an icon that is always drawn, and that hides no label. */
export const UNCONDITIONAL_ICON_LAYOUT = {
  'icon-allow-overlap': true,
  'icon-ignore-placement': true,
} as const;
