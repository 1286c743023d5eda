import type { PackStop } from '../model/stop';

export type WalkStop = Pick<PackStop, 'id' | 'order' | 'location' | 'radiusM' | 'atRouteM'>;

/** In route order, so the first is the "next stop". */
export function listUnvisitedStops<Stop extends WalkStop>(
  stops: Stop[],
  visitedStopIds: string[],
): Stop[] {
  const visitedIds = new Set(visitedStopIds);
  return stops
    .filter(stop => !visitedIds.has(stop.id))
    .sort((first, second) => first.order - second.order);
}

/** The first of `unvisitedStops` that the route has yet to pass. */
export function findStopAhead<Stop extends WalkStop>(
  unvisitedStops: Stop[],
  progressM: number,
): Stop | undefined {
  return unvisitedStops.find(stop => stop.atRouteM >= progressM);
}
