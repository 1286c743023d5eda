import type { Departure, Step } from './cue';
import { getSide } from './manoeuvre';
import type { Manoeuvre, ManoeuvreKind } from './manoeuvre';
import { formatWayName, isNamed, verbalizeTarget } from './verbalizeWay';
import type { Detail } from './verbalizeWay';
import { isRoad } from './ways';

export interface Clause {
  /** For example "turn left at the end". */
  action: string;
  /** For example "into Holly Lane". */
  target?: string;
}

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];
const ORDINALS = ['first', 'second', 'third'];
const LANDMARKS: Partial<Record<ManoeuvreKind, string>> = {
  fork: 'at the fork',
  tJunction: 'at the end',
};

export function getCompassPoint(bearing: number): string {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length];
}

function verbalizeTurn({ direction, earlierTurningCount = 0 }: Manoeuvre): string {
  const side = getSide(direction);
  const ordinal = ORDINALS[earlierTurningCount];
  if (earlierTurningCount > 0 && ordinal) return `take the ${ordinal} ${side}`;
  if (direction === 'slightLeft' || direction === 'slightRight') return `bear ${side}`;
  if (direction === 'sharpLeft' || direction === 'sharpRight') return `turn sharp ${side}`;
  return `turn ${side}`;
}

function verbalizeCrossing({ direction, way, approachWay }: Manoeuvre, detail: Detail): Clause {
  const side = getSide(direction);
  if (detail === 'brief') return { action: side ? `cross to your ${side}` : 'go straight across' };
  const road = formatWayName({ ...way, isBridge: false, isRoundabout: false }, detail);
  if (side) return { action: `turn ${side} to cross ${road}` };
  // To someone walking along a road, "the road" would mean that one.
  if (isRoad(approachWay) && !isNamed(way, detail)) {
    return { action: 'go straight on at the crossroads' };
  }
  return { action: 'go straight on', target: `across ${road}` };
}

function verbalizeDeparture({ sideFacingDisplay, bearing }: Departure): string {
  if (sideFacingDisplay === null) return `head ${getCompassPoint(bearing)} on your map`;
  if (sideFacingDisplay === 'behind') return 'set off with the lights behind you';
  return `go ${sideFacingDisplay} as you face the lights`;
}

function verbalizeJunctionAction(step: Manoeuvre, detail: Detail): string {
  if (step.kind === 'continue') return 'go straight on';
  const action = step.kind === 'fork' ? `keep ${getSide(step.direction)}` : verbalizeTurn(step);
  const landmark = LANDMARKS[step.kind];
  return landmark && detail !== 'brief' && !step.way.isRoundabout
    ? `${action} ${landmark}`
    : action;
}

export function verbalizeStep(step: Step, detail: Detail): Clause {
  const verbalizeWay = (preposition: string): string | undefined =>
    detail === 'brief' ? undefined : `${preposition} ${formatWayName(step.way, detail)}`;
  switch (step.kind) {
    case 'depart':
      return { action: verbalizeDeparture(step), target: verbalizeWay('along') };
    case 'turnRound':
      return { action: 'turn round' };
    case 'cross':
      return verbalizeCrossing(step, detail);
    case 'bend':
      return { action: verbalizeTurn(step), target: verbalizeWay('following') };
    default:
      return {
        action: verbalizeJunctionAction(step, detail),
        target: verbalizeTarget(step, detail),
      };
  }
}
