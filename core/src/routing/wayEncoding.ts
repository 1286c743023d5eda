import type { WayKind } from './plannedRoute';
import type { NodeKind, StreetWay, WayNode } from './streetWay';

/**
 * A way as the database and the packs store it. `nodeValues` has four integers for each node: the
 * change in id, longitude and latitude since the previous node, then the index of its kind.
 */
export type EncodedWay = [
  kindIndex: number,
  flags: number,
  name: string | null,
  squareId: string | null,
  nodeValues: number[],
];

// Stored data depends on these values: append to the lists, and never reorder them.
export const WAY_KINDS: WayKind[] = [
  'mainRoad',
  'street',
  'service',
  'driveway',
  'footpath',
  'pavement',
  'crossing',
  'steps',
  'square',
];
export const NODE_KINDS: NodeKind[] = ['plain', 'blocked', 'stile', 'markedCrossing'];
const FLAG_BITS = {
  isWalkable: 1,
  isBridge: 2,
  isTunnel: 4,
  isRoundabout: 8,
  isLit: 16,
  isUnlit: 32,
  isUnpaved: 64,
  isSecondaryRoad: 128,
  isCarriagewayOnly: 256,
} as const;
const FLAG_NAMES = Object.keys(FLAG_BITS) as (keyof typeof FLAG_BITS)[];
const UNITS_PER_DEGREE = 1e7;
const VALUES_PER_NODE = 4;

function encodeNodes(nodes: WayNode[]): number[] {
  let previous = { id: 0, lng: 0, lat: 0 };
  return nodes.flatMap(({ id, position, kind }) => {
    const [lng, lat] = position.map(degrees => Math.round(degrees * UNITS_PER_DEGREE));
    const deltas = [id - previous.id, lng - previous.lng, lat - previous.lat];
    previous = { id, lng, lat };
    return [...deltas, NODE_KINDS.indexOf(kind)];
  });
}

function decodeNodes(values: number[]): WayNode[] {
  const nodes: WayNode[] = [];
  let id = 0;
  let lng = 0;
  let lat = 0;
  for (let offset = 0; offset < values.length; offset += VALUES_PER_NODE) {
    id += values[offset];
    lng += values[offset + 1];
    lat += values[offset + 2];
    nodes.push({
      id,
      position: [lng / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE],
      kind: NODE_KINDS[values[offset + 3]],
    });
  }
  return nodes;
}

export function encodeWay(way: StreetWay): EncodedWay {
  const flags = FLAG_NAMES.reduce((bits, name) => (way[name] ? bits | FLAG_BITS[name] : bits), 0);
  return [WAY_KINDS.indexOf(way.kind), flags, way.name, way.squareId, encodeNodes(way.nodes)];
}

export function decodeWay([kindIndex, flags, name, squareId, nodeValues]: EncodedWay): StreetWay {
  const hasFlag = (bit: number): boolean => (flags & bit) !== 0;
  return {
    kind: WAY_KINDS[kindIndex],
    name,
    squareId,
    isWalkable: hasFlag(FLAG_BITS.isWalkable),
    isBridge: hasFlag(FLAG_BITS.isBridge),
    isTunnel: hasFlag(FLAG_BITS.isTunnel),
    isRoundabout: hasFlag(FLAG_BITS.isRoundabout),
    isLit: hasFlag(FLAG_BITS.isLit),
    isUnlit: hasFlag(FLAG_BITS.isUnlit),
    isUnpaved: hasFlag(FLAG_BITS.isUnpaved),
    isSecondaryRoad: hasFlag(FLAG_BITS.isSecondaryRoad),
    isCarriagewayOnly: hasFlag(FLAG_BITS.isCarriagewayOnly),
    nodes: decodeNodes(nodeValues),
  };
}
