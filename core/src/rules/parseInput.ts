import type { z } from 'zod';
import { RequestError } from '../model/errors';

/** Validates `input`; throws `invalid_input` with the first issue and the path of its field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ message, path }] = result.error.issues;
  throw new RequestError(
    'invalid_input',
    path.length > 0 ? `${message} (${path.join('.')})` : message,
  );
}
