import type pg from 'pg';
import { MapFileError } from '../osm/MapFileError';

/** OpenStreetMap holds a few stray nodes that nothing refers to. */
const MAX_ORPHAN_NODE_FRACTION = 0.001;

/**
 * PBF has no end marker, so a file cut between two blocks still parses. Its blocks hold nodes,
 * then ways, then relations, and an element without tags exists only as part of a later one. Call
 * this for a file without relations: its untagged ways and unused untagged nodes reveal the cut.
 */
export async function assertNoMissingBlocks(client: pg.PoolClient): Promise<void> {
  const { rows } = await client.query<{ hasOrphans: boolean | null }>(
    `SELECT EXISTS (SELECT FROM import_ways WHERE NOT has_tags) OR $1 < (
       SELECT avg((NOT has_tags AND used.id IS NULL)::int)
       FROM import_nodes
       LEFT JOIN (SELECT DISTINCT unnest(node_ids) AS id FROM import_ways) used USING (id)
     ) AS "hasOrphans"`,
    [MAX_ORPHAN_NODE_FRACTION],
  );
  if (rows[0].hasOrphans) {
    throw new MapFileError(
      'the PBF data is truncated: its last ways or its relations are missing. Download it again.',
    );
  }
}
