import { getPointAt, measureLine } from '@glimmerlane/core/geo/measuredLine';
import type { MeasuredLine } from '@glimmerlane/core/geo/measuredLine';
import { measurePointDistance } from '@glimmerlane/core/geo/plane';
import { toLatLng } from '@glimmerlane/core/geo/projection';
import type { Point } from '@glimmerlane/core/geo/projection';
import type { PositionReading } from '@glimmerlane/core/model/position';
import { findPasses, indexLine } from '@glimmerlane/core/walk/tracking/routeIndex';
import type { TrailDescription } from '@glimmerlane/core/walk/walkTrail';
import { createRandomSource } from './randomSource';
import type { RandomRange } from './randomSource';

const START_TIME_MS = Date.UTC(2026, 11, 12, 17);
const DRIFT_CORRELATION_S = 45;
const OUTLIER_PROBABILITY = 0.003;
const OUTLIER_SIGMA_M = 12;
const CHANCE_HALT_PROBABILITY = 0.002;
const PAVEMENT_WINDOW_M = 8;
const STRAY_DISTANCE_M = 75;

interface WalkConditions {
  /** The slow GPS error, and the error that is independent between fixes, on each axis. */
  driftSigmaM: number;
  jitterSigmaM: number;
  fixIntervalS: number;
  /** To the left of the route. */
  pavementOffsetM: number;
  standProbability: number;
  /** The fraction of the route that the family skips before joining it. */
  joinFraction: number;
  /** A stretch with no fixes. */
  gapLengthM: number;
  hasWrongTurn: boolean;
}

const TYPICAL_CONDITIONS: WalkConditions = {
  driftSigmaM: 4,
  jitterSigmaM: 0.5,
  fixIntervalS: 1,
  pavementOffsetM: 0,
  standProbability: 0.8,
  joinFraction: 0,
  gapLengthM: 0,
  hasWrongTurn: false,
};

export const WALK_SCENARIOS = {
  typical: {},
  'poor signal': { driftSigmaM: 8 },
  '300 m with no fixes': { gapLengthM: 300 },
  'joining late': { joinFraction: 0.4 },
  'a wrong turn': { hasWrongTurn: true },
  'the far pavement': { pavementOffsetM: 9 },
  'jittery fixes': { driftSigmaM: 2, jitterSigmaM: 4 },
  'a fix every 5 s': { fixIntervalS: 5 },
} satisfies Record<string, Partial<WalkConditions>>;

/** Where the family really is. `strayedM` is the distance walked since a wrong turn. */
export interface TruePosition {
  atRouteM: number;
  point: Point;
  strayedM: number | null;
}

export interface SimulatedWalk {
  trail: TrailDescription;
  fixes: PositionReading[];
  /** One for each fix. */
  truePositions: TruePosition[];
}

/** The pavement rounds each corner, and so cuts it on the inside. */
function getPavementPoint(route: MeasuredLine, atRouteM: number, offsetM: number): Point {
  const [x, y] = getPointAt(route, atRouteM);
  const before = getPointAt(route, atRouteM - PAVEMENT_WINDOW_M);
  const after = getPointAt(route, atRouteM + PAVEMENT_WINDOW_M);
  const scale = offsetM / (2 * PAVEMENT_WINDOW_M);
  return [x - scale * (after[1] - before[1]), y + scale * (after[0] - before[0])];
}

/** Out and back in a direction that leads clear of the whole route; empty if `angle` does not. */
function listStrayPositions(
  trail: TrailDescription,
  from: TruePosition,
  angle: number,
  paceMps: number,
): TruePosition[] {
  function getStrayPoint(distanceM: number): Point {
    return [
      from.point[0] + distanceM * Math.cos(angle),
      from.point[1] + distanceM * Math.sin(angle),
    ];
  }
  const route = indexLine(trail.routeGeometry.coordinates);
  if (findPasses(route, getStrayPoint(STRAY_DISTANCE_M), STRAY_DISTANCE_M - 8).length > 0)
    return [];
  return Array.from({ length: Math.floor((2 * STRAY_DISTANCE_M) / paceMps) }, (_, second) => {
    const strayedM = second * paceMps;
    const point = getStrayPoint(Math.min(strayedM, 2 * STRAY_DISTANCE_M - strayedM));
    return { ...from, point, strayedM };
  });
}

/** One position a second, at 0.5 to 1.8 m/s, with stands near the stops and a few elsewhere. */
function listTruePositions(
  trail: TrailDescription,
  route: MeasuredLine,
  conditions: WalkConditions,
  pickBetween: RandomRange,
): TruePosition[] {
  const paceMps = pickBetween(0.5, 1.8);
  let atRouteM = conditions.joinFraction * route.lengthM;
  let strayFromM = conditions.hasWrongTurn ? pickBetween(0.2, 0.6) * route.lengthM : Infinity;
  const standsM = trail.stops
    .filter(stop => stop.atRouteM >= atRouteM && pickBetween(0, 1) < conditions.standProbability)
    .map(stop => stop.atRouteM + pickBetween(-5, 5));
  const positions: TruePosition[] = [];

  while (atRouteM < route.lengthM) {
    const point = getPavementPoint(route, atRouteM, conditions.pavementOffsetM);
    const position = { atRouteM, point, strayedM: null };
    const isAtStand = atRouteM >= standsM[0];
    if (isAtStand) standsM.shift();
    const isHalting = isAtStand || pickBetween(0, 1) < CHANCE_HALT_PROBABILITY;
    positions.push(...Array(isHalting ? Math.round(pickBetween(10, 70)) : 1).fill(position));

    if (atRouteM >= strayFromM) {
      const strayPositions = listStrayPositions(
        trail,
        position,
        pickBetween(0, 2 * Math.PI),
        paceMps,
      );
      positions.push(...strayPositions);
      if (strayPositions.length > 0) strayFromM = Infinity;
    }

    // The pace varies from step to step, and over a few minutes.
    const stepM = paceMps * pickBetween(0.8, 1.2) * (1 + 0.15 * Math.sin(positions.length / 40));
    do {
      atRouteM += 0.1;
    } while (
      atRouteM < route.lengthM &&
      measurePointDistance(point, getPavementPoint(route, atRouteM, conditions.pavementOffsetM)) <
        stepM
    );
  }
  return positions;
}

/** A family's walk of `trail`. The same `seed` gives the same walk. */
export function simulateWalk(
  trail: TrailDescription,
  seed: number,
  overrides: Partial<WalkConditions> = {},
): SimulatedWalk {
  const conditions = { ...TYPICAL_CONDITIONS, ...overrides };
  const { driftSigmaM, jitterSigmaM, fixIntervalS, gapLengthM } = conditions;
  const { pickBetween, pickNormal } = createRandomSource(seed);

  const route = measureLine(trail.routeGeometry.coordinates);
  const gapStartM = pickBetween(0.2, 0.5) * route.lengthM;
  const driftDecay = Math.exp(-1 / DRIFT_CORRELATION_S);
  const driftStepM = driftSigmaM * Math.sqrt(1 - driftDecay ** 2);
  let drift = [driftSigmaM * pickNormal(), driftSigmaM * pickNormal()];
  const walk: SimulatedWalk = { trail, fixes: [], truePositions: [] };

  listTruePositions(trail, route, conditions, pickBetween).forEach((position, second) => {
    drift = drift.map(axisM => axisM * driftDecay + driftStepM * pickNormal());
    const isInGap = position.atRouteM > gapStartM && position.atRouteM < gapStartM + gapLengthM;
    if (isInGap || second % fixIntervalS !== 0) return;
    const sigmaM = pickBetween(0, 1) < OUTLIER_PROBABILITY ? OUTLIER_SIGMA_M : jitterSigmaM;
    const [x, y] = position.point.map((axisM, axis) => axisM + drift[axis] + sigmaM * pickNormal());
    walk.fixes.push({
      ...toLatLng(route.projection.unproject([x, y])),
      accuracyM: Math.hypot(driftSigmaM, jitterSigmaM) * pickBetween(1.1, 1.9),
      timeMs: START_TIME_MS + second * 1000,
    });
    walk.truePositions.push(position);
  });
  return walk;
}
