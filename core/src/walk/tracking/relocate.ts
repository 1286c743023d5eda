import type { MeasuredLine } from '../../geo/measuredLine';
import type { Fix } from '../fix';
import { correctHypothesis, createBelief } from './hypothesis';
import type { Direction, Hypothesis } from './hypothesis';
import { normaliseMixture, reduceMixture } from './mixture';
import type { RoutePass } from './routeIndex';

const TRAVEL_TOLERANCE_M = 15;
const TRAVEL_TOLERANCE_SHARE = 0.15;
const REVERSAL_PROBABILITY = 0.02;
const RECOVERY_PROBABILITY = 0.3;
const STANDING_PROBABILITY = 0.2;

/** What is known when the fixes do not join up: at the start, and after a gap or a jump. */
export interface RelocationPrior {
  lastProgressM: number;
  direction: Direction;
  paceMps: number;
  /** The range of distances that the family has probably walked since `lastProgressM`. */
  minTravelM: number;
  maxTravelM: number;
}

/** Falls off slowly outside the expected range, because a family can join anywhere. */
function weighTravel({ minTravelM, maxTravelM }: RelocationPrior, travelM: number): number {
  const excessM = Math.max(0, minTravelM - travelM, travelM - maxTravelM);
  const toleranceM = TRAVEL_TOLERANCE_M + TRAVEL_TOLERANCE_SHARE * maxTravelM;
  return 1 / (1 + (excessM / toleranceM) ** 2);
}

function weighDirection(prior: RelocationPrior, passM: number, direction: Direction): number {
  const advanceM = passM - prior.lastProgressM;
  const turnProbability = prior.direction === 1 ? REVERSAL_PROBABILITY : RECOVERY_PROBABILITY;
  const probability = direction === prior.direction ? 1 - turnProbability : turnProbability;
  return probability * weighTravel(prior, direction * advanceM);
}

/** Starts fresh hypotheses wherever the route passes the fix. `passes` must not be empty. */
export function relocate(
  route: MeasuredLine,
  passes: RoutePass[],
  fix: Fix,
  prior: RelocationPrior,
): Hypothesis[] {
  const hypotheses = passes.flatMap(({ atRouteM }) => {
    const belief = createBelief(atRouteM, prior.paceMps, fix.driftSigmaM);
    const { hypothesis } = correctHypothesis(
      route,
      { weight: 1, direction: 1, motion: 'walking', viewedStopM: null, belief },
      fix.point,
      1,
    );
    return ([1, -1] as const).flatMap((direction): Hypothesis[] => {
      const weight = hypothesis.weight * weighDirection(prior, atRouteM, direction);
      return [
        { ...hypothesis, direction, weight: weight * (1 - STANDING_PROBABILITY) },
        { ...hypothesis, direction, weight: weight * STANDING_PROBABILITY, motion: 'standing' },
      ];
    });
  });
  return normaliseMixture(reduceMixture(hypotheses));
}
