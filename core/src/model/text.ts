import { z } from 'zod';

// PostgreSQL can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Unicode's stream-safe limit. Normalising a longer run of marks takes quadratic time. */
const LONG_MARK_RUN = /\p{M}{31}/u;
/** One composed code point never decomposes into more UTF-16 units than this. */
const MAX_UNITS_PER_CHARACTER = 8;

/** Adds NFC normalisation to `schema`, after checks that keep it fast. */
export function addNormalization(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema
    .max(maxLength * MAX_UNITS_PER_CHARACTER, {
      error: `Use at most ${maxLength} characters`,
      abort: true,
    })
    .refine(text => !LONG_MARK_RUN.test(text), {
      error: 'This has too many accents on one letter',
      abort: true,
    })
    .normalize('NFC');
}

/** Schema for user-typed text: trimmed, NFC-normalised, with lengths counted in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  const tooShortMessage =
    minLength === 1 ? 'Please fill this in' : `Use at least ${minLength} characters`;
  return addNormalization(z.string().trim(), maxLength)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'This has a character that cannot be saved')
    .refine(text => [...text].length >= minLength, tooShortMessage)
    .refine(text => [...text].length <= maxLength, `Use at most ${maxLength} characters`);
}
