import type { LngLat } from '@glimmerlane/core/model/geometry';
import type { Queryable } from '@glimmerlane/server/database/pool';
import { getMapBounds } from '@glimmerlane/server/queries/mapAreas';

/** Several ways can share a nearest building. */
const WAYS_PER_HOUSE = 10;

/**
 * The nearest building to each named street at the centre of the latest import. They are ordered
 * by angle round their own centre, so that they make a loop.
 */
export async function findHouses(pool: Queryable, houseCount: number) {
  const { rows } = await pool.query<{ street: string; position: LngLat }>(
    `WITH ways AS (
       SELECT name, geometry,
              geometry <-> ST_Transform(ST_Centroid(ST_MakeEnvelope($1, $2, $3, $4, 4326)), 3857)
                AS distance
       FROM map_features
       WHERE layer = 'roads' AND class = 'street' AND name IS NOT NULL
       ORDER BY distance LIMIT $6
     ), candidates AS (
       SELECT DISTINCT ON (building.id) ways.name AS street, ways.distance, building.centre
       FROM ways, LATERAL (
         SELECT id, ST_Transform(ST_Centroid(geometry), 4326) AS centre FROM map_features
         WHERE layer = 'buildings' ORDER BY geometry <-> ST_Centroid(ways.geometry) LIMIT 1
       ) building
       ORDER BY building.id, ways.distance
     ), houses AS (
       SELECT street, centre FROM candidates ORDER BY distance LIMIT $5
     )
     SELECT street, ARRAY[ST_X(centre), ST_Y(centre)] AS position FROM houses
     ORDER BY ST_Azimuth((SELECT ST_Centroid(ST_Collect(centre)) FROM houses), centre)`,
    [...(await getMapBounds(pool)), houseCount, houseCount * WAYS_PER_HOUSE],
  );
  return rows;
}
