import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { computeBounds, expandBounds } from '@glimmerlane/core/geo/bounds';
import { toLatLng } from '@glimmerlane/core/geo/projection';
import type { Point } from '@glimmerlane/core/geo/projection';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import { planRoute } from '@glimmerlane/core/routing/planRoute';
import { parseStreetGraph, serializeStreetGraph } from '@glimmerlane/core/routing/streetGraphFile';
import type { StreetWay } from '@glimmerlane/core/routing/streetWay';
import { readNodeKind, readWayAttributes } from '@glimmerlane/server/maps/osm/streetTags';
import { createUuid, sampleProjection } from './samplePack';

type Tags = Record<string, string>;

/** Points are whole metres from `sampleProjection`'s origin. Ways join where they share a point. */
export interface SampleWay {
  points: Point[];
  /** OpenStreetMap tags; a residential street by default. */
  tags?: Tags;
  /** The way's position in the list, from 1, by default. */
  id?: number;
}

export interface SampleMap {
  ways: SampleWay[];
  nodes?: { point: Point; tags: Tags }[];
  relations?: { wayIds: number[]; tags: Tags }[];
  /** 300 m around the ways by default; null leaves the bounds out of the `.osm` file. */
  bounds?: Bounds | null;
}

const DEFAULT_TAGS = { highway: 'residential' };

function getNodeId([x, y]: Point) {
  return (Math.round(x) + 500_000) * 1_000_000 + Math.round(y) + 500_000;
}

function getMapBounds({ ways, bounds }: SampleMap) {
  const positions = ways.flatMap(way => way.points.map(sampleProjection.unproject));
  return bounds ?? expandBounds(computeBounds(positions), 300);
}

export function toSampleLocation(point: Point) {
  return toLatLng(sampleProjection.unproject(point));
}

/** The text of a pack's street graph file. */
export function createSampleGraphText(map: SampleMap) {
  const nodeTags = new Map(map.nodes?.map(({ point, tags }) => [getNodeId(point), tags]));
  const ways = map.ways.flatMap(({ points, tags = DEFAULT_TAGS }, index): StreetWay[] => {
    const attributes = readWayAttributes(`w${index + 1}`, tags);
    const nodes = points.map(point => ({
      id: getNodeId(point),
      position: sampleProjection.unproject(point),
      kind: readNodeKind(nodeTags.get(getNodeId(point)) ?? {}),
    }));
    return attributes === null ? [] : [{ ...attributes, nodes }];
  });
  return serializeStreetGraph(ways, [getMapBounds(map)]);
}

export function createSampleGraph(map: SampleMap) {
  return parseStreetGraph(createSampleGraphText(map));
}

/** Stop ids are `createUuid(1)`, `createUuid(2)` and so on, and names `Stop 1`, `Stop 2`. */
export function planSampleRoute(map: SampleMap, pins: Point[], addressStreets: string[] = []) {
  const stops = pins.map((point, index) => ({
    id: createUuid(index + 1),
    name: `Stop ${index + 1}`,
    position: sampleProjection.unproject(point),
    addressStreet: addressStreets[index] ?? null,
  }));
  return planRoute(createSampleGraph(map), stops);
}

function formatTags(tags: Tags) {
  const escapeXml = (text: string) =>
    text.replace(/[&<"]/g, character => `&#${character.charCodeAt(0)};`);
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${escapeXml(value)}"/>`)
    .join('');
}

export function createSampleOsmText(map: SampleMap) {
  const wayNodes = map.ways.flatMap(way => way.points.map(point => ({ point, tags: {} })));
  const nodes = new Map(
    [...wayNodes, ...(map.nodes ?? [])].map(node => [getNodeId(node.point), node]),
  );
  const [west, south, east, north] = getMapBounds(map);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    map.bounds === null
      ? ''
      : `<bounds minlat="${south}" minlon="${west}" maxlat="${north}" maxlon="${east}"/>`,
    ...[...nodes].map(([id, { point, tags }]) => {
      const [lng, lat] = sampleProjection.unproject(point).map(degrees => degrees.toFixed(7));
      return `<node id="${id}" lat="${lat}" lon="${lng}">${formatTags(tags)}</node>`;
    }),
    ...map.ways.map(({ id, points, tags = DEFAULT_TAGS }, index) => {
      const references = points.map(point => `<nd ref="${getNodeId(point)}"/>`).join('');
      return `<way id="${id ?? index + 1}">${references}${formatTags(tags)}</way>`;
    }),
    ...(map.relations ?? []).map(({ wayIds, tags }, index) => {
      const members = wayIds.map(id => `<member type="way" ref="${id}" role=""/>`).join('');
      return `<relation id="${index + 1}">${members}${formatTags(tags)}</relation>`;
    }),
    '</osm>',
  ].join('\n');
}

/** Writes the map to a new temporary directory, and returns the file's path. */
export async function writeSampleOsmFile(map: SampleMap) {
  const filePath = join(await mkdtemp(join(tmpdir(), 'glimmerlane-map-')), 'sample.osm');
  await writeFile(filePath, createSampleOsmText(map));
  return filePath;
}

export function createStreet(name: string, ...points: Point[]): SampleWay {
  return { points, tags: { highway: 'residential', name } };
}

export function createWay(tags: Tags, ...points: Point[]): SampleWay {
  return { points, tags };
}

export function createRectangle(tags: Tags, [west, south]: Point, [east, north]: Point): SampleWay {
  return createWay(tags, [west, south], [east, south], [east, north], [west, north], [west, south]);
}

export function createHouse(street: string, [x, y]: Point): SampleWay {
  const tags = { building: 'house', 'addr:street': street };
  return createRectangle(tags, [x - 4, y - 4], [x + 4, y + 4]);
}

/** The centres of `SAMPLE_TOWN`'s houses. The last is across the main road from the others. */
export const SAMPLE_HOUSE_POINTS: Point[] = [
  [60, 12],
  [212, 80],
  [120, 212],
  [312, 112],
  [480, 12],
];

/** A block of four lanes, a close, a footpath over a green, and a main road to the east. */
export const SAMPLE_TOWN: SampleMap = {
  ways: [
    createStreet('Holly Lane', [0, 0], [200, 0], [400, 0]),
    createStreet('St Mary’s Road', [200, -100], [200, 0], [200, 100], [200, 200], [200, 300]),
    createStreet('Café Row', [0, 200], [200, 200], [400, 200]),
    createStreet('Ivy Street', [0, 0], [0, 100], [0, 200]),
    createStreet('Tŷ Gwyn', [200, 100], [330, 100]),
    createStreet('Robin Close', [400, 0], [520, 0]),
    createWay({ highway: 'footway' }, [0, 100], [200, 100]),
    createWay(
      { highway: 'primary', name: 'High Road' },
      [400, -200],
      [400, 0],
      [400, 200],
      [400, 400],
    ),
    createRectangle({ leisure: 'park' }, [30, 40], [170, 160]),
    createRectangle({ natural: 'water' }, [80, 115], [120, 145]),
    ...['Holly Lane', 'St Mary’s Road', 'Café Row', 'Tŷ Gwyn', 'Robin Close'].map((street, index) =>
      createHouse(street, SAMPLE_HOUSE_POINTS[index]),
    ),
  ],
  nodes: [{ point: [100, 90], tags: { place: 'village', name: 'Frostley' } }],
};
