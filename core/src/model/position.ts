import type { LatLng } from './geometry';

/** What the location sensor reports. The walk engine decides whether it counts as a fix. */
export interface PositionReading extends LatLng {
  accuracyM: number;
  /** Epoch milliseconds. */
  timeMs: number;
}
