import { z } from 'zod';

// PostgreSQL can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Schema for user-typed text: trimmed, NFC-normalised, with lengths counted in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  const tooShortMessage =
    minLength === 1 ? 'Please fill this in' : `Use at least ${minLength} characters`;
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'This has a character that cannot be saved')
    .refine(text => [...text].length >= minLength, tooShortMessage)
    .refine(text => [...text].length <= maxLength, `Use at most ${maxLength} characters`);
}
