import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { OverlayLayer } from '../../../device/map/MapView';
import type { MapImageName } from '../../../device/map/mapImageNames';
import { mapColors } from '../mapColors';
import {
  interpolateByZoom,
  matchProperty,
  selectByBulbColor,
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
const CHASE_OPACITIES = [1, 0.3, 0, 0];

const BULB_IMAGES: MapImageName[] = ['bulb_0', 'bulb_1', 'bulb_2', 'bulb_3', 'bulb_4'];
const FLARE_IMAGES: MapImageName[] = ['flare_0', 'flare_1', 'flare_2', 'flare_3', 'flare_4'];
/** From the socket on the wire to the centre of the glass. */
const GLASS_OFFSET: [number, number] = [0, -8];

/** Less dim in an overview, which is for seeing the rest of the trail. */
const LATER_OPACITY = interpolateByZoom(15, 0.8, 17, 0.5);

const SECTION_STYLES = {
  later: { wireColor: mapColors.laterWire, wireWidth: 1.4, bulbScale: 0.74 },
  walked: { wireColor: mapColors.walkedWire, wireWidth: 1.6, bulbScale: 0.9 },
  active: { wireColor: mapColors.activeWire, wireWidth: 2.2, bulbScale: 1 },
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
  return interpolateByZoom(14.5, size * 0.62, 17, size);
}

/** The wire and the bulbs of one section. */
export function createSectionLayers(section: Section, range: ActiveRange): OverlayLayer[] {
  const { wireColor, wireWidth, bulbScale } = SECTION_STYLES[section];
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
        'icon-image': section === 'walked' ? 'bulb_gold' : selectByBulbColor(BULB_IMAGES),
        'icon-offset': section === 'walked' ? [0, 0] : GLASS_OFFSET,
        'icon-rotate': ['get', 'bearing'],
        'icon-size': scaleByZoom(bulbScale),
      },
      paint: { 'icon-opacity': section === 'later' ? LATER_OPACITY : 1 },
    },
  ];
}

/** The flares of the active bulbs, all hidden. Layer `phase` holds every fourth bulb. */
export function createFlareLayers(range: ActiveRange): OverlayLayer[] {
  return Array.from({ length: TWINKLE_PHASE_COUNT }, (_, phase) => ({
    id: `flares-${phase}`,
    type: 'symbol',
    filter: filterSection('active', range, matchProperty('phase', phase)),
    layout: {
      ...UNCONDITIONAL_ICON_LAYOUT,
      'icon-image': selectByBulbColor(FLARE_IMAGES),
      'icon-offset': GLASS_OFFSET,
      'icon-rotate': ['get', 'bearing'],
      'icon-size': scaleByZoom(1),
    },
    paint: {
      'icon-opacity': 0,
      'icon-opacity-transition': { duration: TWINKLE_STEP_MS, delay: 0 },
    },
  }));
}

/**
 * Moves the chase one bulb towards the stop for each `step`. Only a constant paint value changes,
 * which the map fades by itself without laying out any tile again.
 */
export function applyTwinkle(flareLayers: OverlayLayer[], step: number): OverlayLayer[] {
  return flareLayers.map((layer, phase) => {
    const age = (step - phase + TWINKLE_PHASE_COUNT) % TWINKLE_PHASE_COUNT;
    return {
      ...layer,
      paint: { ...layer.paint, 'icon-opacity': CHASE_OPACITIES[age] },
    } as OverlayLayer;
  });
}
