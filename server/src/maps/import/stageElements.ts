import { TILE_LAYERS } from '@glimmerlane/core/model/tiles';
import { normalizeName } from '@glimmerlane/core/routing/normalizeName';
import type pg from 'pg';
import { readFeatureStyle } from '../osm/featureTags';
import { MapFileError } from '../osm/MapFileError';
import { readName } from '../osm/osmElement';
import type { OsmElement, OsmNode, OsmWay } from '../osm/osmElement';
import { readNodeKind, readWayAttributes } from '../osm/streetTags';
import { copyRows } from './copyRows';
import type { CopyRow } from './copyRows';

export async function createStagingTables(client: pg.PoolClient): Promise<void> {
  await client.query(`
    CREATE TEMP TABLE import_nodes (
      id bigint, lng double precision, lat double precision, kind text, has_tags boolean
    ) ON COMMIT DROP;
    CREATE TEMP TABLE import_ways (id bigint, node_ids bigint[], has_tags boolean) ON COMMIT DROP;
    CREATE TEMP TABLE import_features (
      id text COLLATE "C", shape text, member_ids bigint[], layer text, min_zoom smallint,
      class text, name text, search_name text, address_street text, way_attributes json
    ) ON COMMIT DROP;
  `);
}

function formatIdArray(ids: number[]): string {
  return `{${ids.join(',')}}`;
}

function createNodeRow({ id, lon, lat, tags }: OsmNode): CopyRow {
  if (Math.abs(lon) > 180 || Math.abs(lat) > 90) {
    throw new MapFileError(`node ${id} has an invalid position (lat ${lat}, lon ${lon}).`);
  }
  return [id, lon, lat, tags === undefined ? 'plain' : readNodeKind(tags), tags !== undefined];
}

function createWayRow({ id, refs, tags }: OsmWay): CopyRow {
  return [id, formatIdArray(refs), tags !== undefined];
}

/** The node of a point feature, or the ways of any other. */
function listMemberIds(element: OsmElement): number[] {
  if (element.type !== 'relation') return [element.id];
  const wayMembers = element.members.filter(member => member.type === 'way');
  return [...new Set(wayMembers.map(member => member.ref))];
}

function createFeatureRow(element: OsmElement): CopyRow | null {
  const { tags } = element;
  if (tags === undefined) return null;
  const style = readFeatureStyle(element);
  const canHaveAddress = element.type === 'node' || style?.layer === TILE_LAYERS.buildings;
  const addressStreet = canHaveAddress ? readName(tags, 'addr:street') : null;
  if (style === null && addressStreet === null) return null;

  const id = `${element.type[0]}${element.id}`;
  const isHighway = style?.layer === TILE_LAYERS.roads && tags.highway !== undefined;
  const name = isHighway || style?.layer === TILE_LAYERS.places ? readName(tags, 'name') : null;
  const wayAttributes = isHighway ? readWayAttributes(id, tags) : null;
  return [
    id,
    style?.shape ?? 'point',
    formatIdArray(listMemberIds(element)),
    style?.layer ?? null,
    style?.minZoom ?? null,
    style?.class ?? null,
    name,
    name && normalizeName(name),
    addressStreet,
    wayAttributes && JSON.stringify(wayAttributes),
  ];
}

export async function stageElements(client: pg.PoolClient, elements: OsmElement[]): Promise<void> {
  const nodes = elements.filter(element => element.type === 'node');
  const ways = elements.filter(element => element.type === 'way');
  const featureRows = elements.map(createFeatureRow).filter(row => row !== null);
  await copyRows(client, 'import_nodes', nodes.map(createNodeRow));
  await copyRows(client, 'import_ways', ways.map(createWayRow));
  await copyRows(client, 'import_features', featureRows);
}

const UNIQUE_VIOLATION = '23505';

export async function indexStagingTables(client: pg.PoolClient): Promise<void> {
  const sql = `
    ALTER TABLE import_nodes ADD PRIMARY KEY (id);
    ALTER TABLE import_ways ADD PRIMARY KEY (id);
    ALTER TABLE import_features ADD PRIMARY KEY (id);
    ANALYZE import_nodes (id), import_ways (id), import_features (id, shape);
  `;
  await client.query(sql).catch((cause: pg.DatabaseError) => {
    if (cause.code !== UNIQUE_VIOLATION) throw cause;
    throw new MapFileError(`it holds an element twice. ${cause.detail}`, { cause });
  });
}
