import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { OverlayLayer } from '../../../device/map/MapView';
import { mapColors } from '../mapColors';
import {
  interpolateByZoom,
  matchProperty,
  UNCONDITIONAL_ICON_LAYOUT,
} from '../overlays/expressions';
import { TWINKLE_PHASE_COUNT } from './buildLightString';

/** Bulb indexes, the end excluded. Bulbs before the range are walked; those after it are later. */
export interface ActiveRange {
  startIndex: number;
  endIndex: number;
}

type Section = 'walked' | 'active' | 'later';

export const TWINKLE_STEP_MS = 420;

/** By the number of steps since the chase passed a bulb: a bright head and a fading tail. */
const CHASE_OPACITIES = [0.95, 0.55, 0.3, 0.25];
const STEADY_OPACITY = 0.6;

const SECTION_STYLES = {
  later: { wireColor: mapColors.laterWire, wireWidth: 1.4, bulbScale: 0.68, bulbOpacity: 0.55 },
  walked: { wireColor: mapColors.walkedWire, wireWidth: 1.6, bulbScale: 0.9, bulbOpacity: 1 },
  active: { wireColor: mapColors.activeWire, wireWidth: 2.2, bulbScale: 1, bulbOpacity: 1 },
};

function filterSection(
  section: Section,
  { startIndex, endIndex }: ActiveRange,
  condition: ExpressionSpecification,
): ExpressionSpecification {
  const index: ExpressionSpecification = ['get', 'index'];
  if (section === 'walked') return ['all', condition, ['<', index, startIndex]];
  if (section === 'later') return ['all', condition, ['>=', index, endIndex]];
  return ['all', condition, ['>=', index, startIndex], ['<', index, endIndex]];
}

/** Lights shrink a little in an overview, where streets are close together. */
function scaleByZoom(size: number): ExpressionSpecification {
  return interpolateByZoom(14, size * 0.7, 17, size);
}

/** The wire and the bulbs of one section. */
export function createSectionLayers(section: Section, range: ActiveRange): OverlayLayer[] {
  const { wireColor, wireWidth, bulbScale, bulbOpacity } = SECTION_STYLES[section];
  return [
    {
      id: `wire-${section}`,
      type: 'line',
      filter: filterSection(section, range, matchProperty('part', 'wire')),
      layout: { 'line-cap': 'square' },
      paint: { 'line-color': wireColor, 'line-width': scaleByZoom(wireWidth) },
    },
    {
      id: `bulbs-${section}`,
      type: 'symbol',
      filter: filterSection(section, range, matchProperty('part', 'bulb')),
      layout: {
        ...UNCONDITIONAL_ICON_LAYOUT,
        'icon-image': section === 'walked' ? 'bulb_gold' : ['get', 'image'],
        'icon-rotate': ['get', 'bearing'],
        'icon-size': scaleByZoom(bulbScale),
      },
      paint: { 'icon-opacity': bulbOpacity },
    },
  ];
}

/** The halos of the active bulbs, at rest. Layer `phase` holds every fourth bulb. */
export function createHaloLayers(range: ActiveRange): OverlayLayer[] {
  return Array.from({ length: TWINKLE_PHASE_COUNT }, (_, phase) => ({
    id: `halos-${phase}`,
    type: 'circle',
    filter: filterSection('active', range, matchProperty('phase', phase)),
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': scaleByZoom(22),
      'circle-blur': 1,
      'circle-opacity': STEADY_OPACITY,
      'circle-opacity-transition': { duration: TWINKLE_STEP_MS, delay: 0 },
    },
  }));
}

/**
 * Moves the chase one bulb towards the stop for each `step`. Only a constant paint value changes,
 * which the map fades by itself without laying out any tile again.
 */
export function applyTwinkle(haloLayers: OverlayLayer[], step: number): OverlayLayer[] {
  return haloLayers.map((layer, phase) => {
    const age = (step - phase + TWINKLE_PHASE_COUNT) % TWINKLE_PHASE_COUNT;
    return {
      ...layer,
      paint: { ...layer.paint, 'circle-opacity': CHASE_OPACITIES[age] },
    } as OverlayLayer;
  });
}
