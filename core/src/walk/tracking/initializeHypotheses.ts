import type { Fix } from '../fix';
import { createHypothesis, normalizeHypotheses } from './hypothesis';
import type { Direction, Hypothesis } from './hypothesis';
import type { TrackingContext } from './trackingContext';

/** Hypotheses are placed on each side of a pass, a third of a sigma apart. */
const SAMPLES_PER_SIDE = 7;
const SAMPLE_SPACING_SIGMAS = 1 / 3;
const TRAVEL_TOLERANCE_M = 15;
const TRAVEL_TOLERANCE_FRACTION = 0.15;
const REVERSAL_PROBABILITY = 0.02;
const RECOVERY_PROBABILITY = 0.3;
/** The odds of standing against walking: anywhere, and extra for each unit of a cell's halt hazard. */
const STANDING_ODDS = 0.15;
const STANDING_ODDS_PER_HAZARD = 15;

/** What is known when the fixes do not join up: at the start, and after a gap or a jump. */
interface RelocationPrior {
  lastProgressM: number;
  direction: Direction;
  /** The range of distances that the family has probably walked since `lastProgressM`. */
  minTravelM: number;
  maxTravelM: number;
}

/** Falls off slowly outside the expected range, because a family can join anywhere. */
function weighTravel({ minTravelM, maxTravelM }: RelocationPrior, travelM: number): number {
  const excessM = Math.max(0, minTravelM - travelM, travelM - maxTravelM);
  const toleranceM = TRAVEL_TOLERANCE_M + TRAVEL_TOLERANCE_FRACTION * maxTravelM;
  return 1 / (1 + (excessM / toleranceM) ** 2);
}

function weighDirection(prior: RelocationPrior, passM: number, direction: Direction): number {
  const advanceM = passM - prior.lastProgressM;
  const turnProbability = prior.direction === 1 ? REVERSAL_PROBABILITY : RECOVERY_PROBABILITY;
  const probability = direction === prior.direction ? 1 - turnProbability : turnProbability;
  return probability * weighTravel(prior, direction * advanceM);
}

function listCandidateDistancesM({ grid, passes }: TrackingContext, fix: Fix): number[] {
  const distancesM = new Set<number>();
  for (const pass of passes) {
    for (let index = -SAMPLES_PER_SIDE; index <= SAMPLES_PER_SIDE; index++) {
      distancesM.add(Math.round(pass.atRouteM + index * SAMPLE_SPACING_SIGMAS * fix.driftSigmaM));
    }
  }
  return [...distancesM].filter(atRouteM => atRouteM >= 0 && atRouteM < grid.length);
}

function getStandingOdds({ grid }: TrackingContext, atRouteM: number): number {
  const hazard = grid[atRouteM].haltHazard - (grid[atRouteM - 1]?.haltHazard ?? 0);
  return STANDING_ODDS + STANDING_ODDS_PER_HAZARD * hazard;
}

/** Starts fresh hypotheses wherever the route passes the fix. */
export function initializeHypotheses(
  context: TrackingContext,
  fix: Fix,
  prior: RelocationPrior,
): Hypothesis[] {
  const hypotheses = listCandidateDistancesM(context, fix).flatMap(atRouteM => {
    const hypothesis = createHypothesis(context.grid, atRouteM, fix);
    const standingOdds = getStandingOdds(context, atRouteM);
    return ([1, -1] as const).map(direction => {
      const walkingWeight = hypothesis.weight * weighDirection(prior, atRouteM, direction);
      const standingWeight = walkingWeight * standingOdds;
      const weight = walkingWeight + standingWeight;
      return { ...hypothesis, direction, weight, standingWeight };
    });
  });
  return normalizeHypotheses(hypotheses);
}
