import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const WORKER_COUNT = Math.min(availableParallelism(), 4);
// An acceptance file runs a server and a Chromium that draws its maps in software.
const ACCEPTANCE_WORKER_COUNT = Math.ceil(WORKER_COUNT / 2);

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 180_000,
    maxWorkers: WORKER_COUNT,
    setupFiles: ['test/support/seedProperties.ts'],
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/{core,dev,native}/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['test/{server,contract}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'acceptance',
          include: ['test/acceptance/**/*.test.ts'],
          globalSetup: 'test/acceptance/support/globalSetup.ts',
          testTimeout: 180_000,
          expect: { poll: { timeout: 30_000 } },
          maxWorkers: ACCEPTANCE_WORKER_COUNT,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
