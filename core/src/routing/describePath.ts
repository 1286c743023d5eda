import { measureBearing } from '../geo/plane';
import type { PathJunction, PathSection, StreetPath, WayDescription } from './plannedRoute';
import { findAdjacentStreetName } from './roadside';
import { followWay, getSegmentPoint } from './segmentGeometry';
import { getOtherNode } from './streetGraph';
import type { StreetGraph, StreetNode, StreetSegment } from './streetGraph';
import type { MeasuredStep, TracedPath } from './tracePath';

const BRANCH_BEARING_DISTANCE_M = 15;

function describeSegment(graph: StreetGraph, segment: StreetSegment): WayDescription {
  const { kind, name, isBridge, isRoundabout } = segment.way;
  const isUnnamedPavement = kind === 'pavement' && name === null;
  return {
    kind,
    name: isUnnamedPavement ? findAdjacentStreetName(graph, segment) : name,
    isBridge,
    isRoundabout,
  };
}

function isSameDescription(first: WayDescription, second: WayDescription): boolean {
  return (
    first.kind === second.kind &&
    first.name === second.name &&
    first.isBridge === second.isBridge &&
    first.isRoundabout === second.isRoundabout
  );
}

function listSections(graph: StreetGraph, steps: MeasuredStep[]): PathSection[] {
  const sections: PathSection[] = [];
  for (const { step, startM, endM } of steps) {
    const description = describeSegment(graph, step.segment);
    const lastSection = sections.at(-1);
    if (lastSection && isSameDescription(lastSection, description)) lastSection.endM = endM;
    else sections.push({ ...description, startM, endM });
  }
  return sections;
}

function measureBranchBearing(junction: StreetNode, branch: StreetSegment): number {
  const { segment, fraction } = followWay(junction, branch, BRANCH_BEARING_DISTANCE_M);
  return measureBearing(junction.point, getSegmentPoint(segment, fraction));
}

function listJunctions(graph: StreetGraph, steps: MeasuredStep[]): PathJunction[] {
  const junctions: PathJunction[] = [];
  for (let index = 1; index < steps.length; index++) {
    const arrival = steps[index - 1].step;
    const departure = steps[index].step;
    if (arrival.segment === departure.segment) continue;
    const node = arrival.fraction < 0.5 ? arrival.segment.start : arrival.segment.end;
    // Ways can overlap, as a square's outline does a street, so branches are told apart by node.
    const pathNodes = [arrival, departure].map(({ segment }) => getOtherNode(segment, node));
    const otherBranches = node.segments
      .filter(segment => !pathNodes.includes(getOtherNode(segment, node)))
      .map(segment => ({
        ...describeSegment(graph, segment),
        bearing: measureBranchBearing(node, segment),
      }));
    if (otherBranches.length > 0) junctions.push({ atRouteM: steps[index].startM, otherBranches });
  }
  return junctions;
}

export function describePath(graph: StreetGraph, path: TracedPath): StreetPath {
  const nonEmptySteps = path.steps.filter(({ startM, endM }) => endM > startM);
  return {
    coordinates: path.coordinates,
    lengthM: path.line.lengthM,
    sections: listSections(graph, nonEmptySteps.length > 0 ? nonEmptySteps : [path.steps[0]]),
    junctions: listJunctions(graph, nonEmptySteps),
  };
}
