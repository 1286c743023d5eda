import { setTimeout } from 'node:timers/promises';
import { RequestError } from '@glimmerlane/core/model/errors';
import type { ErrorCode } from '@glimmerlane/core/model/errors';
import type { RequestHandler } from 'express';

interface Fault {
  /** Matches `<METHOD> <path>`: a string as a prefix. Every request matches if this is omitted. */
  request?: string | RegExp;
  /** How many requests the fault affects; all of them if omitted. */
  count?: number;
  delayMs?: number;
  /** Delays the request until this promise resolves. */
  delayUntil?: Promise<unknown>;
  /** Drops the connection, either before the request takes effect or instead of its reply. */
  fail?: 'request' | 'reply';
  /** Answers with this error and changes nothing. */
  refuse?: ErrorCode;
}

export const REFUSAL_MESSAGE = 'The server refused this request.';

function matchesRequest({ request = '' }: Fault, requestLine: string) {
  return typeof request === 'string' ? requestLine.startsWith(request) : request.test(requestLine);
}

export function createFaultInjector() {
  const remainingCounts = new Map<Fault, number>();

  function takeFault(requestLine: string) {
    for (const [fault, remainingCount] of remainingCounts) {
      if (remainingCount === 0 || !matchesRequest(fault, requestLine)) continue;
      remainingCounts.set(fault, remainingCount - 1);
      return fault;
    }
    return {};
  }

  const injectFault: RequestHandler = async (request, response, next) => {
    const fault: Fault = takeFault(`${request.method} ${request.path}`);
    // Jest's fake timers do not replace this timer.
    if (fault.delayMs) await setTimeout(fault.delayMs, undefined, { ref: false });
    await fault.delayUntil;
    if (fault.refuse) throw new RequestError(fault.refuse, REFUSAL_MESSAGE);
    if (fault.fail === 'reply') response.end = () => response.destroy();
    if (fault.fail === 'request') response.destroy();
    else next();
  };

  return {
    injectFault,
    /** Returns a function that removes the fault. */
    addFault(fault: Fault) {
      remainingCounts.set(fault, fault.count ?? Infinity);
      return () => remainingCounts.delete(fault);
    },
  };
}
