import { measurePointDistance } from '../geo/plane';
import type { Transition } from './engineState';
import type { Fix } from './fix';
import { sayLine } from './speechEffects';

const MAX_ARRIVAL_ACCURACY_M = 40;

/** Ticks an unvisited stop. The last one finishes the walk. */
export function tickStop(transition: Transition, stopId: string): void {
  const { trail, state, effects } = transition;
  if (!state.unvisitedStops.some(stop => stop.id === stopId)) return;
  state.unvisitedStops = state.unvisitedStops.filter(stop => stop.id !== stopId);
  state.progress = {
    ...state.progress,
    visitedStopIds: [...state.progress.visitedStopIds, stopId],
  };
  effects.push({ type: 'stop', stopId });

  if (state.unvisitedStops.length > 0) return;
  state.hasEnded = true;
  for (const line of trail.lines.finish) sayLine(transition, line);
  effects.push({ type: 'finished' });
}

/**
 * A stop is reached by one accurate fix within its radius, or by two consecutive fixes within its
 * radius plus their accuracy.
 */
export function tickReachedStops(transition: Transition, fix: Fix): void {
  const { state } = transition;
  const nearStopIds: string[] = [];
  for (const stop of state.unvisitedStops) {
    const distanceM = measurePointDistance(fix.point, stop.point);
    if (distanceM > stop.radiusM + fix.accuracyM) continue;
    const isInside = distanceM <= stop.radiusM && fix.accuracyM <= MAX_ARRIVAL_ACCURACY_M;
    if (isInside || state.nearStopIds.includes(stop.id)) tickStop(transition, stop.id);
    else nearStopIds.push(stop.id);
  }
  state.nearStopIds = nearStopIds;
}
