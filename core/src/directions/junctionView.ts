import { measureTurnAngle } from '../geo/plane';
import type { TurnDirection } from '../model/guide';
import type { JunctionBranch } from '../routing/plannedRoute';
import type { Intersection } from './findIntersections';
import { classifyAngle, MIN_TURN_DEG } from './manoeuvre';
import { isAlternativeTo, isRoad, isRoadside } from './ways';

/** An intersection as the arriving walker sees it. Angles are relative to the approach. */
export interface JunctionView extends Intersection {
  exitAngle: number;
  branches: JunctionBranch[];
  /** The angles of all branches except driveways. */
  branchAngles: number[];
  /** The angles of the branches that could be mistaken for the exit. */
  alternativeAngles: number[];
  hasBranchAhead: boolean;
}

/** An exit is obvious when every alternative deviates at least this much more from straight on. */
const OBVIOUS_MARGIN_DEG = 30;
const SAME_ROAD_OBVIOUS_MARGIN_DEG = 15;
const MIN_T_JUNCTION_DEG = 55;
/** With two turnings on one side, these wider bands for "bear" and "sharp" tell them apart. */
const MAX_RELATIVE_SLIGHT_DEG = 75;
const MIN_RELATIVE_SHARP_DEG = 105;

export function createJunctionView(intersection: Intersection): JunctionView {
  const { nodes, approachBearing, exitBearing, exitWay } = intersection;
  const getAngle = ({ bearing }: JunctionBranch): number =>
    measureTurnAngle(approachBearing, bearing);
  const branches = nodes.flatMap(node => node.otherBranches);
  const branchAngles = branches.filter(branch => branch.kind !== 'driveway').map(getAngle);
  return {
    ...intersection,
    exitAngle: measureTurnAngle(approachBearing, exitBearing),
    branches,
    branchAngles,
    alternativeAngles: branches.filter(branch => isAlternativeTo(branch, exitWay)).map(getAngle),
    hasBranchAhead: branchAngles.some(angle => Math.abs(angle) < MIN_TURN_DEG),
  };
}

export function isOnSameRoad({ approachWay, exitWay }: JunctionView): boolean {
  return isRoad(approachWay) && isRoad(exitWay) && approachWay.name === exitWay.name;
}

export function isStraightestWay({ exitAngle, branchAngles }: JunctionView): boolean {
  return branchAngles.every(
    angle => Math.abs(angle) >= Math.abs(exitAngle) + SAME_ROAD_OBVIOUS_MARGIN_DEG,
  );
}

/** The alternatives that keep the exit from being obvious. */
export function findCompetingAngles(view: JunctionView): number[] {
  const isOnlyContinuation =
    isOnSameRoad(view) &&
    !view.branches.some(branch => isRoad(branch) && branch.name === view.exitWay.name);
  const marginDeg = isOnlyContinuation ? SAME_ROAD_OBVIOUS_MARGIN_DEG : OBVIOUS_MARGIN_DEG;
  return view.alternativeAngles.filter(
    angle => Math.abs(angle) < Math.abs(view.exitAngle) + marginDeg,
  );
}

export function isTJunction(view: JunctionView): boolean {
  const { exitAngle, alternativeAngles, hasBranchAhead, approachWay } = view;
  if (hasBranchAhead || isRoadside(approachWay) || approachWay.isRoundabout) return false;
  return (
    [exitAngle, ...alternativeAngles].every(angle => Math.abs(angle) >= MIN_T_JUNCTION_DEG) &&
    alternativeAngles.some(angle => Math.sign(angle) !== Math.sign(exitAngle))
  );
}

export function classifyExit({ exitAngle, alternativeAngles }: JunctionView): TurnDirection {
  const exitDeg = Math.abs(exitAngle);
  const sameSideDegs = alternativeAngles
    .map(angle => angle * Math.sign(exitAngle))
    .filter(degrees => degrees >= MIN_TURN_DEG);
  if (exitDeg >= MIN_RELATIVE_SHARP_DEG && sameSideDegs.some(degrees => degrees < exitDeg)) {
    return exitAngle < 0 ? 'sharpLeft' : 'sharpRight';
  }
  if (exitDeg <= MAX_RELATIVE_SLIGHT_DEG && sameSideDegs.some(degrees => degrees > exitDeg)) {
    return exitAngle < 0 ? 'slightLeft' : 'slightRight';
  }
  return classifyAngle(exitAngle);
}
