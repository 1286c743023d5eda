import type { Point } from '../../geo/projection';
import type { GpsNoise } from './gpsNoise';
import { normalizeHypotheses } from './hypothesis';
import type { Direction, Hypothesis } from './hypothesis';
import type { Step } from './pace';
import type { RouteCell } from './routeGrid';

/** How often a family halts away from a stop, and sets off again, per second. */
const HALT_RATE = 0.003;
const SET_OFF_RATE = 0.04;
/** Where both directions explain the fixes, as in a cul-de-sac, the backward one fades this fast. */
const BACKWARD_DECAY_RATE = 0.04;
/** Less probable moves are skipped, to save work. */
const MIN_MOVE_PROBABILITY = 1e-5;
/** Errors follow a Student's t distribution, so that one outlier eliminates no hypothesis. */
const DEGREES_OF_FREEDOM = 14;

interface Observation {
  point: Point;
  elapsedS: number;
  steps: Step[];
  noise: GpsNoise;
}

interface Posterior {
  hypotheses: Hypothesis[];
  /** The mean squared distance from where the fix was expected. */
  squaredError: number;
}

/** Moves each hypothesis by each possible step, and weighs the result by how well it explains the fix. */
export function advanceHypotheses(
  grid: RouteCell[],
  hypotheses: Hypothesis[],
  { point: [fixX, fixY], elapsedS, steps, noise }: Observation,
): Posterior {
  const { driftDecay, driftGain } = noise;
  const errorScale = DEGREES_OF_FREEDOM * noise.residualVariance;
  const errorExponent = -(DEGREES_OF_FREEDOM / 2 + 1);
  const successors = new Map<number, Hypothesis>();
  let totalWeight = 0;
  let totalSquaredError = 0;

  function getSuccessor(atRouteM: number, direction: Direction): Hypothesis {
    const key = direction * (atRouteM + 1);
    let successor = successors.get(key);
    if (!successor) {
      successor = {
        atRouteM,
        direction,
        weight: 0,
        standingWeight: 0,
        driftEastM: 0,
        driftNorthM: 0,
      };
      successors.set(key, successor);
    }
    return successor;
  }

  function addMove(
    from: Hypothesis,
    atRouteM: number,
    prior: number,
    standingFraction: number,
  ): void {
    const { point } = grid[atRouteM];
    const driftEastM = from.driftEastM * driftDecay;
    const driftNorthM = from.driftNorthM * driftDecay;
    const errorEastM = fixX - point[0] - driftEastM;
    const errorNorthM = fixY - point[1] - driftNorthM;
    const squaredError = errorEastM * errorEastM + errorNorthM * errorNorthM;
    const weight = prior * (1 + squaredError / errorScale) ** errorExponent;
    totalWeight += weight;
    totalSquaredError += weight * squaredError;

    // Moves that end in one cell merge, and their drifts are averaged by weight.
    const successor = getSuccessor(atRouteM, from.direction);
    successor.weight += weight;
    successor.standingWeight += weight * standingFraction;
    const weightFraction = weight / successor.weight;
    successor.driftEastM +=
      weightFraction * (driftEastM + driftGain * errorEastM - successor.driftEastM);
    successor.driftNorthM +=
      weightFraction * (driftNorthM + driftGain * errorNorthM - successor.driftNorthM);
  }

  const stayProbability = Math.exp(-SET_OFF_RATE * elapsedS);
  const chanceHaltHazard = HALT_RATE * elapsedS;
  const backwardDecay = Math.exp(-BACKWARD_DECAY_RATE * elapsedS);
  for (const from of hypotheses) {
    const stayingWeight = from.standingWeight * stayProbability;
    const movingWeight = (from.weight - stayingWeight) * (from.direction === 1 ? 1 : backwardDecay);
    if (stayingWeight > 0) addMove(from, from.atRouteM, stayingWeight, 1);
    for (const { lengthM, probability } of steps) {
      const atRouteM = Math.min(from.atRouteM + from.direction * lengthM, grid.length - 1);
      const prior = movingWeight * probability;
      if (atRouteM < 0 || prior < MIN_MOVE_PROBABILITY) continue;
      const hazard =
        chanceHaltHazard + Math.abs(grid[atRouteM].haltHazard - grid[from.atRouteM].haltHazard);
      addMove(from, atRouteM, prior, hazard / (1 + hazard));
    }
  }
  return {
    hypotheses: normalizeHypotheses([...successors.values()]),
    squaredError: totalSquaredError / totalWeight,
  };
}
