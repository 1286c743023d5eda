import { measureBearingBetween } from '../geo/measuredLine';
import { measureTurnAngle } from '../geo/plane';
import type { TurnDirection } from '../model/guide';
import type { JunctionBranch, WayDescription } from '../routing/plannedRoute';
import { getWayAfter, getWayBefore } from './course';
import type { Course } from './course';
import type { Intersection } from './findIntersections';
import { classifyAngle } from './manoeuvre';
import type { Manoeuvre } from './manoeuvre';
import { isCarriageway, isRoad } from './ways';

const HALF_ROAD_WIDTH_M = 3;
/** Dropped kerbs skew a crossing, so a turn onto or off one needs a larger angle. */
const MIN_KERB_TURN_DEG = 55;

function classifyKerbAngle(fromBearing: number, toBearing: number): TurnDirection {
  const angle = measureTurnAngle(fromBearing, toBearing);
  return Math.abs(angle) < MIN_KERB_TURN_DEG ? 'straight' : classifyAngle(angle);
}

/** The road that leaves on both sides of `bearing`. It is unnamed if the two sides' names differ. */
export function findCrossedRoad(
  branches: JunctionBranch[],
  bearing: number,
): WayDescription | null {
  const roads = branches.filter(isRoad);
  const leftRoad = roads.find(road => measureTurnAngle(bearing, road.bearing) < 0);
  const rightRoad = roads.find(road => measureTurnAngle(bearing, road.bearing) > 0);
  if (!leftRoad || !rightRoad) return null;
  return { ...leftRoad, name: leftRoad.name === rightRoad.name ? leftRoad.name : null };
}

/** The manoeuvres where a footway crosses roads from kerb to kerb; empty if it crosses none. */
export function describeCrossings(course: Course, intersection: Intersection): Manoeuvre[] {
  const manoeuvres: Manoeuvre[] = [];
  let { approachBearing, approachWay } = intersection;

  for (const { atRouteM, otherBranches } of intersection.nodes) {
    const wayBefore = getWayBefore(course, atRouteM);
    const wayAfter = getWayAfter(course, atRouteM);
    if (isCarriageway(wayBefore) || isCarriageway(wayAfter)) continue;
    const bearing = measureBearingBetween(
      course.line,
      atRouteM - HALF_ROAD_WIDTH_M,
      atRouteM + HALF_ROAD_WIDTH_M,
    );
    const road = findCrossedRoad(otherBranches, bearing);
    if (!road) continue;

    const direction = classifyKerbAngle(approachBearing, bearing);
    const isFirst = manoeuvres.length === 0;
    // The second carriageway of a divided road is part of the same crossing.
    if (isFirst || direction !== 'straight') {
      const kerbM = isFirst ? intersection.startM : atRouteM;
      manoeuvres.push({
        kind: 'cross',
        atRouteM: kerbM,
        direction,
        approachBearing,
        approachWay,
        way: road,
      });
    }
    approachBearing = bearing;
    approachWay = wayAfter;
  }

  const direction = classifyKerbAngle(approachBearing, intersection.exitBearing);
  if (manoeuvres.length > 0 && direction !== 'straight') {
    const { endM, exitWay } = intersection;
    manoeuvres.push({
      kind: 'turn',
      atRouteM: endM,
      direction,
      approachBearing,
      approachWay,
      way: exitWay,
    });
  }
  return manoeuvres;
}
