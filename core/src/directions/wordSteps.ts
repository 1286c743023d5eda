import type { WayDescription, WayKind } from '../routing/plannedRoute';
import type { Departure, InstructionCue, Step } from './cue';
import { getSide } from './manoeuvre';
import type { Manoeuvre } from './manoeuvre';
import { isRoadside } from './ways';

/** `named` uses street names, `described` only kinds of way, and `brief` at most four words. */
type Detail = 'named' | 'described' | 'brief';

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

const WAY_NOUNS: Record<WayKind, string> = {
  mainRoad: 'the main road',
  street: 'the road',
  service: 'the lane',
  driveway: 'the driveway',
  footpath: 'the footpath',
  pavement: 'the pavement',
  crossing: 'the crossing',
  steps: 'the steps',
  square: 'the square',
};

/** For two joined steps, from the most to the least informative. */
const DETAIL_PAIRS: [Detail, Detail][] = [
  ['named', 'named'],
  ['described', 'named'],
  ['brief', 'named'],
  ['described', 'described'],
  ['brief', 'described'],
  ['brief', 'brief'],
];

export function getCompassPoint(bearing: number): string {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length];
}

function nameWay(way: WayDescription, detail: Detail): string {
  if (way.isRoundabout) return 'the roundabout';
  if (way.kind === 'steps' || isRoadside(way)) return WAY_NOUNS[way.kind];
  if (detail === 'named' && way.name) return way.name;
  return way.isBridge ? 'the bridge' : WAY_NOUNS[way.kind];
}

function wordTarget({ way, isSameName }: Manoeuvre, detail: Detail): string {
  if (detail === 'brief') return '';
  const noun = nameWay(way, detail);
  if (way.isRoundabout) return ` at ${noun}`;
  if (way.kind === 'steps') return ` and take ${noun}`;
  if (way.kind === 'pavement') return ` along ${noun}`;
  if (noun === way.name) return isSameName ? ` to stay on ${noun}` : ` into ${noun}`;
  return way.isBridge ? ` over ${noun}` : ` onto ${noun}`;
}

function wordTurn({ direction, earlierTurningCount = 0 }: Manoeuvre): string {
  const side = getSide(direction);
  const ordinal = ORDINALS[earlierTurningCount];
  if (earlierTurningCount > 0 && ordinal) return `take the ${ordinal} ${side}`;
  if (direction === 'slightLeft' || direction === 'slightRight') return `bear ${side}`;
  if (direction === 'sharpLeft' || direction === 'sharpRight') return `turn sharp ${side}`;
  return `turn ${side}`;
}

function wordCrossing({ direction, way }: Manoeuvre, detail: Detail): string {
  const side = getSide(direction);
  if (detail === 'brief') return side ? `cross to your ${side}` : 'cross the road';
  const road = nameWay({ ...way, isBridge: false, isRoundabout: false }, detail);
  return side ? `turn ${side} to cross ${road}` : `go straight across ${road}`;
}

function wordDeparture({ sideFacingDisplay, bearing, way }: Departure, detail: Detail): string {
  const target = detail === 'brief' ? '' : `, along ${nameWay(way, detail)}`;
  if (sideFacingDisplay === null) return `head ${getCompassPoint(bearing)} on your map${target}`;
  if (sideFacingDisplay === 'behind') return `set off with the lights behind you${target}`;
  return `go ${sideFacingDisplay} as you face the lights${target}`;
}

function wordStep(step: Step, detail: Detail): string {
  const isBrief = detail === 'brief';
  switch (step.kind) {
    case 'depart':
      return wordDeparture(step, detail);
    case 'turnRound':
      return 'turn round';
    case 'cross':
      return wordCrossing(step, detail);
    case 'continue':
      return `go straight on${wordTarget(step, detail).replace(' onto ', ' along ')}`;
    case 'bend':
      return isBrief ? wordTurn(step) : `${wordTurn(step)}, following ${nameWay(step.way, detail)}`;
    case 'fork':
      return `keep ${getSide(step.direction)}${isBrief || step.way.isRoundabout ? '' : ' at the fork'}${wordTarget(step, detail)}`;
    case 'tJunction':
      return `${wordTurn(step)}${isBrief || step.way.isRoundabout ? '' : ' at the end'}${wordTarget(step, detail)}`;
    case 'turn':
      return `${wordTurn(step)}${wordTarget(step, detail)}`;
  }
}

function wordFirstStep(
  { steps: [step], stopId, isFollowOn }: InstructionCue,
  detail: Detail,
): string {
  const clause = wordStep(step, detail);
  if (step.kind === 'depart') return clause;
  if (stopId === null) return isFollowOn ? `then ${clause}` : clause;
  return step.kind === 'turnRound'
    ? `when you've seen the lights, ${clause}`
    : `${clause} after this stop`;
}

/** Wordings of an instruction with no character in them, from the most to the least informative. */
export function wordInstruction(cue: InstructionCue): string[] {
  const secondStep = cue.steps[1];
  return DETAIL_PAIRS.map(([firstDetail, secondDetail]) => {
    const firstClause = wordFirstStep(cue, firstDetail);
    return secondStep ? `${firstClause}, then ${wordStep(secondStep, secondDetail)}` : firstClause;
  });
}

export function wordComfort(way: WayDescription): string[] {
  return (['named', 'described'] as const).map(detail => `keep following ${nameWay(way, detail)}`);
}
