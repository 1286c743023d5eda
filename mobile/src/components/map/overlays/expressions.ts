import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** `stops` alternates zoom and value. */
export function interpolateByZoom(...stops: number[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops];
}

export function matchProperty(name: string, value: string | number): ExpressionSpecification {
  return ['==', ['get', name], value];
}

/** For an icon that is always drawn, and that hides no label. */
export const UNCONDITIONAL_ICON_LAYOUT = {
  'icon-allow-overlap': true,
  'icon-ignore-placement': true,
} as const;
