import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/release/*.test.ts'],
    setupFiles: ['test/release/setEnvironment.ts'],
    reporters: 'verbose',
    testTimeout: 120_000,
    hookTimeout: 900_000,
  },
});
