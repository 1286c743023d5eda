import { getPositionAt, measureBearingBetween } from '../geo/measuredLine';
import { measureTurnAngle } from '../geo/plane';
import { measureDistanceM, toLngLat } from '../geo/projection';
import { getToleranceM } from './fix';
import type { Fix, Tolerance } from './fix';
import { findPasses, indexLine } from './tracking/routeIndex';
import type { IndexedLine } from './tracking/routeIndex';
import type { DetourPath, WalkTrail } from './walkTrail';

const OFF_DETOUR: Tolerance = { baseM: 15, sigmaCount: 2.5 };
/** The route is offered as rejoining points this far apart, up to this far ahead. */
const REJOIN_SPACING_M = 20;
const REJOIN_RANGE_M = 400;
/** A detour continues this far along the route, so that it includes the turn on to the route. */
const REJOIN_OVERLAP_M = 30;
const LOOK_AHEAD_M = 20;
const SAME_WAY_DISTANCE_M = 8;
const FIRST_STRETCH_M = 10;
const TURN_ROUND_ANGLE_DEG = 125;

/** A shortest path never doubles back, so its nearest point is enough to follow it. */
export interface Detour extends DetourPath {
  line: IndexedLine;
  progressM: number;
  /** The distance along the route at which the detour ends. */
  endRouteM: number;
  /** Turns up to this distance have been spoken. */
  spokenToM: number;
  /** How far the family has yet to walk to reach the detour's first street. */
  approachM: number;
}

function createDetour(path: DetourPath, fix: Fix, endRouteM: number): Detour {
  return {
    ...path,
    endRouteM,
    line: indexLine(path.coordinates),
    progressM: 0,
    spokenToM: -Infinity,
    approachM: measureDistanceM(toLngLat(fix), path.coordinates[0]),
  };
}

export function planDetourTo(trail: WalkTrail, fix: Fix, atRouteM: number): Detour | null {
  const path = trail.planDetour?.(toLngLat(fix), [getPositionAt(trail.route, atRouteM)]);
  return path ? createDetour(path, fix, atRouteM) : null;
}

/** The shortest way back to the part of the route from `startM` to `endM`. */
export function planDetourToLeg(
  trail: WalkTrail,
  fix: Fix,
  startM: number,
  endM: number,
): Detour | null {
  const count = Math.floor(Math.min(endM - startM, REJOIN_RANGE_M) / REJOIN_SPACING_M) + 1;
  const targets = Array.from({ length: count }, (_, index) =>
    getPositionAt(trail.route, startM + index * REJOIN_SPACING_M),
  );
  const pathEnd = trail.planDetour?.(toLngLat(fix), targets)?.coordinates.at(-1);
  if (!pathEnd) return null;
  const distancesM = targets.map(target => measureDistanceM(target, pathEnd));
  const rejoinM = startM + distancesM.indexOf(Math.min(...distancesM)) * REJOIN_SPACING_M;
  return planDetourTo(trail, fix, Math.min(endM, rejoinM + REJOIN_OVERLAP_M));
}

/** `detour` at the family's new position, or null if they have left it. */
export function advanceDetour(detour: Detour, fix: Fix): Detour | null {
  const point = detour.line.projection.project(toLngLat(fix));
  const radiusM = getToleranceM(OFF_DETOUR, fix) + detour.approachM;
  const pass = findPasses(detour.line, point, radiusM).at(0);
  if (!pass) return null;
  return {
    ...detour,
    progressM: pass.atRouteM,
    approachM: Math.min(detour.approachM, pass.offsetM),
  };
}

export function getRemainingM(detour: Detour): number {
  return detour.line.lengthM - detour.progressM;
}

/** Whether the detour and the route lead the same way from here. */
export function isAlongRoute(trail: WalkTrail, detour: Detour, routeProgressM: number): boolean {
  const aheadM = Math.min(LOOK_AHEAD_M, getRemainingM(detour));
  const detourAhead = getPositionAt(detour.line, detour.progressM + aheadM);
  const routeAhead = getPositionAt(trail.route, routeProgressM + aheadM);
  return measureDistanceM(detourAhead, routeAhead) < SAME_WAY_DISTANCE_M;
}

/** Whether a family heading `headingDeg` must turn round to begin the detour. */
export function startsBehind({ line }: Detour, headingDeg: number | null): boolean {
  if (headingDeg === null || line.lengthM < FIRST_STRETCH_M) return false;
  const bearingDeg = measureBearingBetween(line, 0, FIRST_STRETCH_M);
  return Math.abs(measureTurnAngle(headingDeg, bearingDeg)) > TURN_ROUND_ANGLE_DEG;
}
