import { measureBearing, measurePointDistance } from '../geo/plane';
import type { Transition } from './engineState';
import { getToleranceM } from './fix';
import type { Fix, Tolerance } from './fix';

/** Shorter movements are mostly GPS drift. */
const MIN_MOVEMENT: Tolerance = { baseM: 4, sigmaCount: 2 };

/** Adds to the distance walked and updates the heading. */
export function measureMovement({ state }: Transition, fix: Fix): void {
  state.odometer ??= { point: fix.point, headingDeg: null };
  const { point } = state.odometer;
  const movementM = measurePointDistance(point, fix.point);
  if (movementM < getToleranceM(MIN_MOVEMENT, fix)) return;
  state.odometer = { point: fix.point, headingDeg: measureBearing(point, fix.point) };
  state.progress = { ...state.progress, distanceM: state.progress.distanceM + movementM };
}
