import { measureBearingBetween } from '../geo/measuredLine';
import { measureTurnAngle } from '../geo/plane';
import { sortByRoute } from '../geo/routeOrder';
import type { PathJunction } from '../routing/plannedRoute';
import { getWayAfter, getWayBefore } from './course';
import type { Course } from './course';
import { isCarriageway, isRoadside } from './ways';

const CORNER_WINDOW_M = 12;
const MIN_CORNER_DEG = 60;
/** A node this close to an end or a reversal has no measurable approach or exit. */
const MIN_CLEARANCE_M = 1;

function findChoices(course: Course): PathJunction[] {
  return course.junctions.filter(
    ({ atRouteM, otherBranches }) =>
      otherBranches.some(branch => branch.kind !== 'driveway') ||
      getWayAfter(course, atRouteM).kind === 'driveway',
  );
}

/** Steps, both kerbs of a crossing, and a footpath that leaves what looks like a dead end. */
function findWayChanges(course: Course): number[] {
  const sections = course.sections.filter(section => section.endM > section.startM);
  return sections
    .filter((section, index) => {
      const previous = sections[index - 1];
      if (!previous || previous.kind === section.kind) return false;
      if (previous.kind === 'crossing') return true;
      if (section.kind === 'footpath') return isCarriageway(previous);
      return section.kind === 'steps' || section.kind === 'crossing';
    })
    .map(section => section.startM);
}

/** A pavement can round a street corner with no node there, though the walker sees a junction. */
function findPavementCorners(course: Course, boundariesM: number[]): number[] {
  const { line } = course;
  const measureBend = (distanceM: number): number =>
    Math.abs(
      measureTurnAngle(
        measureBearingBetween(line, distanceM - CORNER_WINDOW_M, distanceM),
        measureBearingBetween(line, distanceM, distanceM + CORNER_WINDOW_M),
      ),
    );
  const candidatesM = line.distancesM
    .filter(distanceM => measureBend(distanceM) >= MIN_CORNER_DEG)
    .filter(distanceM => isRoadside(getWayBefore(course, distanceM)))
    .filter(distanceM => isClearOf(boundariesM, distanceM, CORNER_WINDOW_M))
    .sort((first, second) => measureBend(second) - measureBend(first));
  const cornersM: number[] = [];
  for (const distanceM of candidatesM) {
    if (isClearOf(cornersM, distanceM, CORNER_WINDOW_M)) cornersM.push(distanceM);
  }
  return cornersM;
}

function isClearOf(distancesM: number[], distanceM: number, clearanceM: number): boolean {
  return distancesM.every(otherM => Math.abs(otherM - distanceM) >= clearanceM);
}

/** The points that may need a direction, in order. `boundariesM` are the ends and reversals. */
export function findDecisionNodes(course: Course, boundariesM: number[]): PathJunction[] {
  const branchlessNodes = [
    ...findWayChanges(course),
    ...findPavementCorners(course, boundariesM),
  ].map(atRouteM => ({ atRouteM, otherBranches: [] }));
  const nodes = [...findChoices(course), ...branchlessNodes].filter(node =>
    isClearOf(boundariesM, node.atRouteM, MIN_CLEARANCE_M),
  );
  return sortByRoute(nodes);
}
