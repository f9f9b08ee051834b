import { test as baseTest, expect } from '@playwright/test';
import type { SimulatorControl } from '../support/simulatorControl';
import { startTestStack, type TestStack } from '../support/testStack';
import { AppDriver } from './AppDriver';

type TestFixtures = { app: AppDriver; control: SimulatorControl; logLines: string[] };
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
  // The functions run in this process, so its output is their log.
  logLines: async ({ page }, provide) => {
    const logLines: string[] = [];
    page.context().on('console', (message) => logLines.push(message.text()));
    const streams = [process.stdout, process.stderr].map((stream) => ({
      stream,
      write: stream.write,
    }));
    for (const { stream, write } of streams) {
      stream.write = (chunk, ...rest) => {
        logLines.push(String(chunk));
        return write.call(stream, chunk, ...rest);
      };
    }
    await provide(logLines);
    for (const { stream, write } of streams) stream.write = write;
  },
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
