import { measurePointDistance } from '../geo/plane';
import type { StockLineKey } from '../model/guide';
import { getRouteProgressM, isFollowingRoute } from './engineState';
import type { EngineState, WalkEffect } from './engineState';
import { getPassedBeforeM } from './guideLines';
import type { WalkLine } from './walkTrail';

/** A line other than a direction is stale this far from the fix that emitted it. */
const LINE_RANGE_M = 40;
/** A direction is stale sooner, because by this distance its corner has been passed. */
const DIRECTION_RANGE_M = 20;

function isStockLineStale(key: StockLineKey, movedM: number, state: EngineState): boolean {
  switch (key) {
    case 'offRoute':
    case 'leadToTrail':
    case 'leadToMissedStop':
    case 'outsideArea':
      return state.diversion === null;
    case 'wrongWay':
      return state.routeStatus !== 'wrongWay';
    case 'gpsLost':
      return state.gpsStatus === 'good';
    case 'busyRoad':
    case 'backOnRoute':
      return movedM > LINE_RANGE_M;
    default:
      return movedM > DIRECTION_RANGE_M;
  }
}

function isTurnStale(line: WalkLine, state: EngineState): boolean {
  return !isFollowingRoute(state) || line.atRouteM < getPassedBeforeM(getRouteProgressM(state));
}

function measureMovementM(before: EngineState, after: EngineState): number {
  return before.fix && after.fix
    ? measurePointDistance(before.fix.point, after.fix.point)
    : after.progress.distanceM - before.progress.distanceM;
}

/** Whether `effect`, which came with `emittedState`, is no longer worth saying in `state`. */
export function isEffectStale(
  effect: WalkEffect,
  emittedState: EngineState,
  state: EngineState,
): boolean {
  const movedM = measureMovementM(emittedState, state);
  if (effect.type === 'stockLine') {
    return state.hasEnded || isStockLineStale(effect.key, movedM, state);
  }
  if ('line' in effect && effect.line.triggerType === 'turn') {
    return state.hasEnded || isTurnStale(effect.line, state);
  }
  return movedM > LINE_RANGE_M;
}
