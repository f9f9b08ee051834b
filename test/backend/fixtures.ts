import { test as baseTest } from 'vitest';
import { TestPhone } from '../support/testPhone';
import { startTestStack, type TestStack } from '../support/testStack';

export const test = baseTest.extend<{ fileStack: TestStack; stack: TestStack; phone: TestPhone }>({
  fileStack: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern here.
    async ({}, provide) => {
      const stack = await startTestStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'file' },
  ],
  stack: async ({ fileStack }, provide) => {
    await provide(fileStack);
    fileStack.contextOverrides = {};
  },
  phone: ({ stack }, provide) => provide(new TestPhone(stack)),
});
