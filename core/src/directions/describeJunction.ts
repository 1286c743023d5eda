import { findCrossedRoad } from './describeCrossings';
import type { Intersection } from './findIntersections';
import {
  classifyExit,
  createJunctionView,
  findCompetingAngles,
  isOnSameRoad,
  isStraightestWay,
  isTJunction,
} from './junctionView';
import type { JunctionView } from './junctionView';
import { MIN_TURN_DEG } from './manoeuvre';
import type { Manoeuvre } from './manoeuvre';
import { haveSameName, isCarriageway, isRoad, isRoadside } from './ways';

type Decision = Pick<Manoeuvre, 'kind' | 'direction'> & Partial<Pick<Manoeuvre, 'way'>>;

const MIN_PAVEMENT_TURN_DEG = 50;

function decideTurn(view: JunctionView): Decision | null {
  const direction = classifyExit(view);
  if (isTJunction(view)) return { kind: 'tJunction', direction };
  if (isOnSameRoad(view) && findCompetingAngles(view).length === 0) {
    return isStraightestWay(view) ? null : { kind: 'bend', direction };
  }
  if (isRoadside(view.approachWay) && isRoadside(view.exitWay)) {
    if (Math.abs(view.exitAngle) < MIN_PAVEMENT_TURN_DEG && !view.hasBranchAhead) return null;
    if (view.approachWay.name === view.exitWay.name) return { kind: 'bend', direction };
  }
  return { kind: 'turn', direction };
}

function decideFork(view: JunctionView): Decision | null {
  // A road and its own pavement run in parallel without being a choice.
  if (isRoadside(view.exitWay) || (isRoadside(view.approachWay) && isRoad(view.exitWay))) {
    return null;
  }
  const competingAngles = findCompetingAngles(view);
  if (competingAngles.length === 0) return null;
  if (competingAngles.every(angle => angle > view.exitAngle)) {
    return { kind: 'fork', direction: 'slightLeft' };
  }
  if (competingAngles.every(angle => angle < view.exitAngle)) {
    return { kind: 'fork', direction: 'slightRight' };
  }
  return { kind: 'continue', direction: 'straight' };
}

function isNotableWayChange({
  approachWay,
  exitWay,
  branches,
  alternativeAngles,
}: JunctionView): boolean {
  if (isRoadside(exitWay)) return false;
  if (isRoad(exitWay)) {
    if (isRoadside(approachWay) || haveSameName(approachWay, exitWay)) return false;
    if (!isRoad(approachWay)) return alternativeAngles.length > 0;
    return branches.some(branch => isRoad(branch) && haveSameName(branch, approachWay));
  }
  if (exitWay.kind === approachWay.kind) return false;
  return exitWay.kind === 'steps' || isCarriageway(approachWay) || isRoadside(approachWay);
}

function decideStraightOn(view: JunctionView): Decision | null {
  const fork = decideFork(view);
  if (fork) return fork;
  const crossedRoad = findCrossedRoad(view.branches, view.approachBearing);
  if (crossedRoad) return { kind: 'cross', direction: 'straight', way: crossedRoad };
  return isNotableWayChange(view) ? { kind: 'continue', direction: 'straight' } : null;
}

/** The manoeuvre at an intersection, or null if a walker would go the right way unprompted. */
export function describeJunction(intersection: Intersection): Manoeuvre | null {
  const { startM, approachBearing, approachWay, exitWay } = intersection;
  if (approachWay.isRoundabout && exitWay.isRoundabout) return null;
  const view = createJunctionView(intersection);
  const decision =
    Math.abs(view.exitAngle) >= MIN_TURN_DEG ? decideTurn(view) : decideStraightOn(view);
  if (!decision) return null;
  return { atRouteM: startM, approachBearing, approachWay, way: exitWay, ...decision };
}
