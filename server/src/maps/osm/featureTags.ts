import { TILE_LAYERS } from '@glimmerlane/core/model/tiles';
import type { RoadClass } from '@glimmerlane/core/model/tiles';
import { hasTag, isTagSet } from './osmElement';
import type { OsmElement, Tags } from './osmElement';
import {
  isSquare,
  MAIN_HIGHWAYS,
  PATH_HIGHWAYS,
  SECONDARY_HIGHWAYS,
  STREET_HIGHWAYS,
} from './streetTags';

interface FeatureStyle {
  shape: 'point' | 'line' | 'area';
  layer: string;
  class: string | null;
  /** The import raises this for small greens and ponds. */
  minZoom: number;
}

type StyleRule = [key: string, values: string[], style: FeatureStyle];

export const BUILDING_MIN_ZOOM = 14;

function createRoadStyle(roadClass: RoadClass, minZoom: number): FeatureStyle {
  return { shape: 'line', layer: TILE_LAYERS.roads, class: roadClass, minZoom };
}

function createWaterwayStyle(waterwayClass: 'river' | 'stream', minZoom: number): FeatureStyle {
  return { shape: 'line', layer: TILE_LAYERS.waterways, class: waterwayClass, minZoom };
}

function createAreaStyle(layer: string, minZoom: number): FeatureStyle {
  return { shape: 'area', layer, class: null, minZoom };
}

const BUILDING_STYLE = createAreaStyle(TILE_LAYERS.buildings, BUILDING_MIN_ZOOM);
const GREEN_STYLE = createAreaStyle(TILE_LAYERS.greens, 10);
const WATER_STYLE = createAreaStyle(TILE_LAYERS.water, 10);
const SQUARE_STYLE = createRoadStyle('path', 16);

const LINE_RULES: StyleRule[] = [
  ['highway', [...MAIN_HIGHWAYS, 'motorway'], createRoadStyle('main', 10)],
  ['highway', SECONDARY_HIGHWAYS, createRoadStyle('secondary', 11)],
  ['highway', ['tertiary'], createRoadStyle('secondary', 12)],
  ['highway', [...STREET_HIGHWAYS, 'pedestrian'], createRoadStyle('street', 13)],
  ['highway', PATH_HIGHWAYS, createRoadStyle('path', 14)],
  ['highway', ['steps'], createRoadStyle('steps', 14)],
  ['highway', ['service'], createRoadStyle('service', 15)],
  ['railway', ['rail', 'light_rail', 'narrow_gauge'], createRoadStyle('rail', 12)],
  ['waterway', ['river', 'canal'], createWaterwayStyle('river', 10)],
  ['waterway', ['stream'], createWaterwayStyle('stream', 14)],
];

const AREA_RULES: StyleRule[] = [
  ['natural', ['water'], WATER_STYLE],
  ['waterway', ['riverbank', 'dock'], WATER_STYLE],
  ['landuse', ['reservoir', 'basin'], WATER_STYLE],
  ['natural', ['wood', 'scrub', 'heath', 'grassland'], GREEN_STYLE],
  ['leisure', ['park', 'garden', 'common', 'pitch', 'playground', 'golf_course'], GREEN_STYLE],
  ['landuse', ['grass', 'forest', 'meadow', 'village_green', 'recreation_ground'], GREEN_STYLE],
  ['landuse', ['cemetery', 'allotments', 'orchard'], GREEN_STYLE],
];

const PLACE_MIN_ZOOMS = new Map([
  ['city', 10],
  ['town', 10],
  ['village', 11],
  ['suburb', 12],
  ['hamlet', 13],
  ['quarter', 13],
  ['neighbourhood', 14],
]);

function matchRules(rules: StyleRule[], tags: Tags): FeatureStyle | null {
  return rules.find(([key, values]) => hasTag(tags, key, values))?.[2] ?? null;
}

function readPlaceStyle({ place, name }: Tags): FeatureStyle | null {
  if (place === undefined || name === undefined) return null;
  const minZoom = PLACE_MIN_ZOOMS.get(place);
  if (minZoom === undefined) return null;
  return { shape: 'point', layer: TILE_LAYERS.places, class: place, minZoom };
}

function readLineStyle(tags: Tags): FeatureStyle | null {
  const isHiddenUnderground = isTagSet(tags, 'tunnel') && tags.highway === undefined;
  return isHiddenUnderground ? null : matchRules(LINE_RULES, tags);
}

function readAreaStyle(tags: Tags): FeatureStyle | null {
  return isTagSet(tags, 'building') ? BUILDING_STYLE : matchRules(AREA_RULES, tags);
}

/** How the basemap draws an element; null if it does not. */
export function readFeatureStyle(element: OsmElement): FeatureStyle | null {
  const tags = element.tags ?? {};
  if (element.type === 'node') return readPlaceStyle(tags);
  if (isSquare(tags)) return SQUARE_STYLE;
  if (element.type === 'relation') return tags.type === 'multipolygon' ? readAreaStyle(tags) : null;
  const isClosed = element.refs.length > 3 && element.refs[0] === element.refs.at(-1);
  return readLineStyle(tags) ?? (isClosed ? readAreaStyle(tags) : null);
}
