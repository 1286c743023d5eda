import type { PositionReading } from '@glimmerlane/core/model/position';

export type LocationFailure = 'denied' | 'unavailable';

export interface LocationSource {
  /** Resolves to true only when precise location is granted. Never call it during a watch. */
  requestPermission(): Promise<boolean>;
  /** Starts the app's only watch, replacing any earlier one. */
  startWatch(
    onReading: (reading: PositionReading) => void,
    onFailure: (failure: LocationFailure) => void,
  ): void;
  stopWatch(): void;
}
