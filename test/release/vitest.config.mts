import { defineConfig } from 'vitest/config';
import { OFFLINE_ENVIRONMENT } from '../../dev/stack/loopback';

export default defineConfig({
  test: {
    include: ['test/release/*.test.ts'],
    env: { ...OFFLINE_ENVIRONMENT, CI: '1', NODE_ENV: 'production' },
    reporters: 'verbose',
    testTimeout: 120_000,
    hookTimeout: 900_000,
  },
});
