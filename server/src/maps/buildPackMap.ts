import { computeBounds, expandBounds } from '@glimmerlane/core/geo/bounds';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { Bounds, LineString, Polygon } from '@glimmerlane/core/model/geometry';
import { PACK_PATHS } from '@glimmerlane/core/model/pack';
import type { Stop } from '@glimmerlane/core/model/stop';
import { MAP_FONT_STACK, PACK_TILE_ZOOM } from '@glimmerlane/core/model/tiles';
import { serializeStreetGraph } from '@glimmerlane/core/routing/streetGraphFile';
import type { Queryable } from '../database/pool';
import { listBuildingOutlines, listStreetWays } from '../queries/streets';
import { renderTile } from '../queries/tiles';
import { getGlyphRange, listGlyphRanges } from './glyphs';
import { listTiles } from './tileGrid';

const MAP_MARGIN_M = 300;

interface MapFile {
  path: string;
  content: Buffer;
}

export interface PackMap {
  mapBounds: Bounds;
  files: MapFile[];
  /** By stop id. A stop that is not at a mapped building has no entry. */
  buildingOutlines: Map<string, Polygon>;
}

type MapStop = Pick<Stop, 'id' | 'location'>;

/** Includes empty tiles, so that the map finds a file for every request within `mapBounds`. */
async function buildBasemapFiles(db: Queryable, mapBounds: Bounds): Promise<MapFile[]> {
  const files: MapFile[] = [];
  let labelText = '';
  for (let zoom: number = PACK_TILE_ZOOM.min; zoom <= PACK_TILE_ZOOM.max; zoom++) {
    for (const { z, x, y } of listTiles(mapBounds, zoom)) {
      const tile = await renderTile(db, { z, x, y });
      const path = PACK_PATHS.tileTemplate.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
      files.push({ path, content: tile.content });
      labelText += tile.labelText;
    }
  }
  for (const range of listGlyphRanges(labelText)) {
    const path = PACK_PATHS.glyphTemplate
      .replace('{fontstack}', MAP_FONT_STACK)
      .replace('{range}', range);
    files.push({ path, content: await getGlyphRange(range) });
  }
  return files;
}

async function buildStreetGraphFile(db: Queryable, mapBounds: Bounds): Promise<MapFile> {
  const ways = await listStreetWays(db, [mapBounds]);
  return {
    path: PACK_PATHS.streetGraph,
    content: Buffer.from(serializeStreetGraph(ways, mapBounds)),
  };
}

async function findBuildingOutlines(
  db: Queryable,
  stops: MapStop[],
): Promise<Map<string, Polygon>> {
  const positions = stops.map(stop => toLngLat(stop.location));
  const outlines = await listBuildingOutlines(db, positions);
  return new Map(
    outlines.flatMap((outline, index) => (outline ? [[stops[index].id, outline]] : [])),
  );
}

/** The tiles, glyphs and street graph that a walk needs offline. */
export async function buildPackMap(
  db: Queryable,
  routeGeometry: LineString,
  stops: MapStop[],
): Promise<PackMap> {
  const positions = [...routeGeometry.coordinates, ...stops.map(stop => toLngLat(stop.location))];
  const mapBounds = expandBounds(computeBounds(positions), MAP_MARGIN_M);
  return {
    mapBounds,
    files: [...(await buildBasemapFiles(db, mapBounds)), await buildStreetGraphFile(db, mapBounds)],
    buildingOutlines: await findBuildingOutlines(db, stops),
  };
}
