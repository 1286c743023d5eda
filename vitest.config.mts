import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// An acceptance file runs a server and a Chromium that draws its maps in software.
const CORES_PER_ACCEPTANCE_WORKER = 2;

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 180_000,
    maxWorkers: Math.min(availableParallelism(), 4),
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
          maxWorkers: availableParallelism() >= 2 * CORES_PER_ACCEPTANCE_WORKER ? 2 : 1,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
