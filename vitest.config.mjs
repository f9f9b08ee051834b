import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Expected failures are logged by the backend, and would bury the results.
    silent: 'passed-only',
    setupFiles: ['test/support/seedProperties.ts'],
    // The default leaves one core free, which on two cores means no parallelism.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{core,src,backend/src,dev,plugins}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['test/{backend,rules}/**/*.test.ts'],
        },
      },
    ],
  },
});
