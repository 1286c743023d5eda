import { getPointAt, measureLine } from '@glimmerlane/core/geo/measuredLine';
import type { MeasuredLine } from '@glimmerlane/core/geo/measuredLine';
import { interpolatePoint, measurePointDistance } from '@glimmerlane/core/geo/plane';
import type { Point } from '@glimmerlane/core/geo/projection';
import { villageProjection } from './feature';

const NODE_SPACING_M = 12;
const TANGENT_HALF_LENGTH_M = 4;

/** Parses `x,y` pairs in metres separated by spaces, as in an SVG `points` attribute. */
export function parsePoints(text: string): Point[] {
  return text
    .trim()
    .split(/\s+/)
    .map(pair => pair.split(',').map(Number) as Point);
}

function getUnitVector(from: Point, to: Point): Point {
  const lengthM = measurePointDistance(from, to);
  return [(to[0] - from[0]) / lengthM, (to[1] - from[1]) / lengthM];
}

function translatePoint([x, y]: Point, direction: Point, distanceM: number): Point {
  return [x + direction[0] * distanceM, y + direction[1] * distanceM];
}

function evaluateBezier(controlPoints: Point[], fraction: number): Point {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = controlPoints
    .slice(1)
    .map((point, index) => interpolatePoint(controlPoints[index], point, fraction));
  return evaluateBezier(reducedPoints, fraction);
}

/** A smooth polyline that contains each point of `text` exactly, so junctions stay connected. */
export function createCurve(text: string): Point[] {
  const knots = parsePoints(text);
  const tangents = knots.map((knot, index) =>
    getUnitVector(knots[index - 1] ?? knot, knots[index + 1] ?? knot),
  );
  const points = knots.slice(1).flatMap((end, index) => {
    const start = knots[index];
    const chordM = measurePointDistance(start, end);
    const controlPoints = [
      start,
      translatePoint(start, tangents[index], chordM / 3),
      translatePoint(end, tangents[index + 1], -chordM / 3),
      end,
    ];
    const stepCount = Math.ceil(chordM / NODE_SPACING_M);
    return Array.from({ length: stepCount }, (_, step) =>
      evaluateBezier(controlPoints, step / stepCount),
    );
  });
  return [...points, knots[knots.length - 1]];
}

export function measurePoints(points: Point[]): MeasuredLine {
  const { distancesM, lengthM } = measureLine(points.map(villageProjection.unproject));
  return { projection: villageProjection, points, distancesM, lengthM };
}

/** Converts a point from the frame at `distanceM` along `line`: x is forward and y is to the left. */
export function transformFromLine(line: MeasuredLine, distanceM: number, [x, y]: Point): Point {
  const forward = getUnitVector(
    getPointAt(line, distanceM - TANGENT_HALF_LENGTH_M),
    getPointAt(line, distanceM + TANGENT_HALF_LENGTH_M),
  );
  const left: Point = [-forward[1], forward[0]];
  return translatePoint(translatePoint(getPointAt(line, distanceM), forward, x), left, y);
}

/** The corners of a strip of `widthM` centred on `points`. */
export function createStrip(points: Point[], widthM: number): Point[] {
  const line = measurePoints(points);
  const createEdge = (offsetM: number): Point[] =>
    line.distancesM.map(distanceM => transformFromLine(line, distanceM, [0, offsetM]));
  return [...createEdge(widthM / 2), ...createEdge(-widthM / 2).reverse()];
}

function cutCorners(corners: Point[]): Point[] {
  return corners.flatMap((corner, index) => {
    const nextCorner = corners[(index + 1) % corners.length];
    return [0.25, 0.75].map(fraction => interpolatePoint(corner, nextCorner, fraction));
  });
}

/** The polygon in `text` after two iterations of Chaikin's corner cutting. */
export function createRoundedPolygon(text: string): Point[] {
  return cutCorners(cutCorners(parsePoints(text)));
}
