import type { WayDescription, WayKind } from '../routing/plannedRoute';
import type { Departure, InstructionCue, Step } from './cue';
import { getSide } from './manoeuvre';
import type { Manoeuvre } from './manoeuvre';
import { haveSameName, isRoad } from './ways';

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
  const isNameUseful = detail === 'named' && way.kind !== 'steps' && way.kind !== 'crossing';
  if (isNameUseful && way.name) return way.name;
  return way.isBridge && way.kind !== 'steps' ? 'the bridge' : WAY_NOUNS[way.kind];
}

/** Empty where the way taken looks no different from the way arrived on. */
function wordTarget({ way, approachWay }: Manoeuvre, detail: Detail): string {
  if (detail === 'brief') return '';
  const noun = nameWay(way, detail);
  if (way.isRoundabout) return `at ${noun}`;
  if (way.kind === 'steps') return `and take ${noun}`;
  if (noun === way.name)
    return haveSameName(way, approachWay) ? `to stay on ${noun}` : `into ${noun}`;
  if (way.isBridge) return `over ${noun}`;
  const isSameKind =
    way.kind === approachWay.kind || (way.kind === 'street' && isRoad(approachWay));
  return isSameKind ? '' : `along ${noun}`;
}

/** `landmark` is a phrase such as "at the fork". */
function appendTarget(action: string, step: Manoeuvre, detail: Detail, landmark = ''): string {
  const isLandmarkUseful = detail !== 'brief' && !step.way.isRoundabout;
  const phrases = [isLandmarkUseful ? landmark : '', wordTarget(step, detail)];
  return `${action} ${phrases.filter(Boolean).join(', ')}`.trimEnd();
}

function wordTurn({ direction, earlierTurningCount = 0 }: Manoeuvre): string {
  const side = getSide(direction);
  const ordinal = ORDINALS[earlierTurningCount];
  if (earlierTurningCount > 0 && ordinal) return `take the ${ordinal} ${side}`;
  if (direction === 'slightLeft' || direction === 'slightRight') return `bear ${side}`;
  if (direction === 'sharpLeft' || direction === 'sharpRight') return `turn sharp ${side}`;
  return `turn ${side}`;
}

function wordCrossing({ direction, way, approachWay }: Manoeuvre, detail: Detail): string {
  const side = getSide(direction);
  if (detail === 'brief') return side ? `cross to your ${side}` : 'go straight across';
  const road = nameWay({ ...way, isBridge: false, isRoundabout: false }, detail);
  if (side) return `turn ${side} to cross ${road}`;
  // To someone walking along a road, "the road" would mean that one.
  if (isRoad(approachWay) && road !== way.name) return 'go straight on at the crossroads';
  return `go straight on, across ${road}`;
}

function wordDeparture({ sideFacingDisplay, bearing, way }: Departure, detail: Detail): string {
  const target = detail === 'brief' ? '' : `, along ${nameWay(way, detail)}`;
  if (sideFacingDisplay === null) return `head ${getCompassPoint(bearing)} on your map${target}`;
  if (sideFacingDisplay === 'behind') return `set off with the lights behind you${target}`;
  return `go ${sideFacingDisplay} as you face the lights${target}`;
}

function wordStep(step: Step, detail: Detail): string {
  switch (step.kind) {
    case 'depart':
      return wordDeparture(step, detail);
    case 'turnRound':
      return 'turn round';
    case 'cross':
      return wordCrossing(step, detail);
    case 'continue':
      return appendTarget('go straight on', step, detail);
    case 'bend':
      return detail === 'brief'
        ? wordTurn(step)
        : `${wordTurn(step)}, following ${nameWay(step.way, detail)}`;
    case 'fork':
      return appendTarget(`keep ${getSide(step.direction)}`, step, detail, 'at the fork');
    case 'tJunction':
      return appendTarget(wordTurn(step), step, detail, 'at the end');
    case 'turn':
      return appendTarget(wordTurn(step), step, detail);
  }
}

function wordSecondStep(step: Manoeuvre, detail: Detail): string {
  if (step.kind !== 'continue') return wordStep(step, detail);
  if (step.way.kind === 'steps') return 'take the steps ahead';
  return detail === 'brief' ? wordStep(step, detail) : `follow ${nameWay(step.way, detail)} ahead`;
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
    return secondStep
      ? `${firstClause}, then ${wordSecondStep(secondStep, secondDetail)}`
      : firstClause;
  });
}

export function wordComfort(way: WayDescription): string[] {
  return (['named', 'described'] as const).map(detail => `keep following ${nameWay(way, detail)}`);
}
