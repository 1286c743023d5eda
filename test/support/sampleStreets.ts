import { computeBounds, expandBounds } from '@glimmerlane/core/geo/bounds';
import { toLatLng } from '@glimmerlane/core/geo/projection';
import type { Point } from '@glimmerlane/core/geo/projection';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import { planRoute } from '@glimmerlane/core/routing/planRoute';
import { parseStreetGraph, serializeStreetGraph } from '@glimmerlane/core/routing/streetGraphFile';
import type { StreetWay } from '@glimmerlane/core/routing/streetWay';
import { readNodeKind, readWayAttributes } from '@glimmerlane/server/maps/osm/streetTags';
import { createUuid, sampleProjection } from './samplePack';

export type Tags = Record<string, string>;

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

export const DEFAULT_TAGS = { highway: 'residential' };

export function getNodeId([x, y]: Point) {
  return (Math.round(x) + 500_000) * 1_000_000 + Math.round(y) + 500_000;
}

export function getMapBounds({ ways, bounds }: SampleMap) {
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
