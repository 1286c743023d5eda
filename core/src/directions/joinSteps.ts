import type { RouteStop } from '../routing/plannedRoute';
import type { Departure, InstructionCue } from './cue';
import type { Manoeuvre } from './manoeuvre';

const MAX_JOIN_DISTANCE_M = 20;
/** A stop this little past a corner is at the corner, and is visited before turning. */
export const STOP_AT_CORNER_M = 1;

/** The last stop that is visited after the corner at `startM` and before the one at `endM`. */
export function findStopBetween(
  stops: RouteStop[],
  startM: number,
  endM: number,
): RouteStop | undefined {
  return stops.findLast(
    ({ atRouteM }) => atRouteM > startM + STOP_AT_CORNER_M && atRouteM <= endM + STOP_AT_CORNER_M,
  );
}

/**
 * Pairs steps that are too close for a line each. A stop between two steps keeps them apart,
 * because the second would be forgotten while the family looks at the display.
 */
export function joinSteps(
  departure: Departure,
  manoeuvres: Manoeuvre[],
  stops: RouteStop[],
): InstructionCue['steps'][] {
  const groups: InstructionCue['steps'][] = [[departure]];
  for (const manoeuvre of manoeuvres) {
    const [first, second] = groups[groups.length - 1];
    const isJoinable =
      !second &&
      manoeuvre.atRouteM - first.atRouteM <= MAX_JOIN_DISTANCE_M &&
      !findStopBetween(stops, first.atRouteM, manoeuvre.atRouteM);
    if (isJoinable) groups[groups.length - 1] = [first, manoeuvre];
    else groups.push([manoeuvre]);
  }
  return groups;
}
