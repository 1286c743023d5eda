import { MAP_FONT_STACK, TILE_LAYERS } from '@glimmerlane/core/model/tiles';
import type { RoadClass } from '@glimmerlane/core/model/tiles';
import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { mapColors } from '../mapColors';
import { interpolateByZoom } from '../overlays/expressions';

type TileLayer =
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

function matchRoadClass(...classes: RoadClass[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

/** A width that grows with the map. `widthPx` applies at zoom 17. */
function scaleWidth(widthPx: number): ExpressionSpecification {
  const stops = [10, widthPx / 30, 17, widthPx, 19, widthPx * 3];
  return ['interpolate', ['exponential', 1.7], ['zoom'], ...stops];
}

function createRoadLayer(roadClass: RoadClass, widthPx: number, color: string): TileLayer {
  return {
    id: `road-${roadClass}`,
    type: 'line',
    'source-layer': TILE_LAYERS.roads,
    filter: matchRoadClass(roadClass),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': scaleWidth(widthPx) },
  };
}

function createWaterwayLayer(waterwayClass: 'river' | 'stream', widthPx: number): TileLayer {
  return {
    id: waterwayClass,
    type: 'line',
    'source-layer': TILE_LAYERS.waterways,
    filter: ['==', ['get', 'class'], waterwayClass],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': mapColors.water, 'line-width': scaleWidth(widthPx) },
  };
}

const SHAPE_LAYERS: TileLayer[] = [
  {
    id: 'greens',
    type: 'fill',
    'source-layer': TILE_LAYERS.greens,
    paint: { 'fill-color': mapColors.green, 'fill-outline-color': mapColors.greenEdge },
  },
  createWaterwayLayer('stream', 7),
  createWaterwayLayer('river', 28),
  {
    id: 'water',
    type: 'fill',
    'source-layer': TILE_LAYERS.water,
    paint: { 'fill-color': mapColors.water, 'fill-outline-color': mapColors.waterEdge },
  },
  {
    id: 'railways',
    type: 'line',
    'source-layer': TILE_LAYERS.roads,
    filter: matchRoadClass('rail'),
    paint: { 'line-color': mapColors.road, 'line-width': 1, 'line-gap-width': scaleWidth(3) },
  },
  {
    id: 'paths',
    type: 'line',
    'source-layer': TILE_LAYERS.roads,
    minzoom: 13.5,
    filter: matchRoadClass('path'),
    paint: {
      'line-color': mapColors.path,
      'line-opacity': interpolateByZoom(13.5, 0.3, 17, 0.8),
      'line-width': interpolateByZoom(14, 0.8, 18, 2.5),
      'line-dasharray': [2, 1.5],
    },
  },
  {
    id: 'steps',
    type: 'line',
    'source-layer': TILE_LAYERS.roads,
    minzoom: 15,
    filter: matchRoadClass('steps'),
    paint: {
      'line-color': mapColors.path,
      'line-width': scaleWidth(8),
      'line-dasharray': [0.25, 0.25],
    },
  },
  createRoadLayer('service', 8, mapColors.road),
  createRoadLayer('street', 19, mapColors.road),
  createRoadLayer('secondary', 24, mapColors.road),
  createRoadLayer('main', 30, mapColors.mainRoad),
  {
    id: 'building-shadows',
    type: 'fill',
    'source-layer': TILE_LAYERS.buildings,
    minzoom: 15.5,
    paint: { 'fill-color': mapColors.shadow, 'fill-translate': [1, 3], 'fill-antialias': false },
  },
  {
    id: 'buildings',
    type: 'fill',
    'source-layer': TILE_LAYERS.buildings,
    paint: {
      'fill-color': mapColors.building,
      'fill-outline-color': mapColors.buildingEdge,
      'fill-opacity': interpolateByZoom(14, 0.6, 16, 1),
    },
  },
];

const LABEL_PAINT = {
  'text-color': mapColors.label,
  'text-halo-color': mapColors.land,
  'text-halo-width': 1.4,
};

const LABEL_LAYERS: TileLayer[] = [
  {
    id: 'street-names',
    type: 'symbol',
    'source-layer': TILE_LAYERS.roads,
    minzoom: 15,
    filter: ['has', 'name'],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 180,
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONT_STACK],
      'text-size': interpolateByZoom(15, 11, 17, 13),
      'text-letter-spacing': 0.04,
      'text-max-angle': 35,
      // Beside the street, because the light string runs along its middle.
      'text-offset': [0, 1.9],
    },
    paint: LABEL_PAINT,
  },
  {
    id: 'place-names',
    type: 'symbol',
    'source-layer': TILE_LAYERS.places,
    maxzoom: 16,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONT_STACK],
      'text-size': ['match', ['get', 'class'], ['city', 'town'], 17, 14],
      'text-letter-spacing': 0.12,
    },
    paint: LABEL_PAINT,
  },
];

function attachSources(layers: TileLayer[], sourceIds: string[]): LayerSpecification[] {
  return layers.flatMap(layer =>
    sourceIds.map(source => ({ ...layer, id: `${source}-${layer.id}`, source })),
  );
}

export function createShapeLayers(sourceIds: string[]): LayerSpecification[] {
  return attachSources(SHAPE_LAYERS, sourceIds);
}

export function createLabelLayers(sourceId: string): LayerSpecification[] {
  return attachSources(LABEL_LAYERS, [sourceId]);
}
