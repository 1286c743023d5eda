import { getPointAt, measureLine, sliceLine } from '../geo/measuredLine';
import type { MeasuredLine } from '../geo/measuredLine';
import { measureBearing, measurePointDistance, measureTurnAngle } from '../geo/plane';
import type { Point, Projection } from '../geo/projection';
import type { PathJunction, PathSection, StreetPath } from '../routing/plannedRoute';

interface Spur {
  startM: number;
  endM: number;
}

/**
 * A path as people walk it: without the short out-and-back spurs that the router adds to touch a
 * stop just inside a side street, or just behind the previous stop. Distances are along `line`.
 */
export interface Course {
  line: MeasuredLine;
  sections: PathSection[];
  junctions: PathJunction[];
  /** In order of removal, each measured along the course that it was removed from. */
  removedSpurs: Spur[];
}

const MAX_SPUR_DEPTH_M = 8;
const MIN_REVERSAL_DEG = 177;
const TOLERANCE_M = 0.2;

export function measureBearingBetween(line: MeasuredLine, startM: number, endM: number): number {
  return measureBearing(getPointAt(line, startM), getPointAt(line, endM));
}

export function getWayBefore({ sections }: Course, distanceM: number): PathSection {
  return (
    sections.find(section => section.endM >= distanceM - TOLERANCE_M) ??
    sections[sections.length - 1]
  );
}

export function getWayAfter(course: Course, distanceM: number): PathSection {
  return getWayBefore(course, distanceM + 2 * TOLERANCE_M);
}

/** The distances at which the line doubles back on itself. */
export function findReversals({ points, distancesM }: MeasuredLine): number[] {
  return distancesM.filter((_, index) => {
    if (index === 0 || index === points.length - 1) return false;
    const angle = measureTurnAngle(
      measureBearing(points[index - 1], points[index]),
      measureBearing(points[index], points[index + 1]),
    );
    return Math.abs(angle) >= MIN_REVERSAL_DEG;
  });
}

/** Drops coincident points, between which a bearing is undefined. */
function measureDistinctPoints(points: Point[], projection: Projection): MeasuredLine {
  const distinctPoints = [points[0]];
  for (const point of points) {
    const previousPoint = distinctPoints[distinctPoints.length - 1];
    if (measurePointDistance(previousPoint, point) > TOLERANCE_M / 20) distinctPoints.push(point);
  }
  if (distinctPoints.length === 1) distinctPoints.push(points[0]);
  return measureLine(distinctPoints.map(projection.unproject));
}

/** How far the line retraces itself on both sides of a reversal. */
function measureSpurDepth(line: MeasuredLine, reversalM: number): number {
  const maxDepthM = Math.min(reversalM, line.lengthM - reversalM);
  const vertexOffsetsM = line.distancesM
    .map(distanceM => Math.abs(distanceM - reversalM))
    .filter(offsetM => offsetM <= maxDepthM)
    .sort((first, second) => first - second);
  let depthM = 0;
  for (const offsetM of vertexOffsetsM) {
    const gapM = measurePointDistance(
      getPointAt(line, reversalM - offsetM),
      getPointAt(line, reversalM + offsetM),
    );
    if (gapM > TOLERANCE_M) break;
    depthM = offsetM;
  }
  return depthM;
}

function collapseSpur(distanceM: number, { startM, endM }: Spur): number {
  return distanceM <= startM ? distanceM : Math.max(startM, distanceM - (endM - startM));
}

/** Replaces the two visits to the spur's junction with one, where the spur is a side branch. */
function mergeSpurJunctions(course: Course, { startM, endM }: Spur): PathJunction[] {
  const [entry, exit] = [startM, endM].map(distanceM =>
    course.junctions.find(junction => Math.abs(junction.atRouteM - distanceM) <= TOLERANCE_M),
  );
  if (!entry || !exit) return [];
  const unusedBranches = entry.otherBranches.filter(({ bearing }) =>
    exit.otherBranches.some(branch => Math.abs(measureTurnAngle(branch.bearing, bearing)) < 1),
  );
  const spurBranch = {
    ...getWayAfter(course, startM),
    bearing: measureBearingBetween(course.line, startM, (startM + endM) / 2),
  };
  return [{ atRouteM: startM, otherBranches: [...unusedBranches, spurBranch] }];
}

function removeSpur(course: Course, spur: Spur): Course {
  const { line, sections, junctions } = course;
  const points = [
    ...sliceLine(line, 0, spur.startM),
    ...sliceLine(line, spur.endM, line.lengthM).slice(1),
  ];
  return {
    line: measureDistinctPoints(points, line.projection),
    sections: sections.map(section => ({
      ...section,
      startM: collapseSpur(section.startM, spur),
      endM: collapseSpur(section.endM, spur),
    })),
    junctions: [
      ...junctions.filter(junction => junction.atRouteM < spur.startM - TOLERANCE_M),
      ...mergeSpurJunctions(course, spur),
      ...junctions.filter(junction => junction.atRouteM > spur.endM + TOLERANCE_M),
    ].map(junction => ({ ...junction, atRouteM: collapseSpur(junction.atRouteM, spur) })),
    removedSpurs: [...course.removedSpurs, spur],
  };
}

function findShortSpur(line: MeasuredLine): Spur | null {
  for (const reversalM of findReversals(line)) {
    const depthM = measureSpurDepth(line, reversalM);
    if (depthM > 0 && depthM <= MAX_SPUR_DEPTH_M) {
      return { startM: reversalM - depthM, endM: reversalM + depthM };
    }
  }
  return null;
}

export function createCourse({ coordinates, sections, junctions }: StreetPath): Course {
  const { points, projection } = measureLine(coordinates);
  const line = measureDistinctPoints(points, projection);
  let course: Course = { line, sections, junctions, removedSpurs: [] };
  for (let spur = findShortSpur(line); spur; spur = findShortSpur(course.line)) {
    course = removeSpur(course, spur);
  }
  return course;
}

export function toCourseDistance({ removedSpurs }: Course, atRouteM: number): number {
  return removedSpurs.reduce(collapseSpur, atRouteM);
}

/** The mouth of a removed spur maps to the spur's end, so that a turn there follows its stop. */
export function toRouteDistance({ removedSpurs }: Course, courseDistanceM: number): number {
  return removedSpurs.reduceRight(
    (distanceM, { startM, endM }) =>
      distanceM < startM - TOLERANCE_M ? distanceM : distanceM + (endM - startM),
    courseDistanceM,
  );
}
