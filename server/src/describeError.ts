interface ErrorDescription {
  message: string;
  /** A Node error code or a PostgreSQL SQLSTATE. */
  code?: string;
  stack?: string;
}

/** The fields of an error that are safe to log. Others can hold row values or request bodies. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { message: String(error) };
  const { message, code, stack } = error as NodeJS.ErrnoException;
  return { message, code, stack };
}
