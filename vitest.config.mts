import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 180_000,
    setupFiles: ['test/support/seedProperties.ts'],
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/{core,dev,native}/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['test/{server,contract}/**/*.test.ts'] } },
    ],
  },
});
