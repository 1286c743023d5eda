import { getPointAt, measureBearingBetween } from '../geo/measuredLine';
import { measureBearing, measurePointDistance, measureTurnAngle } from '../geo/plane';
import type { RouteStop } from '../routing/plannedRoute';
import { getWayAfter, toCourseDistance } from './course';
import type { Course } from './course';
import type { Departure, StopCue } from './cue';
import type { Side } from './manoeuvre';

const MIN_PIN_OFFSET_M = 2.5;
const HEADING_WINDOW_M = 4;
const MAX_AHEAD_DEG = 35;
const MIN_BEHIND_DEG = 145;

type RelativePosition = Side | 'ahead' | 'behind';

/** A walker facing a display on the route's left has the route to their right. */
const DEPARTURE_SIDES: Record<RelativePosition, Departure['sideFacingDisplay']> = {
  left: 'right',
  right: 'left',
  behind: 'behind',
  ahead: null,
};

function locatePin(course: Course, stop: RouteStop, heading: number): RelativePosition | null {
  const streetPoint = getPointAt(course.line, toCourseDistance(course, stop.atRouteM));
  const pinPoint = course.line.projection.project(stop.pinPosition);
  if (measurePointDistance(streetPoint, pinPoint) < MIN_PIN_OFFSET_M) return null;
  const angle = measureTurnAngle(heading, measureBearing(streetPoint, pinPoint));
  if (Math.abs(angle) <= MAX_AHEAD_DEG) return 'ahead';
  if (Math.abs(angle) >= MIN_BEHIND_DEG) return 'behind';
  return angle < 0 ? 'left' : 'right';
}

/** Where an arriving walker finds the display. */
export function findDisplaySide(course: Course, stop: RouteStop): StopCue['side'] {
  const distanceM = toCourseDistance(course, stop.atRouteM);
  if (distanceM < HEADING_WINDOW_M) return null;
  const heading = measureBearingBetween(course.line, distanceM - HEADING_WINDOW_M, distanceM);
  const position = locatePin(course, stop, heading);
  return position === 'behind' ? null : position;
}

export function describeDeparture(course: Course, firstStop: RouteStop): Departure {
  const bearing = measureBearingBetween(course.line, 0, HEADING_WINDOW_M);
  const position = locatePin(course, firstStop, bearing);
  return {
    kind: 'depart',
    atRouteM: 0,
    direction: 'straight',
    bearing,
    sideFacingDisplay: position && DEPARTURE_SIDES[position],
    way: getWayAfter(course, 0),
  };
}
