import { defineConfig } from 'vitest/config';

// These checks take minutes, so `npm test` leaves them to `.ci/run`.
export default defineConfig({
  test: {
    dir: import.meta.dirname,
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 1_200_000,
  },
});
