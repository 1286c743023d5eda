import type { Bounds } from '@glimmerlane/core/model/geometry';
import { SERVER_MAP } from '@glimmerlane/core/model/tiles';
import type pg from 'pg';

/** Five pixels at zoom 0, in Web Mercator metres. An area is drawn once it is that wide on screen. */
const MIN_AREA_WIDTH_AT_ZOOM_0 = 400_000;

const COVERAGE_CELL_SIZE = 3000;
const UNCOVERED_CELL_MIN_ABSENT_COUNT = 20;
const UNCOVERED_CELL_MIN_ABSENT_FRACTION = 0.75;

/**
 * The extent of a file that declares none. Ways run on beyond an extract's edge, so this is the
 * smallest box that touches every street and building rather than the one that contains them.
 */
export async function inferBounds(client: pg.PoolClient): Promise<Bounds> {
  const { rows } = await client.query<{ bounds: Bounds }>(`
    SELECT ARRAY[ST_XMin(box), ST_YMin(box), ST_XMax(box), ST_YMax(box)] AS bounds
    FROM (
      SELECT ST_Transform(ST_MakeEnvelope(
        min(ST_XMax(geometry)), min(ST_YMax(geometry)),
        max(ST_XMin(geometry)), max(ST_YMin(geometry)), 3857
      ), 4326) AS box
      FROM import_geometries JOIN import_features USING (id)
      WHERE way_attributes IS NOT NULL OR layer = 'buildings'
    ) extent
  `);
  return rows[0].bounds;
}

/**
 * Deletes stored features that have a node within `bounds` but are absent from the file.
 * A region's extract does not fill its box: Wales's box includes Bristol. So only grid cells
 * near the file's own features are covered, and none next to a cell that is mostly absent from it.
 */
export async function deleteRemovedFeatures(
  client: pg.PoolClient,
  bounds: Bounds,
): Promise<number> {
  const { rowCount } = await client.query(
    `WITH stored AS (
       SELECT id, staged.id IS NULL AS is_absent,
              floor(ST_XMin(geometry) / $2) AS cell_x, floor(ST_YMin(geometry) / $2) AS cell_y
       FROM map_features LEFT JOIN import_features staged USING (id)
       WHERE geometry && make_mercator_box($1)
         AND (staged.id IS NOT NULL OR ST_Intersects(ST_Points(geometry), make_mercator_box($1)))
     ), uncovered_cells AS (
       SELECT cell_x, cell_y FROM stored
       GROUP BY cell_x, cell_y
       HAVING sum(is_absent::int) >= $3 AND avg(is_absent::int) >= $4
     ), file_cells AS (
       SELECT DISTINCT floor(ST_XMin(geometry) / $2) AS cell_x, floor(ST_YMin(geometry) / $2) AS cell_y
       FROM import_geometries
     ), offsets AS (
       SELECT * FROM generate_series(-1, 1) offset_x, generate_series(-1, 1) offset_y
     ), covered_cells AS (
       SELECT cell_x + offset_x, cell_y + offset_y FROM file_cells, offsets
       EXCEPT
       SELECT cell_x + offset_x, cell_y + offset_y FROM uncovered_cells, offsets
     )
     DELETE FROM map_features WHERE id IN (
       SELECT id FROM stored WHERE is_absent AND (cell_x, cell_y) IN (TABLE covered_cells)
     )`,
    [
      bounds,
      COVERAGE_CELL_SIZE,
      UNCOVERED_CELL_MIN_ABSENT_COUNT,
      UNCOVERED_CELL_MIN_ABSENT_FRACTION,
    ],
  );
  return rowCount ?? 0;
}

/** A way that the file cuts short does not replace a longer copy from another area. */
export async function upsertFeatures(client: pg.PoolClient): Promise<number> {
  const { rowCount } = await client.query(
    `INSERT INTO map_features
       (id, layer, min_zoom, class, name, search_name, address_street, street_ways, geometry)
     SELECT id, layer,
            CASE WHEN layer IN ('greens', 'water')
              THEN greatest(min_zoom, least($2, ceil(ln($1 / sqrt(ST_Area(geometry) + 1)) / ln(2))))
              ELSE min_zoom
            END,
            class, name, search_name, address_street, street_ways, geometry
     FROM import_geometries staged
     JOIN import_features USING (id)
     LEFT JOIN import_streets USING (id)
     WHERE is_complete OR NOT EXISTS (
       SELECT FROM map_features stored
       WHERE stored.id = staged.id AND ST_NPoints(stored.geometry) > ST_NPoints(staged.geometry)
     )
     -- Streets that are read together are stored together.
     ORDER BY street_ways IS NULL, geometry
     ON CONFLICT (id) DO UPDATE SET
       layer = excluded.layer, min_zoom = excluded.min_zoom, class = excluded.class,
       name = excluded.name, search_name = excluded.search_name,
       address_street = excluded.address_street, street_ways = excluded.street_ways,
       geometry = excluded.geometry`,
    [MIN_AREA_WIDTH_AT_ZOOM_0, SERVER_MAP.maxZoom],
  );
  return rowCount ?? 0;
}

export async function recordArea(client: pg.PoolClient, bounds: Bounds): Promise<void> {
  await client.query(
    `INSERT INTO map_areas (west, south, east, north) VALUES ($1, $2, $3, $4)
     ON CONFLICT (west, south, east, north) DO UPDATE SET imported_at = excluded.imported_at`,
    bounds,
  );
}
