import type { WayDescription, WayKind } from '../routing/plannedRoute';
import type { Manoeuvre } from './manoeuvre';
import { haveSameName, isRoad } from './ways';

/** `named` uses street names, `described` only kinds of way, and `brief` at most four words. */
export type Detail = 'named' | 'described' | 'brief';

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

export function isNamed(
  way: WayDescription,
  detail: Detail,
): way is WayDescription & { name: string } {
  return detail === 'named' && way.name !== null && way.kind !== 'steps' && way.kind !== 'crossing';
}

export function formatWayName(way: WayDescription, detail: Detail): string {
  if (way.isRoundabout) return 'the roundabout';
  // Mappers append notes in brackets, and a second language after a slash or a semicolon.
  if (isNamed(way, detail)) return way.name.replace(/(?: \(| \/ |;).*/, '');
  return way.isBridge && way.kind !== 'steps' ? 'the bridge' : WAY_NOUNS[way.kind];
}

/** Undefined where the way taken looks no different from the way arrived on. */
export function verbalizeTarget(
  { way, approachWay }: Manoeuvre,
  detail: Detail,
): string | undefined {
  if (detail === 'brief') return undefined;
  const noun = formatWayName(way, detail);
  if (way.isRoundabout) return `at ${noun}`;
  if (way.kind === 'steps') return `and take ${noun}`;
  if (isNamed(way, detail)) {
    return haveSameName(way, approachWay) ? `to stay on ${noun}` : `into ${noun}`;
  }
  if (way.isBridge || way.kind === 'crossing') return `over ${noun}`;
  if (way.kind === approachWay.kind || (way.kind === 'street' && isRoad(approachWay))) {
    return undefined;
  }
  return way.kind === 'square' ? `into ${noun}` : `along ${noun}`;
}
