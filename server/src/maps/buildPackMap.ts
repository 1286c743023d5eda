import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { Bounds, LineString, Polygon } from '@glimmerlane/core/model/geometry';
import { PACK_PATHS } from '@glimmerlane/core/model/pack';
import type { Stop } from '@glimmerlane/core/model/stop';
import { MAP_FONT_STACK, PACK_TILE_ZOOM } from '@glimmerlane/core/model/tiles';
import { serializeStreetGraph } from '@glimmerlane/core/routing/streetGraphFile';
import type { Queryable } from '../database/pool';
import { listBuildingOutlines, listStreetWays } from '../queries/streets';
import { renderTile } from '../queries/tiles';
import { listCorridorBoxes, mergeBoxes } from './corridor';
import { getGlyphRange, listGlyphRanges } from './glyphs';
import { BUILDING_MIN_ZOOM } from './osm/featureTags';
import { listTiles } from './tileGrid';

const MAP_MARGIN_M = 300;

interface MapFile {
  path: string;
  content: Buffer;
}

interface PackMap {
  mapBounds: Bounds;
  files: MapFile[];
  /** By stop id. A stop that is not at a mapped building has no entry. */
  buildingOutlines: Map<string, Polygon>;
}

type MapStop = Pick<Stop, 'id' | 'location'>;

/**
 * Zooms without buildings cover the whole map, and the others its corridor. The two differ only for
 * a trail that spans kilometres; MapLibre treats a missing tile as empty.
 */
async function buildBasemapFiles(db: Queryable, corridor: Bounds[]): Promise<MapFile[]> {
  const mapBounds = mergeBoxes(corridor);
  const files: MapFile[] = [];
  let labelText = '';
  for (let zoom: number = PACK_TILE_ZOOM.min; zoom <= PACK_TILE_ZOOM.max; zoom++) {
    const boxes = zoom < BUILDING_MIN_ZOOM ? [mapBounds] : corridor;
    for (const { z, x, y } of listTiles(boxes, zoom)) {
      const tile = await renderTile(db, { z, x, y }, mapBounds);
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

async function buildStreetGraphFile(db: Queryable, corridor: Bounds[]): Promise<MapFile> {
  const ways = await listStreetWays(db, corridor);
  return {
    path: PACK_PATHS.streetGraph,
    content: Buffer.from(serializeStreetGraph(ways, corridor)),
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
  const corridor = listCorridorBoxes(routeGeometry.coordinates, MAP_MARGIN_M);
  return {
    mapBounds: mergeBoxes(corridor),
    files: [...(await buildBasemapFiles(db, corridor)), await buildStreetGraphFile(db, corridor)],
    buildingOutlines: await findBuildingOutlines(db, stops),
  };
}
