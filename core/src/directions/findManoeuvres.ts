import { measureBearingBetween } from '../geo/measuredLine';
import { measureTurnAngle } from '../geo/plane';
import { sortByRoute } from '../geo/routeOrder';
import type { StreetPath } from '../routing/plannedRoute';
import { findReversals, getWayAfter, getWayBefore, toRouteDistance } from './course';
import type { Course } from './course';
import { createCourse } from './createCourse';
import { describeCrossings } from './describeCrossings';
import { describeJunction } from './describeJunction';
import { findIntersections, splitDoubleTurn } from './findIntersections';
import { ANNOUNCEMENT_DISTANCE_M, classifyAngle, getSide } from './manoeuvre';
import type { Manoeuvre } from './manoeuvre';
import { isAlternativeTo, isRoadside } from './ways';

function describeIntersections(course: Course): Manoeuvre[] {
  return findIntersections(course).flatMap(intersection => {
    const crossings = describeCrossings(course, intersection);
    if (crossings.length > 0) return crossings;
    return splitDoubleTurn(course, intersection).flatMap(part => describeJunction(part) ?? []);
  });
}

function describeReversals(course: Course): Manoeuvre[] {
  return findReversals(course.line).map(atRouteM => ({
    kind: 'turnRound',
    atRouteM,
    direction: 'uTurn',
    approachBearing: measureBearingBetween(course.line, atRouteM - 1, atRouteM),
    approachWay: getWayBefore(course, atRouteM),
    way: getWayAfter(course, atRouteM),
  }));
}

function countEarlierTurnings(course: Course, manoeuvre: Manoeuvre, previousM: number): number {
  const { kind, atRouteM, direction, approachBearing, way } = manoeuvre;
  if (kind !== 'turn' || isRoadside(way)) return 0;
  const startM = Math.max(previousM, atRouteM - ANNOUNCEMENT_DISTANCE_M);
  return course.junctions
    .filter(junction => junction.atRouteM > startM && junction.atRouteM < atRouteM)
    .filter(junction =>
      junction.otherBranches.some(
        branch =>
          isAlternativeTo(branch, way) &&
          getSide(classifyAngle(measureTurnAngle(approachBearing, branch.bearing))) ===
            getSide(direction),
      ),
    ).length;
}

/** The points of a path at which a walker needs a direction, in order. */
export function findManoeuvres(path: StreetPath): Manoeuvre[] {
  const course = createCourse(path);
  const manoeuvres = sortByRoute([...describeIntersections(course), ...describeReversals(course)]);
  return manoeuvres.map((manoeuvre, index) => ({
    ...manoeuvre,
    atRouteM: toRouteDistance(course, manoeuvre.atRouteM),
    earlierTurningCount: countEarlierTurnings(
      course,
      manoeuvre,
      manoeuvres[index - 1]?.atRouteM ?? 0,
    ),
  }));
}
