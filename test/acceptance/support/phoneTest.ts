import { afterAll, expect, test } from 'vitest';
import type { Phone } from './phone';
import { startStack } from './stack';
import type { StackOptions } from './stack';

/** A stack for the calling file, and a `test` that gives each test a fresh phone on it. */
export async function setUpPhoneTests(options?: StackOptions) {
  const stack = await startStack(options);
  afterAll(() => stack.close());
  return {
    stack,
    test: test.extend<{ phone: Phone }>({
      async phone({ onTestFinished }, runTest) {
        const phone = await stack.openPhone();
        onTestFinished(() => phone.close());
        await runTest(phone);
        expect(phone.pageErrors).toEqual([]);
      },
    }),
  };
}
