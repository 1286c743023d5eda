import { measurePointDistance } from '../geo/plane';
import { getBoundsCentre } from '../geo/bounds';
import { createProjection } from '../geo/projection';
import type { Point, Projection } from '../geo/projection';
import type { Bounds } from '../model/geometry';
import { createSegmentIndex } from './segmentIndex';
import type { SegmentIndex } from './segmentIndex';
import type { NodeKind, StreetWay, WayNode } from './streetWay';

/** A set of nodes that can all be reached on foot from one another. */
export interface Component {
  lengthM: number;
}

export interface StreetNode {
  point: Point;
  kind: NodeKind;
  segments: StreetSegment[];
  component: Component | null;
}

/** The straight line between two consecutive nodes of a way. */
export interface StreetSegment {
  way: StreetWay;
  start: StreetNode;
  end: StreetNode;
  lengthM: number;
}

export interface StreetGraph {
  /** The area within which the graph has every way. */
  bounds: Bounds;
  projection: Projection;
  walkableIndex: SegmentIndex;
  mainRoadIndex: SegmentIndex;
  /** The outline of each square, by `squareId`. */
  squareOutlines: Map<string, StreetSegment[]>;
  /** Null if the graph is empty. */
  largestComponent: Component | null;
}

export function getOtherNode(segment: StreetSegment, node: StreetNode): StreetNode {
  return segment.start === node ? segment.end : segment.start;
}

export function isMainRoad(segment: StreetSegment): boolean {
  return segment.way.kind === 'mainRoad';
}

export function createSegment(way: StreetWay, start: StreetNode, end: StreetNode): StreetSegment {
  return { way, start, end, lengthM: measurePointDistance(start.point, end.point) };
}

function linkWay(way: StreetWay, getNode: (wayNode: WayNode) => StreetNode): StreetSegment[] {
  const segments: StreetSegment[] = [];
  for (let index = 1; index < way.nodes.length; index++) {
    if (way.nodes[index - 1].id === way.nodes[index].id) continue;
    const segment = createSegment(way, getNode(way.nodes[index - 1]), getNode(way.nodes[index]));
    segment.start.segments.push(segment);
    segment.end.segments.push(segment);
    segments.push(segment);
  }
  return segments;
}

function labelComponent(firstNode: StreetNode): Component {
  const component = { lengthM: 0 };
  const stack = [firstNode];
  firstNode.component = component;
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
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

function groupSquareOutlines(waySegments: StreetSegment[][]): Map<string, StreetSegment[]> {
  const outlines = new Map<string, StreetSegment[]>();
  for (const segments of waySegments) {
    const { squareId } = segments[0].way;
    if (squareId !== null) outlines.set(squareId, segments.concat(outlines.get(squareId) ?? []));
  }
  return outlines;
}

export function buildStreetGraph(ways: StreetWay[], bounds: Bounds): StreetGraph {
  const projection = createProjection(getBoundsCentre(bounds));
  const nodesById = new Map<number, StreetNode>();

  function getNode({ id, position, kind }: WayNode): StreetNode {
    const existingNode = nodesById.get(id);
    if (existingNode !== undefined) return existingNode;
    const node = { point: projection.project(position), kind, segments: [], component: null };
    // Each segment gets its own copy of a blocked node, so none connects through it.
    if (kind !== 'blocked') nodesById.set(id, node);
    return node;
  }

  const waySegments = ways.map(way => linkWay(way, getNode)).filter(({ length }) => length > 0);
  return {
    bounds,
    projection,
    walkableIndex: createSegmentIndex(waySegments.filter(([first]) => first.way.isWalkable)),
    mainRoadIndex: createSegmentIndex(waySegments.filter(([first]) => isMainRoad(first))),
    squareOutlines: groupSquareOutlines(waySegments),
    largestComponent: labelComponents(nodesById.values()),
  };
}
