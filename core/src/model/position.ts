import type { LatLng } from './geometry';

/** What the location sensor reports. The walk engine decides whether it counts as a fix. */
export interface PositionReading extends LatLng {
  accuracyM: number;
  /** Epoch milliseconds. */
  timeMs: number;
}

/** The family's dot on the map. */
export interface WalkerPosition extends LatLng {
  accuracyM: number;
  /** Degrees clockwise from north; null until the family has moved. */
  headingDeg: number | null;
}
