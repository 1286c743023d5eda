/** The vector tile schema that the server writes and the app's basemap style reads. */
export const TILE_LAYERS = {
  /** Polygons: parks, grass and woods. */
  greens: 'greens',
  /** Polygons. */
  water: 'water',
  /** Lines, with `class` of `river` or `stream`. */
  waterways: 'waterways',
  /** Polygons. */
  buildings: 'buildings',
  /** Lines, with a `RoadClass` in `class` and an optional `name`. */
  roads: 'roads',
  /** Points, with `name` and OpenStreetMap's `place` value in `class`. */
  places: 'places',
} as const;

export type RoadClass = 'main' | 'secondary' | 'street' | 'service' | 'path' | 'steps' | 'rail';

/** The one font stack that every text layer names. */
export const MAP_FONT_STACK = 'labels';

export const PACK_TILE_ZOOM = { min: 13, max: 16 } as const;

/** The online basemap, as paths on the server. */
export const SERVER_MAP = {
  tileTemplate: '/map/tiles/{z}/{x}/{y}.pbf',
  glyphTemplate: '/map/glyphs/{fontstack}/{range}.pbf',
  worldOutline: '/map/world.geojson',
  minZoom: 10,
  maxZoom: 16,
} as const;
