import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium';

const ACCEPTANCE_TESTS = 'acceptance/*.spec.ts';

export default defineConfig<object, { usesFunctionsEmulator: boolean }>({
  testDir: 'test/browser',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  // In-process functions log every call.
  quiet: !process.env.BACKEND_LOGS,
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    // The Functions emulator and its simulator have fixed ports, so one worker owns them.
    {
      name: 'acceptance',
      testMatch: ACCEPTANCE_TESTS,
      workers: 1,
      use: { usesFunctionsEmulator: !process.env.IN_PROCESS_FUNCTIONS },
    },
    { name: 'features', testIgnore: ACCEPTANCE_TESTS },
  ],
});
