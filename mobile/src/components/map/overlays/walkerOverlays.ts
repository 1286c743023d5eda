import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { LatLng, LngLat } from '@glimmerlane/core/model/geometry';
import type { Feature } from 'geojson';
import type { MapOverlay, OverlayLayer } from '../../../device/map/MapView';
import { colors } from '../../../theme/theme';
import { mapColors } from '../mapColors';
import { matchProperty, UNCONDITIONAL_ICON_LAYOUT } from './expressions';
import {
  collectFeatures,
  createCircleFeature,
  createLineFeature,
  createPointFeature,
} from './features';

export interface WalkerPosition extends LatLng {
  accuracyM: number;
  /** Clockwise from north; null until the walker has moved. */
  headingDeg: number | null;
}

const WALKER_LAYERS: OverlayLayer[] = [
  {
    id: 'walker-accuracy',
    type: 'fill',
    filter: matchProperty('part', 'accuracy'),
    paint: { 'fill-color': colors.sky, 'fill-opacity': 0.14, 'fill-outline-color': colors.white },
  },
  {
    id: 'walker-heading',
    type: 'symbol',
    filter: matchProperty('part', 'heading'),
    layout: {
      ...UNCONDITIONAL_ICON_LAYOUT,
      'icon-image': 'heading',
      'icon-rotate': ['get', 'bearing'],
    },
  },
  {
    id: 'walker-dot',
    type: 'circle',
    filter: matchProperty('part', 'dot'),
    paint: {
      'circle-color': mapColors.walker,
      'circle-radius': 8.5,
      'circle-stroke-color': colors.white,
      'circle-stroke-width': 3.5,
    },
  },
];

const DETOUR_LAYERS: OverlayLayer[] = [
  {
    id: 'detour-glow',
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': mapColors.walker,
      'line-width': 18,
      'line-blur': 10,
      'line-opacity': 0.7,
    },
  },
  {
    id: 'detour-dots',
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colors.white, 'line-width': 5.5, 'line-dasharray': [0.01, 2] },
  },
];

function createWalkerFeatures(position: WalkerPosition): Feature[] {
  const centre = toLngLat(position);
  const features = [
    createCircleFeature(centre, position.accuracyM, { part: 'accuracy' }),
    createPointFeature(centre, { part: 'dot' }),
  ];
  if (position.headingDeg !== null) {
    features.push(createPointFeature(centre, { part: 'heading', bearing: position.headingDeg }));
  }
  return features;
}

export function createWalkerOverlay(position: WalkerPosition | null): MapOverlay {
  const features = position ? createWalkerFeatures(position) : [];
  return { id: 'walker', data: collectFeatures(features), layers: WALKER_LAYERS };
}

/** The way back to the route: white dots, so that it is never taken for the string. */
export function createDetourOverlay(detour: LngLat[] | null): MapOverlay {
  const features = detour && detour.length >= 2 ? [createLineFeature(detour)] : [];
  return { id: 'detour', data: collectFeatures(features), layers: DETOUR_LAYERS };
}
