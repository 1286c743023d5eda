import { getPointAt } from '../../geo/measuredLine';
import type { MeasuredLine } from '../../geo/measuredLine';
import type { Point } from '../../geo/projection';
import { listItemsBetween } from '../../geo/routeOrder';
import type { RouteItem } from '../../geo/routeOrder';

/** How strongly a stop draws a family to a halt, and how far from it they tend to stand. */
const STOP_HAZARD = 2;
const STAND_SIGMA_M = 3;

/** One metre of the route. Its index in the grid is its distance along the route. */
export interface RouteCell {
  point: Point;
  /** The cumulative hazard of halting for a stop: it rises across each stop and is flat between. */
  haltHazard: number;
}

function computeNormalDensity(deviation: number, sigma: number): number {
  return Math.exp(-((deviation / sigma) ** 2) / 2) / (sigma * Math.sqrt(2 * Math.PI));
}

export function createRouteGrid(route: MeasuredLine, sortedStops: RouteItem[]): RouteCell[] {
  const rangeM = 3 * STAND_SIGMA_M;
  let haltHazard = 0;
  return Array.from({ length: Math.round(route.lengthM) + 1 }, (_, atRouteM) => {
    for (const stop of listItemsBetween(sortedStops, atRouteM - rangeM, atRouteM + rangeM)) {
      haltHazard += STOP_HAZARD * computeNormalDensity(atRouteM - stop.atRouteM, STAND_SIGMA_M);
    }
    return { point: getPointAt(route, atRouteM), haltHazard };
  });
}
