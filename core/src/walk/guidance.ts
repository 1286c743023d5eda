import type { LngLat } from '../model/geometry';
import type { TurnDirection } from '../model/guide';
import type { WalkerPosition } from '../model/position';

export type GpsStatus = 'searching' | 'good' | 'weak' | 'lost';
export type RouteStatus = 'onRoute' | 'offRoute' | 'wrongWay';

export interface NextTurn {
  direction: TurnDirection;
  distanceM: number;
}

/** What the Walk screen shows about the way ahead. */
export interface Guidance {
  position: WalkerPosition | null;
  gpsStatus: GpsStatus;
  routeStatus: RouteStatus;
  /** The bright leg runs from `progressM` to `legEndM` along the route. */
  progressM: number;
  legEndM: number;
  /** The lowest-order unvisited stop. */
  nextStopId: string | null;
  /** The stop that the guide is leading to. It differs from `nextStopId` after joining late. */
  targetStopId: string | null;
  /** Walking distance to `targetStopId`; null without a position. */
  targetDistanceM: number | null;
  nextTurn: NextTurn | null;
  /** The way along real streets back to the route, or to a stop. */
  detour: LngLat[] | null;
  /** The straight line to `targetStopId`, where the pack has no streets to lead along. */
  directLine: { bearingDeg: number; distanceM: number } | null;
}
