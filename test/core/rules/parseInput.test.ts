import { loginInputSchema } from '@glimmerlane/core/model/account';
import { trailIdSchema } from '@glimmerlane/core/model/ids';
import { stopSchema } from '@glimmerlane/core/model/stop';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.restoreAllMocks());

test('a refusal names the field at fault', () => {
  expect(() => parseInput(loginInputSchema, {})).toThrow('Something we need is missing (email)');
});

test.each([
  ['a password', loginInputSchema.shape.password],
  ['a chapter', stopSchema.shape.chapterText],
  ['a trail id', trailIdSchema],
])('a long run of combining marks in %s is refused before it is normalised', (_name, schema) => {
  const normalize = vi.spyOn(String.prototype, 'normalize');

  expect(() => parseInput(schema, `a${'\u0301\u0323'.repeat(60)}`)).toThrow();

  expect(normalize).not.toHaveBeenCalled();
});
