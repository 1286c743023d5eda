import type { PositionReading } from '../model/position';
import type { EngineState, Transition } from './engineState';
import { createFix } from './fix';
import type { Fix } from './fix';
import { sayStockLine } from './speechEffects';

/** Without a ceiling, two readings of 1,400 m accuracy would tick every stop of a trail. */
const MAX_FIX_ACCURACY_M = 75;
const MAX_READING_AGE_MS = 30_000;
const SIGNAL_TIMEOUT_MS = 25_000;

function isCurrent(state: EngineState, reading: PositionReading, nowMs: number): boolean {
  const { lat, lng, accuracyM, timeMs } = reading;
  if (![lat, lng, accuracyM, timeMs].every(Number.isFinite)) return false;
  if (nowMs - timeMs > MAX_READING_AGE_MS) return false;
  // The order check lapses, or one timestamp from the future would block every later reading.
  const isLastFixRecent = nowMs - state.fixReceivedAtMs <= MAX_READING_AGE_MS;
  return !(state.fix && isLastFixRecent && timeMs <= state.fix.timeMs);
}

export function checkSignal(transition: Transition, nowMs: number): void {
  const { state } = transition;
  if (nowMs - state.readingReceivedAtMs >= SIGNAL_TIMEOUT_MS) state.gpsStatus = 'lost';
  if (nowMs - state.fixReceivedAtMs >= SIGNAL_TIMEOUT_MS && !state.isGpsLossAnnounced) {
    state.isGpsLossAnnounced = true;
    sayStockLine(transition, 'gpsLost');
  }
}

/** Updates the GPS status, and returns the reading as a fix unless it is too inaccurate or too old. */
export function acceptReading(
  transition: Transition,
  reading: PositionReading,
  nowMs: number,
): Fix | null {
  const { trail, state } = transition;
  // Phones deliver some readings twice, which says nothing about the signal.
  if (reading.timeMs === state.fix?.timeMs) return null;
  state.readingReceivedAtMs = nowMs;

  // iOS reports an invalid position with a negative accuracy.
  const isAccurate = reading.accuracyM >= 0 && reading.accuracyM <= MAX_FIX_ACCURACY_M;
  if (!isAccurate || !isCurrent(state, reading, nowMs)) {
    state.gpsStatus = 'weak';
    checkSignal(transition, nowMs);
    return null;
  }

  if (state.isGpsLossAnnounced) sayStockLine(transition, 'gpsRestored');
  state.isGpsLossAnnounced = false;
  state.gpsStatus = 'good';
  state.fixReceivedAtMs = nowMs;
  state.fix = createFix(trail.route.projection, reading, state.fix);
  return state.fix;
}
