import type { ErrorCode } from '@glimmerlane/core/model/errors';
import { expect } from 'vitest';

/** Asserts that a call through the app's API client is refused with `code`. */
export function expectRefusal(call: Promise<unknown>, code: ErrorCode, messagePart = '') {
  return expect(call).rejects.toMatchObject({
    failure: { code, message: expect.stringContaining(messagePart) },
  });
}
