import { measureDistanceM } from '../geo/projection';
import type { Stop } from '../model/stop';
import type { PlannedRoute, RouteStop } from '../routing/plannedRoute';
import type { Course } from './course';
import { firesBeforeStep, MIN_LINE_SPACING_M } from './cue';
import type { InstructionCue, StopCue } from './cue';
import { STOP_AT_CORNER_M } from './joinSteps';
import { findDisplaySide } from './locateDisplay';
import { ANNOUNCEMENT_DISTANCE_M } from './manoeuvre';

/** The distance walked while a stop is announced. */
const STOP_ANNOUNCEMENT_M = 8;

function getStopPosition(index: number, stopCount: number): StopCue['position'] {
  if (index === 0) return 'first';
  return index === stopCount - 1 ? 'last' : 'middle';
}

/** The `atRouteM` of an announcement that ends as a straight route enters the stop's radius. */
function findDistanceBeforeTick(
  { atRouteM, pinPosition, streetPosition }: RouteStop,
  radiusM: number,
): number {
  const pinOffsetM = measureDistanceM(pinPosition, streetPosition);
  const tickM = atRouteM - Math.sqrt(Math.max(0, radiusM ** 2 - pinOffsetM ** 2));
  return tickM + ANNOUNCEMENT_DISTANCE_M - STOP_ANNOUNCEMENT_M;
}

/**
 * An announcement comes early enough to end before its stop ticks and before the next turn
 * interrupts it. It is not moved ahead of the previous stop or corner just to precede the tick,
 * except for the last stop, whose tick ends the walk.
 */
export function planStops(
  route: PlannedRoute,
  course: Course,
  stops: Stop[],
  instructions: InstructionCue[],
): StopCue[] {
  return route.stops.map((routeStop, index) => {
    const stop = stops.find(({ id }) => id === routeStop.stopId);
    if (!stop) throw new Error(`The route's stop ${routeStop.stopId} is missing from stops`);
    const position = getStopPosition(index, route.stops.length);
    const isBeforeStop = ({ steps }: InstructionCue): boolean =>
      steps[0].atRouteM + STOP_AT_CORNER_M < routeStop.atRouteM;
    const previous = instructions.findLast(isBeforeStop);
    const next = instructions.find(instruction => !isBeforeStop(instruction));

    const previousStep = previous?.steps.at(-1);
    const previousStopM = route.stops[index - 1]?.atRouteM ?? 0;
    const earliestM =
      position === 'last'
        ? previousStopM
        : Math.max(previousStopM, previousStep?.atRouteM ?? 0) +
          ANNOUNCEMENT_DISTANCE_M +
          MIN_LINE_SPACING_M;
    const preferredM = Math.min(
      routeStop.atRouteM,
      Math.max(earliestM, findDistanceBeforeTick(routeStop, stop.radiusM)),
      (next?.atRouteM ?? Infinity) - STOP_ANNOUNCEMENT_M,
    );
    const atRouteM = Math.max(preferredM, previous ? previous.atRouteM + MIN_LINE_SPACING_M : 0);
    return {
      type: 'stop',
      key: `stop:${stop.id}`,
      atRouteM,
      stop,
      position,
      side: findDisplaySide(course, routeStop),
      isFollowOn: firesBeforeStep(atRouteM, previousStep),
    };
  });
}
