/** Both are centred on the origin, with a radius of 10. */
export const STAR_PATH =
  'M0 -10L2.9 -4L9.5 -3.1L4.8 1.5L5.9 8.1L0 5L-5.9 8.1L-4.8 1.5L-9.5 -3.1L-2.9 -4Z';
export const SPARKLE_PATH = 'M0 -10Q1.5 -1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5 -10 0Q-1.5 -1.5 0 -10Z';

/** Stepping by this angle spreads points evenly with no visible pattern. */
export const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
