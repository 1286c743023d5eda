import { getBoundsCentre, isInsideBounds } from '../geo/bounds';
import { measurePointDistance } from '../geo/plane';
import { createProjection } from '../geo/projection';
import type { Point, Projection } from '../geo/projection';
import type { Bounds, LngLat } from '../model/geometry';
import { createSegmentIndex } from './segmentIndex';
import type { SegmentIndex } from './segmentIndex';
import type { NodeKind, StreetWay, WayNode } from './streetWay';

/** A set of nodes that can all be reached on foot from one another. */
export interface Component {
  lengthM: number;
  /** True if it runs beyond the graph's `boxes`, where it may join other components. */
  isClipped: boolean;
}

export interface StreetNode {
  index: number;
  point: Point;
  kind: NodeKind;
  /** False beyond the graph's `boxes`, where the node may have more ways. */
  isCovered: boolean;
  segments: StreetSegment[];
  mainRoadCount: number;
  component: Component | null;
  cachedWalkableSegments: StreetSegment[] | null;
}

/** The straight line between two consecutive nodes of a way. */
export interface StreetSegment {
  way: StreetWay;
  start: StreetNode;
  end: StreetNode;
  lengthM: number;
  cachedCost: number | null;
}

export interface Square {
  outline: StreetSegment[];
  cachedEntrances: StreetNode[] | null;
}

/** A search visits a small part of the graph, so it fills the `cached` fields as it needs them. */
export interface StreetGraph {
  /** The areas within which the graph has every way. */
  boxes: Bounds[];
  projection: Projection;
  nodeCount: number;
  walkableIndex: SegmentIndex;
  mainRoadIndex: SegmentIndex;
  /** By `squareId`. */
  squares: Map<string, Square>;
  /** Null if the graph is empty. */
  largestComponent: Component | null;
}

export function isCovered(position: LngLat, boxes: Bounds[]): boolean {
  return boxes.some(box => isInsideBounds(position, box));
}

export function getOtherNode(segment: StreetSegment, node: StreetNode): StreetNode {
  return segment.start === node ? segment.end : segment.start;
}

export function isMainRoad(segment: StreetSegment): boolean {
  return segment.way.kind === 'mainRoad';
}

export function createSegment(way: StreetWay, start: StreetNode, end: StreetNode): StreetSegment {
  return {
    way,
    start,
    end,
    lengthM: measurePointDistance(start.point, end.point),
    cachedCost: null,
  };
}

function attachSegment(node: StreetNode, segment: StreetSegment): void {
  node.segments.push(segment);
  if (isMainRoad(segment)) node.mainRoadCount++;
}

function linkWay(way: StreetWay, getNode: (wayNode: WayNode) => StreetNode): StreetSegment[] {
  const segments: StreetSegment[] = [];
  for (let index = 1; index < way.nodes.length; index++) {
    if (way.nodes[index - 1].id === way.nodes[index].id) continue;
    const segment = createSegment(way, getNode(way.nodes[index - 1]), getNode(way.nodes[index]));
    attachSegment(segment.start, segment);
    attachSegment(segment.end, segment);
    segments.push(segment);
  }
  return segments;
}

function labelComponent(firstNode: StreetNode): Component {
  const component = { lengthM: 0, isClipped: false };
  const stack = [firstNode];
  firstNode.component = component;
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
    component.isClipped ||= !node.isCovered;
    for (const segment of node.segments) {
      if (!segment.way.isWalkable) continue;
      if (segment.start === node) component.lengthM += segment.lengthM;
      const neighbour = getOtherNode(segment, node);
      if (neighbour.component !== null) continue;
      neighbour.component = component;
      stack.push(neighbour);
    }
  }
  return component;
}

/** Sets each node's `component`, and returns the largest. */
function labelComponents(nodes: Iterable<StreetNode>): Component | null {
  let largest: Component | null = null;
  for (const node of nodes) {
    const component = node.component ?? labelComponent(node);
    if (largest === null || component.lengthM > largest.lengthM) largest = component;
  }
  return largest;
}

function groupSquares(waySegments: StreetSegment[][]): Map<string, Square> {
  const squares = new Map<string, Square>();
  for (const segments of waySegments) {
    const { squareId } = segments[0].way;
    if (squareId === null) continue;
    const outline = segments.concat(squares.get(squareId)?.outline ?? []);
    squares.set(squareId, { outline, cachedEntrances: null });
  }
  return squares;
}

export function buildStreetGraph(ways: StreetWay[], boxes: Bounds[]): StreetGraph {
  const projection = createProjection(getBoundsCentre(boxes[0]));
  const nodesById = new Map<number, StreetNode>();
  let nodeCount = 0;

  function getNode({ id, position, kind }: WayNode): StreetNode {
    const existingNode = nodesById.get(id);
    if (existingNode !== undefined) return existingNode;
    const node = {
      index: nodeCount++,
      point: projection.project(position),
      kind,
      isCovered: isCovered(position, boxes),
      segments: [],
      mainRoadCount: 0,
      component: null,
      cachedWalkableSegments: null,
    };
    // Each segment gets its own copy of a blocked node, so none connects through it.
    if (kind !== 'blocked') nodesById.set(id, node);
    return node;
  }

  const waySegments = ways.map(way => linkWay(way, getNode)).filter(({ length }) => length > 0);
  return {
    boxes,
    projection,
    nodeCount,
    walkableIndex: createSegmentIndex(waySegments.filter(([first]) => first.way.isWalkable)),
    mainRoadIndex: createSegmentIndex(waySegments.filter(([first]) => isMainRoad(first))),
    squares: groupSquares(waySegments),
    largestComponent: labelComponents(nodesById.values()),
  };
}
