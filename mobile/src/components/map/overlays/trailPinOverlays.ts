import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { LngLat } from '@glimmerlane/core/model/geometry';
import { MAP_FONT_STACK } from '@glimmerlane/core/model/tiles';
import type { TrailSummary } from '@glimmerlane/core/model/trail';
import Supercluster from 'supercluster';
import type { MapOverlay, OverlayLayer } from '../../../device/map/MapView';
import { colors } from '../../../theme/theme';
import { matchProperty } from './expressions';
import { collectFeatures, createPointFeature } from './features';

export type TrailPin = { position: LngLat; label: string } & (
  { kind: 'trail'; trailId: string } | { kind: 'cluster'; expansionZoom: number }
);

const CLUSTER_RADIUS_PX = 40;
const MAX_CLUSTER_ZOOM = 17;

const PIN_LAYERS: OverlayLayer[] = [
  {
    id: 'trail-clusters',
    type: 'circle',
    filter: matchProperty('kind', 'cluster'),
    paint: {
      'circle-color': colors.gold,
      'circle-radius': 18,
      'circle-stroke-color': colors.gold,
      'circle-stroke-opacity': 0.3,
      'circle-stroke-width': 7,
    },
  },
  {
    id: 'trail-pins',
    type: 'symbol',
    filter: matchProperty('kind', 'trail'),
    layout: { 'icon-allow-overlap': true, 'icon-image': 'trail_pin' },
  },
];

const LABEL_LAYERS: OverlayLayer[] = [
  {
    id: 'trail-names',
    type: 'symbol',
    filter: matchProperty('kind', 'trail'),
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [MAP_FONT_STACK],
      'text-size': 12,
      'text-max-width': 7,
      'text-padding': 0,
      'text-anchor': 'top',
      'text-offset': [0, 1.8],
    },
    paint: { 'text-color': colors.text, 'text-halo-color': colors.night, 'text-halo-width': 2 },
  },
  {
    id: 'trail-cluster-counts',
    type: 'symbol',
    filter: matchProperty('kind', 'cluster'),
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [MAP_FONT_STACK],
      'text-size': 17,
      'text-offset': [0, 0.12],
      'text-allow-overlap': true,
    },
    paint: { 'text-color': colors.night },
  },
];

/** Merges trails whose pins would touch at `zoom`. */
export function clusterTrails(trails: TrailSummary[], zoom: number): TrailPin[] {
  const clusterIndex = new Supercluster<{ trail: TrailSummary }>({
    radius: CLUSTER_RADIUS_PX,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    trails.map(trail => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toLngLat(trail.centre) },
      properties: { trail },
    })),
  );
  return clusterIndex.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    const position = geometry.coordinates as LngLat;
    if ('cluster' in properties) {
      const expansionZoom = clusterIndex.getClusterExpansionZoom(properties.cluster_id);
      return { kind: 'cluster', position, expansionZoom, label: String(properties.point_count) };
    }
    return { kind: 'trail', position, trailId: properties.trail.id, label: properties.trail.name };
  });
}

/** Two sources, so that the pins are drawn even if the glyphs for their labels cannot be loaded. */
export function createTrailPinOverlays(pins: TrailPin[]): MapOverlay[] {
  const data = collectFeatures(
    pins.map(({ position, kind, label }) => createPointFeature(position, { kind, label })),
  );
  return [
    { id: 'trail-pins', data, layers: PIN_LAYERS },
    { id: 'trail-labels', data, layers: LABEL_LAYERS },
  ];
}
