import { measureLine } from '../geo/measuredLine';
import type { MeasuredLine } from '../geo/measuredLine';
import { measurePointDistance } from '../geo/plane';
import { roundPosition } from '../geo/projection';
import type { Point } from '../geo/projection';
import type { LngLat } from '../model/geometry';
import type { PathStep } from './pathSearch';
import { getSegmentPoint } from './segmentGeometry';
import type { StreetGraph } from './streetGraph';

/** Closer points are merged, since the bearing between them would be rounding noise. */
const MIN_POINT_SPACING_M = 0.2;

export interface MeasuredStep {
  step: PathStep;
  startM: number;
  endM: number;
  endPosition: LngLat;
}

export interface TracedPath {
  coordinates: LngLat[];
  line: MeasuredLine;
  steps: MeasuredStep[];
}

function listSteps(lastStep: PathStep): PathStep[] {
  const steps = [];
  for (let step: PathStep | null = lastStep; step !== null; step = step.previous) steps.push(step);
  return steps.reverse();
}

/** The geometry of the path that ends with `lastStep`. A zero-length path has two equal points. */
export function tracePath(graph: StreetGraph, lastStep: PathStep): TracedPath {
  const steps = listSteps(lastStep);
  const points: Point[] = [getSegmentPoint(steps[0].segment, steps[0].startFraction)];
  const endIndexes = steps.map(({ segment, fraction }) => {
    const point = getSegmentPoint(segment, fraction);
    const spacingM = measurePointDistance(points[points.length - 1], point);
    if (spacingM >= MIN_POINT_SPACING_M) points.push(point);
    return points.length - 1;
  });
  if (points.length === 1) points.push(points[0]);

  const coordinates = points.map(point => roundPosition(graph.projection.unproject(point)));
  const line = measureLine(coordinates);
  return {
    coordinates,
    line,
    steps: steps.map((step, index) => ({
      step,
      startM: index === 0 ? 0 : line.distancesM[endIndexes[index - 1]],
      endM: line.distancesM[endIndexes[index]],
      endPosition: coordinates[endIndexes[index]],
    })),
  };
}
