import type { TurnDirection } from '../model/guide';
import type { WayDescription } from '../routing/plannedRoute';

/** A line fires this far before its `atRouteM`. */
export const ANNOUNCEMENT_DISTANCE_M = 15;

/** Smaller changes of bearing count as straight on. */
export const MIN_TURN_DEG = 40;
const MIN_FULL_TURN_DEG = 55;
const MIN_SHARP_TURN_DEG = 135;

export type Side = 'left' | 'right';

export type ManoeuvreKind =
  | 'turn'
  | 'tJunction'
  | 'fork'
  /** The way bends where a walker could carry straight on. */
  | 'bend'
  /** Straight on, onto a different way. */
  | 'continue'
  | 'cross'
  | 'turnRound';

export interface Manoeuvre {
  kind: ManoeuvreKind;
  /** The corner. */
  atRouteM: number;
  direction: TurnDirection;
  approachBearing: number;
  approachWay: WayDescription;
  /** The way taken; for `cross`, the road crossed. */
  way: WayDescription;
  /** Turnings on the same side that the walker passes between the announcement and the corner. */
  earlierTurningCount?: number;
}

/** `angle` is in degrees; positive is to the right. */
export function classifyAngle(angle: number): TurnDirection {
  const magnitude = Math.abs(angle);
  if (magnitude < MIN_TURN_DEG) return 'straight';
  if (magnitude < MIN_FULL_TURN_DEG) return angle < 0 ? 'slightLeft' : 'slightRight';
  if (magnitude < MIN_SHARP_TURN_DEG) return angle < 0 ? 'left' : 'right';
  return angle < 0 ? 'sharpLeft' : 'sharpRight';
}

const SIDES: Record<TurnDirection, Side | null> = {
  straight: null,
  slightLeft: 'left',
  left: 'left',
  sharpLeft: 'left',
  slightRight: 'right',
  right: 'right',
  sharpRight: 'right',
  uTurn: null,
};

export function getSide(direction: TurnDirection): Side | null {
  return SIDES[direction];
}
