import type { Bounds } from '@glimmerlane/core/model/geometry';
import { SERVER_MAP } from '@glimmerlane/core/model/tiles';
import type { Queryable } from '../database/pool';
import type { TileCoordinates } from '../maps/tileGrid';

/** The map magnifies the highest zoom's tiles, so only they need the finer grid. */
const MAX_ZOOM_EXTENT = 4096;
const LOWER_ZOOM_EXTENT = 2048;
const BUFFER_FRACTION = 1 / 64;
/** Bounds the work for one tile; buildings are dropped first, then other minor features. */
const MAX_FEATURE_COUNT = 20_000;
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

interface VectorTile {
  /** Uncompressed; empty where there is nothing to draw. */
  content: Buffer;
  /** Every name in the tile, concatenated. */
  labelText: string;
}

/** Features that share a class and a name become one, which shortens tiles and joins labels. */
export async function renderTile(
  db: Queryable,
  { z, x, y }: TileCoordinates,
  buildingBounds = WORLD_BOUNDS,
): Promise<VectorTile> {
  const extent = z === SERVER_MAP.maxZoom ? MAX_ZOOM_EXTENT : LOWER_ZOOM_EXTENT;
  const { rows } = await db.query<{ content: Buffer; labelText: string | null }>(
    `WITH features AS (
       SELECT id, layer, class, name, geometry FROM map_features
       WHERE min_zoom <= $1::int
         AND geometry && ST_TileEnvelope($1, $2, $3, margin => $4)
         AND (layer <> 'buildings' OR geometry && make_mercator_box($7))
       ORDER BY layer = 'buildings', min_zoom, id
       LIMIT $5
     ), clipped AS MATERIALIZED (
       SELECT id, layer, class, name,
              ST_AsMVTGeom(geometry, ST_TileEnvelope($1, $2, $3), $6, ($6::int * $4)::int) AS geometry
       FROM features
     ), grouped AS (
       SELECT layer, class, name,
              ST_CollectionExtract(ST_Collect(geometry ORDER BY id)) AS geometry
       FROM clipped WHERE geometry IS NOT NULL
       GROUP BY layer, class, name
     )
     SELECT ST_AsMVT(feature, layer, $6 ORDER BY feature.class, feature.name) AS content,
            string_agg(feature.name, '') AS "labelText"
     FROM grouped, LATERAL (
       SELECT class, name,
              CASE ST_Dimension(geometry) WHEN 1 THEN ST_LineMerge(geometry) ELSE geometry END
     ) feature
     GROUP BY layer
     ORDER BY layer`,
    [z, x, y, BUFFER_FRACTION, MAX_FEATURE_COUNT, extent, buildingBounds],
  );
  return {
    content: Buffer.concat(rows.map(row => row.content)),
    labelText: rows.map(row => row.labelText).join(''),
  };
}
