import { z } from 'zod';

/** Crockford base 32. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const TRAIL_ID_LENGTH = 8;
export const CLAIM_CODE_LENGTH = 6;
const MAX_TYPED_CODE_LENGTH = 100;

/** Ignores case, spaces and dashes, and reads O as 0 and I or L as 1. */
function normalizeCode(typedCode: string): string {
  return typedCode
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

function createCodeSchema(length: number, message: string): z.ZodString {
  return z
    .string()
    .max(MAX_TYPED_CODE_LENGTH, { error: message, abort: true })
    .overwrite(normalizeCode)
    .regex(new RegExp(`^[${CODE_ALPHABET}]{${length}}$`), message);
}

export const trailIdSchema = createCodeSchema(
  TRAIL_ID_LENGTH,
  'A trail code has 8 letters and numbers',
);

export const claimCodeSchema = createCodeSchema(
  CLAIM_CODE_LENGTH,
  'A treat code has 6 letters and numbers',
);

export const uuidSchema = z.guid().toLowerCase();

/** Encodes one character per random byte. 32 divides 256, so the result is unbiased. */
export function encodeCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, byte => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
}
