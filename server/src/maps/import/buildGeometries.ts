import type { WayAttributes, WayNode } from '@glimmerlane/core/routing/streetWay';
import { encodeWay } from '@glimmerlane/core/routing/wayEncoding';
import type pg from 'pg';
import { copyRows } from './copyRows';

const STREET_BATCH_SIZE = 2000;

// An extract may omit a way's outer nodes. Each unbroken run of the others becomes one line, so
// that no line jumps across the gap.
const CREATE_LINES_SQL = `
  CREATE TEMP TABLE import_lines ON COMMIT DROP AS
  SELECT feature.id, parts.*
  FROM import_features feature
  CROSS JOIN LATERAL (
    SELECT ST_Collect(run.line) AS lines,
           count(*) FILTER (WHERE run.is_whole) = cardinality(feature.member_ids) AS is_complete,
           json_agg(run.nodes) AS node_runs
    FROM unnest(feature.member_ids) AS member (id)
    JOIN import_ways way USING (id)
    CROSS JOIN LATERAL (
      SELECT ST_MakeLine(make_mercator_point(lng, lat) ORDER BY ordinality) AS line,
             count(*) = cardinality(way.node_ids) AS is_whole,
             json_agg(
               json_build_object('id', node.id, 'position', ARRAY[lng, lat], 'kind', kind)
               ORDER BY ordinality
             ) FILTER (WHERE feature.way_attributes IS NOT NULL) AS nodes
      FROM (
        SELECT *, ordinality - row_number() OVER (ORDER BY ordinality) AS missing_count
        FROM unnest(way.node_ids) WITH ORDINALITY AS reference (id)
        JOIN import_nodes USING (id)
      ) node
      GROUP BY missing_count
      HAVING count(*) > 1
    ) run
  ) parts
  WHERE feature.shape <> 'point'
`;

const CREATE_GEOMETRIES_SQL = `
  CREATE TEMP TABLE import_geometries ON COMMIT DROP AS
  WITH built AS MATERIALIZED (
    SELECT id, is_complete, CASE
      WHEN shape = 'line' THEN lines
      WHEN NOT is_complete THEN NULL
      WHEN id LIKE 'w%' THEN ST_MakePolygon(ST_GeometryN(lines, 1))
      WHEN ST_Length(lines) > 0 THEN ST_BuildArea(ST_UnaryUnion(lines))
    END AS geometry
    FROM import_lines JOIN import_features USING (id)
    UNION ALL
    SELECT feature.id, true, make_mercator_point(lng, lat)
    FROM import_features feature JOIN import_nodes node ON node.id = feature.member_ids[1]
    WHERE shape = 'point'
  )
  SELECT * FROM built WHERE NOT ST_IsEmpty(geometry)
`;

/** Fills `import_geometries`. An area whose outline is incomplete in the file gets no row. */
export async function buildGeometries(client: pg.PoolClient): Promise<void> {
  await client.query(CREATE_LINES_SQL);
  await client.query(CREATE_GEOMETRIES_SQL);
  await client.query('ANALYZE import_geometries (id)');
}

interface StagedStreet {
  id: string;
  attributes: WayAttributes;
  nodeRuns: WayNode[][];
}

/** Fills `import_streets` with the router's encoding of each street, and returns their number. */
export async function encodeStreets(client: pg.PoolClient): Promise<number> {
  await client.query(`
    CREATE TEMP TABLE import_streets (id text COLLATE "C", street_ways json) ON COMMIT DROP;
    DECLARE staged_streets NO SCROLL CURSOR FOR
      SELECT id, way_attributes AS attributes, node_runs AS "nodeRuns"
      FROM import_lines JOIN import_features USING (id)
      WHERE way_attributes IS NOT NULL AND lines IS NOT NULL;
  `);
  let streetCount = 0;
  for (;;) {
    const { rows } = await client.query<StagedStreet>(`FETCH ${STREET_BATCH_SIZE} staged_streets`);
    if (rows.length === 0) return streetCount;
    const encodedRows = rows.map(({ id, attributes, nodeRuns }) => [
      id,
      JSON.stringify(nodeRuns.map(nodes => encodeWay({ ...attributes, nodes }))),
    ]);
    await copyRows(client, 'import_streets', encodedRows);
    streetCount += rows.length;
  }
}
