import { measureBearingBetween } from '../geo/measuredLine';
import { measureTurnAngle } from '../geo/plane';
import type { PathJunction, WayDescription } from '../routing/plannedRoute';
import { findReversals, getWayAfter, getWayBefore } from './course';
import type { Course } from './course';
import { findDecisionNodes } from './findDecisionNodes';
import { isRoad } from './ways';

interface NodeCluster {
  startM: number;
  endM: number;
  nodes: PathJunction[];
}

/** Nodes so close together that a walker sees one junction. */
export interface Intersection extends NodeCluster {
  approachWay: WayDescription;
  exitWay: WayDescription;
  approachBearing: number;
  exitBearing: number;
}

const BEARING_WINDOW_M = 15;
const MIN_LINK_M = 1;
const MAX_LINK_M = 6;
const MAX_CLUSTER_M = 12;
const MAX_PAVEMENT_LINK_M = 9;
const MAX_ROADSIDE_CLUSTER_M = 45;
const MIN_HAIRPIN_DEG = 145;

function isPartOfCluster(course: Course, cluster: NodeCluster, atRouteM: number): boolean {
  const linkM = atRouteM - cluster.endM;
  const clusterM = atRouteM - cluster.startM;
  if (linkM < MIN_LINK_M) return true;
  switch (getWayAfter(course, cluster.endM).kind) {
    case 'crossing':
      return true;
    case 'pavement':
      return linkM <= MAX_PAVEMENT_LINK_M && clusterM <= MAX_ROADSIDE_CLUSTER_M;
    default:
      return linkM <= MAX_LINK_M && clusterM <= MAX_CLUSTER_M;
  }
}

function clusterNodes(course: Course, boundariesM: number[]): NodeCluster[] {
  const clusters: NodeCluster[] = [];
  for (const node of findDecisionNodes(course, boundariesM)) {
    const { atRouteM } = node;
    const cluster = clusters.at(-1);
    if (
      cluster &&
      isPartOfCluster(course, cluster, atRouteM) &&
      !boundariesM.some(boundaryM => boundaryM > cluster.endM && boundaryM < atRouteM)
    ) {
      cluster.nodes.push(node);
      cluster.endM = atRouteM;
    } else {
      clusters.push({ startM: atRouteM, endM: atRouteM, nodes: [node] });
    }
  }
  return clusters;
}

/** Bearings are measured outside each intersection, so the kinks inside it cancel out. */
export function findIntersections(course: Course): Intersection[] {
  const { line } = course;
  const boundariesM = [0, ...findReversals(line), line.lengthM];
  const clusters = clusterNodes(course, boundariesM);
  return clusters.map((cluster, index) => {
    const { startM, endM } = cluster;
    const approachStartM = Math.max(
      startM - BEARING_WINDOW_M,
      clusters[index - 1]?.endM ?? 0,
      ...boundariesM.filter(boundaryM => boundaryM < startM),
    );
    const exitEndM = Math.min(
      endM + BEARING_WINDOW_M,
      clusters[index + 1]?.startM ?? line.lengthM,
      ...boundariesM.filter(boundaryM => boundaryM > endM),
    );
    return {
      ...cluster,
      approachWay: getWayBefore(course, startM),
      exitWay: getWayAfter(course, endM),
      approachBearing: measureBearingBetween(line, approachStartM, startM),
      exitBearing: measureBearingBetween(line, endM, exitEndM),
    };
  });
}

/**
 * Splits an intersection into its entry and its exit where one net turn would mislead: a hairpin,
 * whose side is ambiguous, or a crossing from one carriageway to another.
 */
export function splitDoubleTurn(course: Course, intersection: Intersection): Intersection[] {
  const { startM, endM, nodes, approachWay, exitWay, approachBearing, exitBearing } = intersection;
  const linkWay = getWayAfter(course, startM);
  const isHairpin = Math.abs(measureTurnAngle(approachBearing, exitBearing)) >= MIN_HAIRPIN_DEG;
  const changesCarriageway = linkWay.kind === 'crossing' && isRoad(approachWay) && isRoad(exitWay);
  if (endM - startM < MIN_LINK_M || !(isHairpin || changesCarriageway)) return [intersection];

  const linkBearing = measureBearingBetween(course.line, startM, endM);
  const entryNodes = nodes.filter(node => node.atRouteM < (startM + endM) / 2);
  const exitNodes = nodes.slice(entryNodes.length);
  return [
    {
      ...intersection,
      endM: startM,
      nodes: entryNodes,
      exitWay: linkWay,
      exitBearing: linkBearing,
    },
    {
      ...intersection,
      startM: endM,
      nodes: exitNodes,
      approachWay: linkWay,
      approachBearing: linkBearing,
    },
  ];
}
