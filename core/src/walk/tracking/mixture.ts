import { mixGaussians } from './gaussian';
import { getProgressM } from './hypothesis';
import type { Hypothesis } from './hypothesis';

/** Bounds the work for a fix, whatever the route. */
const MAX_HYPOTHESIS_COUNT = 12;
const MIN_WEIGHT = 1e-6;
const MERGE_DISTANCE_M = 10;
/** A hypothesis with less than this share of a merged weight leaves the belief as it is. */
const MIN_MIXED_SHARE = 0.002;

export function sumWeights(hypotheses: Hypothesis[]): number {
  return hypotheses.reduce((sum, { weight }) => sum + weight, 0);
}

/** Scales the weights to sum to 1, heaviest first. */
export function normaliseMixture(hypotheses: Hypothesis[]): Hypothesis[] {
  const totalWeight = sumWeights(hypotheses);
  return hypotheses
    .map(hypothesis => ({ ...hypothesis, weight: hypothesis.weight / totalWeight }))
    .sort((first, second) => second.weight - first.weight);
}

function canMerge(first: Hypothesis, second: Hypothesis): boolean {
  return (
    first.motion === second.motion &&
    first.direction === second.direction &&
    first.viewedStopM === second.viewedStopM &&
    Math.abs(getProgressM(first) - getProgressM(second)) < MERGE_DISTANCE_M
  );
}

function mergeHypotheses(heavier: Hypothesis, lighter: Hypothesis): Hypothesis {
  const weight = heavier.weight + lighter.weight;
  const share = lighter.weight / weight;
  const belief =
    share < MIN_MIXED_SHARE ? heavier.belief : mixGaussians(heavier.belief, lighter.belief, share);
  return { ...heavier, weight, belief };
}

/** Merges hypotheses that say nearly the same, and drops the least probable. */
export function reduceMixture(hypotheses: Hypothesis[]): Hypothesis[] {
  const reduced: Hypothesis[] = [];
  for (const hypothesis of normaliseMixture(hypotheses)) {
    if (hypothesis.weight < MIN_WEIGHT) break;
    const index = reduced.findIndex(other => canMerge(other, hypothesis));
    if (index >= 0) reduced[index] = mergeHypotheses(reduced[index], hypothesis);
    else if (reduced.length < MAX_HYPOTHESIS_COUNT) reduced.push(hypothesis);
  }
  return reduced;
}
