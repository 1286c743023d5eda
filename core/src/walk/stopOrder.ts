import type { PackStop } from '../model/stop';

export type WalkStop = Pick<PackStop, 'id' | 'order' | 'location' | 'radiusM' | 'atRouteM'>;

export function sortByOrder<Stop extends WalkStop>(stops: Stop[]): Stop[] {
  return [...stops].sort((first, second) => first.order - second.order);
}

/** Lowest order first, so the first is the "next stop". */
export function listUnvisitedStops<Stop extends WalkStop>(
  stops: Stop[],
  visitedStopIds: string[],
): Stop[] {
  const visitedIds = new Set(visitedStopIds);
  return sortByOrder(stops.filter(stop => !visitedIds.has(stop.id)));
}

/** The first of `unvisitedStops` that the route has yet to pass. */
export function findStopAhead<Stop extends WalkStop>(
  unvisitedStops: Stop[],
  progressM: number,
): Stop | undefined {
  return unvisitedStops.find(stop => stop.atRouteM >= progressM);
}
