import type { z } from 'zod';
import { RequestError } from '../model/errors';

/** Replaces zod's wording for a missing or mistyped value. A schema's own message takes priority. */
function describeTypeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'Something we need is missing';
  return issue.code === 'invalid_type' ? 'We couldn’t make sense of this' : undefined;
}

/** Validates `input`; throws `invalid_input` with the first issue and the path of its field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: describeTypeIssue });
  if (result.success) return result.data;
  const [{ message, path }] = result.error.issues;
  throw new RequestError(
    'invalid_input',
    path.length > 0 ? `${message} (${path.join('.')})` : message,
  );
}
