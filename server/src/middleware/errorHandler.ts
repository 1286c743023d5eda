import { ERROR_STATUSES, RequestError } from '@glimmerlane/core/model/errors';
import type { ErrorBody } from '@glimmerlane/core/model/errors';
import { createRefusal } from '@glimmerlane/core/rules/refusals';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { describeError } from '../describeError';
import { isDeletedUserError, isDiskFullError, isTransientDatabaseError } from '../errorKinds';
import { RateLimitError } from './rateLimiter';

export function refuseUnknownRoute(): never {
  throw new RequestError('not_found', 'There is nothing at this address.');
}

function toErrorBody(error: unknown): ErrorBody {
  if (error instanceof RequestError) return error.body;

  // Express and its body parser mark the errors that a request caused with a 4xx status.
  const status = (error as { status?: number } | null)?.status ?? 500;
  if (status === 413) {
    return { code: 'too_large', message: 'That is too much to send at once. The limit is 1 MB.' };
  }
  if (status === 404) return { code: 'not_found', message: 'That file is missing.' };
  if (status < 500) return { code: 'invalid_input', message: 'We couldn’t read that request.' };

  if (isDeletedUserError(error)) return createRefusal('signedOut').body;
  if (isDiskFullError(error)) {
    return {
      code: 'unavailable',
      message: 'Our server has run out of storage space. Please try again later.',
    };
  }
  if (isTransientDatabaseError(error)) {
    return { code: 'unavailable', message: 'We’re very busy just now. Please try again shortly.' };
  }
  return { code: 'internal', message: 'Something went wrong at our end. Please try again.' };
}

export function createErrorHandler(logger: Pick<Logger, 'error'>): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const body = toErrorBody(error);
    const status = ERROR_STATUSES[body.code];
    if (status >= 500 && !(error instanceof RequestError)) {
      const { method, route } = request;
      logger.error({ method, route: route?.path, error: describeError(error) }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterS));
    // The failed handler may have set these headers for a file.
    response.set('Cache-Control', 'no-store').type('json');
    response.status(status).json({ error: body });
  };
}
