import { ERROR_STATUSES } from '@glimmerlane/core/model/errors';
import type { ErrorBody, ErrorCode } from '@glimmerlane/core/model/errors';

/** A failed call as plain data, fit for the Redux store. */
export interface ApiFailure extends Omit<ErrorBody, 'code'> {
  /** `unreachable`: no connection, a timeout, or a reply from something other than the API. */
  code: ErrorCode | 'unreachable';
}

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(failure.message);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

function isApiFailure(value: unknown): value is ApiFailure {
  const code = (value as Partial<ApiFailure> | null | undefined)?.code;
  return code === 'unreachable' || (code !== undefined && code in ERROR_STATUSES);
}

/** Accepts an `ApiError`, an `ApiFailure` from a query hook, or any other thrown value. */
export function toApiFailure(error: unknown): ApiFailure {
  if (error instanceof ApiError) return error.failure;
  return isApiFailure(error) ? error : { code: 'internal', message: String(error) };
}

/** True if the same request may succeed later. */
export function isRetryableFailure({ code }: ApiFailure): boolean {
  return ['unreachable', 'unauthenticated', 'rate_limited', 'internal', 'unavailable'].includes(
    code,
  );
}
