import { measureTurnAngle } from '../geo/plane';
import type { JunctionBranch } from '../routing/plannedRoute';
import { findCrossedRoad } from './describeCrossings';
import type { Intersection } from './findIntersections';
import { classifyAngle, MIN_TURN_DEG } from './manoeuvre';
import type { Manoeuvre } from './manoeuvre';
import { haveSameName, isAlternativeTo, isCarriageway, isRoad, isRoadside } from './ways';

/** An intersection as the arriving walker sees it. Angles are relative to the approach. */
interface JunctionView extends Intersection {
  exitAngle: number;
  branches: JunctionBranch[];
  /** The angles of the branches that could be mistaken for the exit. */
  alternativeAngles: number[];
  /** True if any way but a driveway leads straight on. */
  hasBranchAhead: boolean;
}

type Decision = Pick<Manoeuvre, 'kind' | 'direction'> & Partial<Pick<Manoeuvre, 'way'>>;

/** An exit is obvious when every alternative deviates at least this much more from straight on. */
const OBVIOUS_MARGIN_DEG = 30;
const SAME_ROAD_OBVIOUS_MARGIN_DEG = 15;
const MIN_PAVEMENT_TURN_DEG = 50;
const MIN_T_JUNCTION_DEG = 55;

function viewJunction(intersection: Intersection): JunctionView {
  const getAngle = (bearing: number): number =>
    measureTurnAngle(intersection.approachBearing, bearing);
  const branches = intersection.nodes.flatMap(node => node.otherBranches);
  return {
    ...intersection,
    branches,
    exitAngle: getAngle(intersection.exitBearing),
    alternativeAngles: branches
      .filter(branch => isAlternativeTo(branch, intersection.exitWay))
      .map(branch => getAngle(branch.bearing)),
    hasBranchAhead: branches.some(
      ({ kind, bearing }) => kind !== 'driveway' && Math.abs(getAngle(bearing)) < MIN_TURN_DEG,
    ),
  };
}

function isOnSameRoad({ approachWay, exitWay }: JunctionView): boolean {
  return isRoad(approachWay) && isRoad(exitWay) && approachWay.name === exitWay.name;
}

function findCompetingAngles(view: JunctionView): number[] {
  const marginDeg = isOnSameRoad(view) ? SAME_ROAD_OBVIOUS_MARGIN_DEG : OBVIOUS_MARGIN_DEG;
  return view.alternativeAngles.filter(
    angle => Math.abs(angle) < Math.abs(view.exitAngle) + marginDeg,
  );
}

function isTJunction({
  exitAngle,
  alternativeAngles,
  hasBranchAhead,
  approachWay,
}: JunctionView): boolean {
  return (
    !hasBranchAhead &&
    !isRoadside(approachWay) &&
    !approachWay.isRoundabout &&
    [exitAngle, ...alternativeAngles].every(angle => Math.abs(angle) >= MIN_T_JUNCTION_DEG) &&
    alternativeAngles.some(angle => Math.sign(angle) !== Math.sign(exitAngle))
  );
}

function decideTurn(view: JunctionView): Decision | null {
  const direction = classifyAngle(view.exitAngle);
  if (isTJunction(view)) return { kind: 'tJunction', direction };
  if (isOnSameRoad(view) && findCompetingAngles(view).length === 0) {
    return view.hasBranchAhead ? { kind: 'bend', direction } : null;
  }
  if (isRoadside(view.approachWay) && isRoadside(view.exitWay)) {
    if (Math.abs(view.exitAngle) < MIN_PAVEMENT_TURN_DEG && !view.hasBranchAhead) return null;
    if (view.approachWay.name === view.exitWay.name) return { kind: 'bend', direction };
  }
  return { kind: 'turn', direction };
}

function decideFork(view: JunctionView): Decision | null {
  // A road and its own pavement run in parallel without being a choice.
  if (isRoadside(view.exitWay) || (isRoadside(view.approachWay) && isRoad(view.exitWay)))
    return null;
  const competingAngles = findCompetingAngles(view);
  if (competingAngles.length === 0) return null;
  if (competingAngles.every(angle => angle > view.exitAngle))
    return { kind: 'fork', direction: 'slightLeft' };
  if (competingAngles.every(angle => angle < view.exitAngle))
    return { kind: 'fork', direction: 'slightRight' };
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
  const view = viewJunction(intersection);
  const decision =
    Math.abs(view.exitAngle) >= MIN_TURN_DEG ? decideTurn(view) : decideStraightOn(view);
  if (!decision) return null;
  return { atRouteM: startM, approachBearing, approachWay, way: exitWay, ...decision };
}
