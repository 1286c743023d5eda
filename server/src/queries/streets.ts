import type { Bounds, LngLat, Polygon } from '@glimmerlane/core/model/geometry';
import type { StreetWay } from '@glimmerlane/core/routing/streetWay';
import { decodeWay } from '@glimmerlane/core/routing/wayEncoding';
import type { EncodedWay } from '@glimmerlane/core/routing/wayEncoding';
import type { Queryable } from '../database/pool';

/** A pin in a front garden still belongs to the house. */
const MAX_BUILDING_DISTANCE_M = 12;

// Web Mercator stretches distances by the secant of the latitude.
const PINS_SQL = `
  SELECT ordinality, make_mercator_point(lng, lat) AS point, $3 / cos(radians(lat)) AS radius
  FROM unnest($1::double precision[], $2::double precision[]) WITH ORDINALITY AS pin (lng, lat)
`;

function createPinValues(positions: LngLat[]): [number[], number[], number] {
  return [positions.map(([lng]) => lng), positions.map(([, lat]) => lat), MAX_BUILDING_DISTANCE_M];
}

/** The whole of every way whose bounding box meets one of `boxes`, in a stable order. */
export async function listStreetWays(db: Queryable, boxes: Bounds[]): Promise<StreetWay[]> {
  const boxExpressions = boxes.map((_box, index) => `make_mercator_box($${index + 1})`);
  const { rows } = await db.query<{ features: EncodedWay[][] | null }>(
    `SELECT json_agg(street_ways ORDER BY id) AS features
     FROM map_features
     WHERE street_ways IS NOT NULL AND geometry && ANY (ARRAY[${boxExpressions.join(', ')}])`,
    boxes,
  );
  return (rows[0].features ?? []).flat().map(decodeWay);
}

/** For each position, the street in the address of the building or address point there. */
export async function listAddressStreets(
  db: Queryable,
  positions: LngLat[],
): Promise<(string | null)[]> {
  const { rows } = await db.query<{ street: string | null }>(
    `WITH pins AS MATERIALIZED (${PINS_SQL})
     SELECT (
       SELECT address_street FROM map_features
       WHERE address_street IS NOT NULL AND geometry && ST_Expand(point, radius)
         AND geometry <-> point <= radius
       ORDER BY geometry <-> point, id
       LIMIT 1
     ) AS street
     FROM pins
     ORDER BY ordinality`,
    createPinValues(positions),
  );
  return rows.map(row => row.street);
}

/** For each position, the outline of the building there. */
export async function listBuildingOutlines(
  db: Queryable,
  positions: LngLat[],
): Promise<(Polygon | null)[]> {
  const { rows } = await db.query<{ outline: Polygon | null }>(
    `WITH pins AS MATERIALIZED (${PINS_SQL})
     SELECT (
       SELECT ST_AsGeoJSON(ST_ForcePolygonCCW(ST_Transform(part.geom, 4326)), 7)::json
       FROM map_features, ST_Dump(geometry) part
       WHERE layer = 'buildings' AND geometry && ST_Expand(point, radius)
         AND geometry <-> point <= radius
       ORDER BY part.geom <-> point, id
       LIMIT 1
     ) AS outline
     FROM pins
     ORDER BY ordinality`,
    createPinValues(positions),
  );
  return rows.map(row => row.outline);
}
