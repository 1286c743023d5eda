import { RequestError } from '../model/errors';
import { LIMITS } from '../model/limits';
import type { Stop } from '../model/stop';
import { MAX_SNAP_DISTANCE_M } from './snapping';

const NO_ROUTE_MESSAGE = 'Could not find a walking route';

const STOP_PROBLEM_DETAILS = {
  noMap: (name: string) => `The map around “${name}” has not been imported on this server.`,
  noStreet: (name: string) =>
    `“${name}” is over ${MAX_SNAP_DISTANCE_M} m from any public street or path. Move its pin closer to one.`,
  disconnected: (name: string) =>
    `No public street or path joins “${name}” to the other stops. Move its pin or remove it.`,
  tooLong: (name: string) =>
    `The walk passes the limit of ${LIMITS.maxRouteLengthM / 1000} km on the way to “${name}”. Move the stops closer together.`,
  zeroLength: (name: string) =>
    `“${name}” is at the same point on the street as the stop before it. Move its pin along the street.`,
};

type StopProblem = keyof typeof STOP_PROBLEM_DETAILS;

export class NoRouteError extends RequestError {
  readonly problem: StopProblem;

  constructor(problem: StopProblem, stop: Pick<Stop, 'id' | 'name'>) {
    super('no_route', NO_ROUTE_MESSAGE, {
      detail: STOP_PROBLEM_DETAILS[problem](stop.name),
      stopId: stop.id,
    });
    this.problem = problem;
  }
}

export function assertEnoughStops(stopCount: number): void {
  if (stopCount >= LIMITS.minStopCount) return;
  throw new RequestError('no_route', NO_ROUTE_MESSAGE, {
    detail: `A route needs at least ${LIMITS.minStopCount} stops.`,
  });
}

/** `distancesM` holds the distance from the start to each of `stops`. */
export function assertWithinLengthLimit(
  stops: Pick<Stop, 'id' | 'name'>[],
  distancesM: number[],
): void {
  const index = distancesM.findIndex(distanceM => distanceM > LIMITS.maxRouteLengthM);
  if (index >= 0) throw new NoRouteError('tooLong', stops[index]);
}
