export type VibrationKind = 'arrival' | 'warning';

export interface Vibrator {
  vibrate(kind: VibrationKind): void;
}
