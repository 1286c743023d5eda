import type { Point } from '../geo/projection';
import type { StockLineKey } from '../model/guide';
import type { PositionReading } from '../model/position';
import type { WalkProgress } from '../model/walk';
import type { Detour } from './detour';
import type { Fix } from './fix';
import type { GpsStatus, RouteStatus } from './guidance';
import { listUnvisitedStops } from './stopOrder';
import type { Tracker } from './tracking/tracker';
import type { TrailStop, WalkLine, WalkTrail } from './walkTrail';

/** `nowMs` is the wall clock. Only the age of readings depends on it. */
export type WalkEvent =
  | { type: 'reading'; reading: PositionReading; nowMs: number }
  | { type: 'clock'; nowMs: number }
  | { type: 'manualTick'; stopId: string }
  | { type: 'leadToStop'; stopId: string | null }
  | { type: 'leave' };

export type WalkEffect =
  | { type: 'stop'; stopId: string }
  | { type: 'line'; line: WalkLine }
  /** A turn that was spoken before a stand at a stop, and is due again as the family sets off. */
  | { type: 'repeatedLine'; line: WalkLine }
  | { type: 'stockLine'; key: StockLineKey }
  | { type: 'busyRoad' }
  | { type: 'finished' };

/** Guidance to the route or to a stop by a path other than the route. */
export interface Diversion {
  reason: 'strayed' | 'startedAway' | 'missedStop' | 'requestedStop';
  stop: TrailStop;
  /** Null where there are no streets to lead along. */
  detour: Detour | null;
  /** Where a detour was last sought; null until the first attempt. */
  plannedFrom: Point | null;
  isOutsideArea: boolean;
  /** The distance walked when the guide last said to turn round. */
  toldToTurnAtM: number;
}

/** A halt at a stop. */
export interface Stand {
  stopId: string;
  startMs: number;
  durationMs: number;
  progressM: number;
  hasSetOff: boolean;
}

/** Only `progress` is stored. The rest is rebuilt from the first fixes after a restart. */
export interface EngineState {
  progress: WalkProgress;
  unvisitedStops: TrailStop[];
  hasEnded: boolean;

  gpsStatus: GpsStatus;
  isGpsLossAnnounced: boolean;
  /** Wall-clock times of the last reading and the last fix, or of the start until there is one. */
  readingReceivedAtMs: number;
  fixReceivedAtMs: number;
  fix: Fix | null;
  /** The stops within `radiusM` plus accuracy of `fix`, and the busy zones that contain it. */
  nearStopIds: string[];
  busyZoneIds: string[];
  /** The point up to which `progress.distanceM` is counted, and the heading into it. */
  odometer: { point: Point; headingDeg: number | null } | null;

  /** Null while the family is not on the route. */
  tracker: Tracker | null;
  routeStatus: RouteStatus;
  /** The time of the first of a run of fixes that are too far from the route. */
  awaySinceMs: number | null;
  /** The time of the fix that last brought the family back to the route. */
  rejoinedAtMs: number;
  /** Where the family turned round, until they have gone far enough to change `routeStatus`. */
  turnedAt: Point | null;
  diversion: Diversion | null;
  stand: Stand | null;
  /** Spoken turns from here on are being walked a second time. */
  rewalkFromM: number;
}

/**
 * One event in progress. `state` is a shallow copy: the engine's steps assign its fields, and never
 * modify the objects that those fields hold.
 */
export interface Transition {
  trail: WalkTrail;
  state: EngineState;
  effects: WalkEffect[];
}

export const UNLOCATED_STATE = {
  fix: null,
  nearStopIds: [],
  busyZoneIds: [],
  odometer: null,
  tracker: null,
  routeStatus: 'onRoute',
  awaySinceMs: null,
  rejoinedAtMs: -Infinity,
  turnedAt: null,
  diversion: null,
  stand: null,
  rewalkFromM: Infinity,
} satisfies Partial<EngineState>;

export function createEngineState(
  trail: WalkTrail,
  { visitedStopIds, spokenLineIds, progressM, distanceM, lastReminderAtMs }: WalkProgress,
  nowMs: number,
): EngineState {
  const unvisitedStops = listUnvisitedStops(trail.stops, visitedStopIds);
  return {
    progress: { visitedStopIds, spokenLineIds, progressM, distanceM, lastReminderAtMs },
    unvisitedStops,
    hasEnded: unvisitedStops.length === 0,
    gpsStatus: 'searching',
    isGpsLossAnnounced: false,
    readingReceivedAtMs: nowMs,
    fixReceivedAtMs: nowMs,
    ...UNLOCATED_STATE,
  };
}

export function getRouteProgressM({ progress }: EngineState): number {
  return progress.progressM ?? 0;
}

export function isFollowingRoute(state: EngineState): boolean {
  return state.routeStatus === 'onRoute' && state.diversion === null;
}
