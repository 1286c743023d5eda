import type { MeasuredLine } from '../../geo/measuredLine';
import type { RouteItem } from '../../geo/routeOrder';
import type { RouteCell } from './routeGrid';
import type { RoutePass } from './routeIndex';

/** What the tracker knows of the trail around one fix. */
export interface TrackingContext {
  route: MeasuredLine;
  grid: RouteCell[];
  /** In route order. */
  unvisitedStops: RouteItem[];
  /** Where the route passes the fix, nearest first. Never empty. */
  passes: RoutePass[];
  /** The family has been told that they are going the wrong way, and has carried on. */
  isWrongWay: boolean;
}
