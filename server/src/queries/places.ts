import type { Place } from '@glimmerlane/core/model/trail';
import { normalizeName } from '@glimmerlane/core/routing/normalizeName';
import type { Queryable } from '../database/pool';

const MAX_RESULT_COUNT = 10;
/** A street is many ways. Only this many of the best are given a locality and merged. */
const MAX_CANDIDATE_COUNT = 100;
/** In Web Mercator metres. */
const MAX_LOCALITY_DISTANCE = 15_000;

/**
 * Settlements and streets with a word that starts with `text`, best match first. In
 * "High Street, Newport", the part after the comma puts the nearest High Street first.
 */
export async function searchPlaces(db: Queryable, text: string): Promise<Place[]> {
  // Normalising also removes LIKE's wildcards.
  const [searchName, settlementName] = text.split(',').map(normalizeName);
  if (searchName === '') return [];
  const { rows } = await db.query<Place>(
    `WITH settlement AS (
       SELECT geometry FROM map_features
       WHERE layer = 'places' AND search_name LIKE $5 || '%'
       ORDER BY search_name <> $5, min_zoom
       LIMIT 1
     ), candidates AS (
       SELECT id, name, search_name, geometry, layer <> 'places' AS is_street,
              CASE WHEN search_name = $1 THEN 0 WHEN search_name LIKE $1 || '%' THEN 1 ELSE 2 END
                AS rank,
              geometry <-> (TABLE settlement) AS distance
       FROM map_features
       WHERE search_name LIKE $1 || '%' OR search_name LIKE '% ' || $1 || '%'
       ORDER BY rank, is_street, distance, search_name, id
       LIMIT $2
     ), merged AS (
       SELECT DISTINCT ON (rank, is_street, search_name, locality) *, (
         SELECT place.name FROM map_features place
         WHERE place.layer = 'places' AND place.class <> 'neighbourhood'
           AND (candidate.is_street OR place.class IN ('city', 'town'))
           AND place.name <> candidate.name
           AND place.geometry && ST_Expand(candidate.geometry, $3)
         ORDER BY place.geometry <-> candidate.geometry
         LIMIT 1
       ) AS locality
       FROM candidates candidate
       ORDER BY rank, is_street, search_name, locality, ST_Length(geometry) DESC
     )
     SELECT name, CASE WHEN is_street THEN 'street' ELSE 'settlement' END AS kind, locality,
            json_build_object('lat', ST_Y(centre), 'lng', ST_X(centre)) AS centre
     FROM merged, ST_Transform(ST_ClosestPoint(geometry, ST_Centroid(geometry)), 4326) centre
     ORDER BY rank, is_street, distance, search_name, locality
     LIMIT $4`,
    [
      searchName,
      MAX_CANDIDATE_COUNT,
      MAX_LOCALITY_DISTANCE,
      MAX_RESULT_COUNT,
      settlementName || null,
    ],
  );
  return rows;
}
