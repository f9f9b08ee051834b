import { test as baseTest, expect } from '@playwright/test';
import type { SimulatorControl } from '../support/simulatorControl';
import { startTestStack, type TestStack } from '../support/testStack';
import { AppDriver } from './AppDriver';

type TestFixtures = { app: AppDriver; control: SimulatorControl };
type WorkerFixtures = { stack: TestStack; usesFunctionsEmulator: boolean };

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  usesFunctionsEmulator: [false, { scope: 'worker', option: true }],
  stack: [
    async ({ usesFunctionsEmulator }, provide) => {
      const stack = await startTestStack({ usesFunctionsEmulator });
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],
  control: ({ stack }, provide) => provide(stack.control),
  app: async ({ page, stack }, provide) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      // Chromium itself logs every refused or failed request.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errorMessages.push(message.text());
    });
    await provide(new AppDriver(page, stack));
    stack.contextOverrides = {};
    stack.backendLatencyMs = 0;
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
