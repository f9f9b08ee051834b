import { defineConfig } from '@playwright/test';
import browserTestConfig from '../../playwright.config';

export default defineConfig({
  ...browserTestConfig,
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 600_000,
  fullyParallel: true,
  projects: undefined,
});
