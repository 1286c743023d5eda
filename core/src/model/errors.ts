/** The HTTP status of each error code that the API can return. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_reset_code: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  not_found: 404,
  email_taken: 409,
  id_conflict: 409,
  stale_revision: 409,
  voting_not_open: 409,
  word_incomplete: 409,
  wrong_guess: 409,
  no_treat: 409,
  already_redeemed: 409,
  too_large: 413,
  invalid_image: 422,
  invalid_stop: 422,
  no_route: 422,
  not_publishable: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The `error` member of an error reply. `message` is written for the app's users. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** A second sentence with the cause, where `message` is fixed by the product. */
  detail?: string;
  /** The stop at fault, if there is one. */
  stopId?: string;
}

/** A request that a rule refuses. The server's error handler turns it into the reply. */
export class RequestError extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, cause: Pick<ErrorBody, 'detail' | 'stopId'> = {}) {
    super(message);
    this.name = 'RequestError';
    this.body = { code, message, ...cause };
  }
}
