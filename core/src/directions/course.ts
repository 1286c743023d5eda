import type { MeasuredLine } from '../geo/measuredLine';
import { measureBearing, measureTurnAngle } from '../geo/plane';
import type { PathJunction, PathSection } from '../routing/plannedRoute';

export interface Spur {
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

const MIN_REVERSAL_DEG = 177;
export const TOLERANCE_M = 0.2;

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

export function collapseSpur(distanceM: number, { startM, endM }: Spur): number {
  return distanceM <= startM ? distanceM : Math.max(startM, distanceM - (endM - startM));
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
