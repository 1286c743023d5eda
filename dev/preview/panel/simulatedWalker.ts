import { getPointAt, measureLine } from '@glimmerlane/core/geo/measuredLine';
import { interpolatePoint, measurePointDistance } from '@glimmerlane/core/geo/plane';
import { toLatLng } from '@glimmerlane/core/geo/projection';
import type { Point } from '@glimmerlane/core/geo/projection';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { Walk } from '@glimmerlane/core/model/walk';
import { selectPack } from '@glimmerlane/mobile/src/state/packs/packsSlice';
import type { RootState } from '@glimmerlane/mobile/src/state/rootReducer';
import { selectActiveWalk } from '@glimmerlane/mobile/src/state/walks/walksSlice';
import { createStore } from 'zustand';
import type { PhoneHandle } from './phoneHandle';

const READING_INTERVAL_MS = 1000;
const STEP_M = 1.2;
/** The fraction of the GPS error that persists from one reading to the next. */
const DRIFT_PERSISTENCE = 0.98;

interface WalkerState {
  /** Simulated seconds for each real second. At 0 the walker stands still. */
  speed: number;
  /** Null for no readings at all. */
  accuracyM: number | null;
  walkId: string | null;
  routeM: number;
  /** In the route's projection, as `destination` is. */
  point: Point;
  /** Set by hand. While it is null the walker follows the route. */
  destination: Point | null;
}

export const walker = createStore<WalkerState>(() => ({
  speed: 3,
  accuracyM: 5,
  walkId: null,
  routeM: 0,
  point: [0, 0],
  destination: null,
}));

let drift: Point = [0, 0];
let simulatedTimeMs = 0;

export function selectActivePack(state: RootState): TrailPack | undefined {
  const walk = selectActiveWalk(state);
  return walk && selectPack(state, walk);
}

function moveToward(from: Point, to: Point): Point {
  const distanceM = measurePointDistance(from, to);
  return distanceM <= STEP_M ? to : interpolatePoint(from, to, STEP_M / distanceM);
}

function advanceWalker(walk: Walk, pack: TrailPack, isInPocket: boolean): Partial<WalkerState> {
  const { walkId, routeM, point, destination, speed } = walker.getState();
  const route = measureLine(pack.routeGeometry.coordinates);
  if (walkId !== walk.id) {
    const startM = walk.progressM ?? 0;
    return { walkId: walk.id, routeM: startM, point: getPointAt(route, startM), destination: null };
  }
  if (speed === 0) return {};

  const routePoint = getPointAt(route, routeM);
  if (destination || measurePointDistance(point, routePoint) > 0) {
    return { point: moveToward(point, destination ?? routePoint) };
  }
  // Like a family, the walker waits at a stop while its page is open.
  const openStop = pack.stops.find(stop => !isInPocket && walk.unseenStopIds.includes(stop.id));
  const nextM = Math.max(routeM, Math.min(routeM + STEP_M, openStop?.atRouteM ?? route.lengthM));
  return { routeM: nextM, point: getPointAt(route, nextM) };
}

function emitReading({ simulator }: PhoneHandle, pack: TrailPack): void {
  const { accuracyM, point } = walker.getState();
  simulatedTimeMs = Math.max(Date.now(), simulatedTimeMs + READING_INTERVAL_MS);
  if (accuracyM === null) return;

  const advanceDrift = (driftM: number): number =>
    driftM * DRIFT_PERSISTENCE + (Math.random() - 0.5) * Math.min(accuracyM, 20) * 0.25;
  drift = [advanceDrift(drift[0]), advanceDrift(drift[1])];
  const { projection } = measureLine(pack.routeGeometry.coordinates);
  const position = toLatLng(projection.unproject([point[0] + drift[0], point[1] + drift[1]]));
  simulator.events.emit('reading', { ...position, accuracyM, timeMs: simulatedTimeMs });
}

/** Walks and reports positions whenever the app watches location. Returns the function that stops it. */
export function startWalker(phone: PhoneHandle, speed: number): () => void {
  const timer = setInterval(
    () => {
      const state = phone.runtime.store.getState();
      const walk = selectActiveWalk(state);
      const pack = selectActivePack(state);
      if (!walk || !pack || !phone.simulator.activity.getState().isWatchingLocation) return;
      walker.setState(advanceWalker(walk, pack, phone.simulator.conditions.getState().isInPocket));
      emitReading(phone, pack);
    },
    READING_INTERVAL_MS / Math.max(1, speed),
  );
  return () => clearInterval(timer);
}
