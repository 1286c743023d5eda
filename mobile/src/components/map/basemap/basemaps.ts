import { PACK_PATHS } from '@glimmerlane/core/model/pack';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import { PACK_TILE_ZOOM, SERVER_MAP } from '@glimmerlane/core/model/tiles';
import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FileStore } from '../../../device/files/FileStore';
import type { AppSettings } from '../../../state/services';
import { getPackReference } from '../../../storage/packFiles';
import { getPackDirectory, getPackKey } from '../../../storage/packPaths';
import { mapColors } from '../mapColors';
import { interpolateByZoom } from '../overlays/expressions';
import { createLabelLayers, createShapeLayers } from './basemapLayers';

export interface Basemap {
  /** Equal ids mean equal styles. */
  id: string;
  style: StyleSpecification;
  credit: 'openStreetMap' | 'mapbox';
}

const MAPBOX_TILE_TEMPLATE =
  'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/512/{z}/{x}/{y}@2x';

const BACKGROUND_LAYER: LayerSpecification = {
  id: 'background',
  type: 'background',
  paint: { 'background-color': mapColors.land },
};

// The outline is too coarse for a town, so it fades out before the tiles begin.
const WORLD_LAYER: LayerSpecification = {
  id: 'world',
  type: 'fill',
  source: 'world',
  maxzoom: SERVER_MAP.minZoom,
  paint: {
    'fill-color': mapColors.building,
    'fill-outline-color': mapColors.path,
    'fill-opacity': interpolateByZoom(6, 1, SERVER_MAP.minZoom, 0),
  },
};

/** Mapbox's dark tiles if there is a token; otherwise the server's tiles over a world outline. */
export function createOnlineBasemap({ apiUrl, mapboxToken }: AppSettings): Basemap {
  const glyphs = apiUrl + SERVER_MAP.glyphTemplate;
  if (mapboxToken) {
    const tiles = [`${MAPBOX_TILE_TEMPLATE}?access_token=${encodeURIComponent(mapboxToken)}`];
    return {
      id: 'mapbox',
      credit: 'mapbox',
      style: {
        version: 8,
        glyphs,
        sources: { mapbox: { type: 'raster', tiles, tileSize: 512 } },
        layers: [BACKGROUND_LAYER, { id: 'mapbox', type: 'raster', source: 'mapbox' }],
      },
    };
  }
  return {
    id: 'server',
    credit: 'openStreetMap',
    style: {
      version: 8,
      glyphs,
      sources: {
        world: { type: 'geojson', data: apiUrl + SERVER_MAP.worldOutline },
        server: {
          type: 'vector',
          tiles: [apiUrl + SERVER_MAP.tileTemplate],
          minzoom: SERVER_MAP.minZoom,
          maxzoom: SERVER_MAP.maxZoom,
        },
      },
      layers: [
        BACKGROUND_LAYER,
        WORLD_LAYER,
        ...createShapeLayers(['server']),
        ...createLabelLayers('server'),
      ],
    },
  };
}

/**
 * A basemap read wholly from one or more installed packs. A style has one glyph directory, and a
 * missing glyph range blanks a native tile, so only the first pack's names are drawn.
 */
export function createPackBasemap(packs: TrailPack[], files: FileStore): Basemap {
  const references = packs.map(getPackReference);
  const sourceIds = references.map(getPackKey);
  const directoryUris = references.map(reference => files.getUri(getPackDirectory(reference)));
  const sources = packs.map((pack, index): [string, SourceSpecification] => [
    sourceIds[index],
    {
      type: 'vector',
      tiles: [`${directoryUris[index]}/${PACK_PATHS.tileTemplate}`],
      bounds: pack.mapBounds,
      minzoom: PACK_TILE_ZOOM.min,
      maxzoom: PACK_TILE_ZOOM.max,
    },
  ]);
  return {
    id: sourceIds.join(),
    credit: 'openStreetMap',
    style: {
      version: 8,
      glyphs: `${directoryUris[0]}/${PACK_PATHS.glyphTemplate}`,
      sources: Object.fromEntries(sources),
      layers: [
        BACKGROUND_LAYER,
        ...createShapeLayers(sourceIds),
        ...createLabelLayers(sourceIds[0]),
      ],
    },
  };
}
