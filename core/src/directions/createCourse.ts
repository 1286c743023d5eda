import { getPointAt, measureBearingBetween, measureLine, sliceLine } from '../geo/measuredLine';
import type { MeasuredLine } from '../geo/measuredLine';
import { measurePointDistance, measureTurnAngle } from '../geo/plane';
import type { Point, Projection } from '../geo/projection';
import type { PathJunction, StreetPath } from '../routing/plannedRoute';
import { collapseSpur, findReversals, getWayAfter, TOLERANCE_M, toRouteDistance } from './course';
import type { Course, Spur } from './course';

/** A stop's radius reaches 10 m past the route, so it ticks from the mouth of such a spur. */
const MAX_SPUR_DEPTH_M = 8;
const MIN_SEGMENT_M = 0.01;

/** Drops coincident points, between which a bearing is undefined. */
function measureDistinctPoints(points: Point[], projection: Projection): MeasuredLine {
  const distinctPoints = [points[0]];
  for (const point of points) {
    const previousPoint = distinctPoints[distinctPoints.length - 1];
    if (measurePointDistance(previousPoint, point) > MIN_SEGMENT_M) distinctPoints.push(point);
  }
  if (distinctPoints.length === 1) distinctPoints.push(points[0]);
  return measureLine(distinctPoints.map(projection.unproject));
}

/** How far the line retraces itself on both sides of a reversal, up to just over the maximum. */
function measureSpurDepth(line: MeasuredLine, reversalM: number): number {
  const maxDepthM = Math.min(reversalM, line.lengthM - reversalM, MAX_SPUR_DEPTH_M + 1);
  const vertexOffsetsM = line.distancesM
    .map(distanceM => Math.abs(distanceM - reversalM))
    .filter(offsetM => offsetM <= maxDepthM)
    .sort((first, second) => first - second);
  let depthM = 0;
  for (const offsetM of [...vertexOffsetsM, maxDepthM]) {
    const gapM = measurePointDistance(
      getPointAt(line, reversalM - offsetM),
      getPointAt(line, reversalM + offsetM),
    );
    if (gapM > TOLERANCE_M) break;
    depthM = offsetM;
  }
  return depthM;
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

/** A whole spur, or the tip of a longer one beyond a junction. */
function findShortSpur(course: Course): Spur | undefined {
  const spurs = findReversals(course.line).flatMap(reversalM => {
    const wholeDepthM = measureSpurDepth(course.line, reversalM);
    const tipDepthsM = course.junctions
      .map(junction => reversalM - junction.atRouteM)
      .filter(depthM => depthM > TOLERANCE_M && depthM < wholeDepthM);
    return [wholeDepthM, ...tipDepthsM]
      .filter(depthM => depthM > 0 && depthM <= MAX_SPUR_DEPTH_M)
      .map(depthM => ({ startM: reversalM - depthM, endM: reversalM + depthM }));
  });
  // Measured along the route, so that successive removals cannot add up to a deeper one.
  return spurs.find(
    ({ startM, endM }) =>
      toRouteDistance(course, endM) - toRouteDistance(course, startM) <= 2 * MAX_SPUR_DEPTH_M,
  );
}

export function createCourse({ coordinates, sections, junctions }: StreetPath): Course {
  const { points, projection } = measureLine(coordinates);
  const line = measureDistinctPoints(points, projection);
  let course: Course = { line, sections, junctions, removedSpurs: [] };
  for (let spur = findShortSpur(course); spur; spur = findShortSpur(course)) {
    course = removeSpur(course, spur);
  }
  return course;
}
