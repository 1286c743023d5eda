import { randomLcg, randomNormal } from 'd3-random';

export type RandomRange = (min: number, max: number) => number;

export function createRandomSource(seed: number): {
  pickBetween: RandomRange;
  pickNormal(): number;
} {
  // The multiplier spreads consecutive seeds, whose first numbers would otherwise be alike.
  const pickUniform = randomLcg(Math.imul(seed, 2654435761) >>> 0);
  return {
    pickBetween: (min, max) => min + (max - min) * pickUniform(),
    pickNormal: randomNormal.source(pickUniform)(),
  };
}
