import { createHmac } from 'node:crypto';
import { RequestError } from '@glimmerlane/core/model/errors';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

interface RateLimit {
  windowS: number;
  /** The limit for one account, e-mail address or walk. */
  perSubject: number;
  /** High, because a whole town can share one carrier's address. */
  perAddress: number;
}

export const RATE_LIMITS = {
  register: { windowS: 3600, perSubject: 50, perAddress: 5000 },
  login: { windowS: 900, perSubject: 15, perAddress: 5000 },
  resetRequest: { windowS: 3600, perSubject: 5, perAddress: 500 },
  resetAttempt: { windowS: 3600, perSubject: 25, perAddress: 1500 },
  routing: { windowS: 60, perSubject: 150, perAddress: 1500 },
  speech: { windowS: 60, perSubject: 60, perAddress: 600 },
  newTrail: { windowS: 600, perSubject: 500, perAddress: 2500 },
  publish: { windowS: 600, perSubject: 300, perAddress: 1500 },
  poster: { windowS: 60, perSubject: 30, perAddress: 300 },
  upload: { windowS: 600, perSubject: 200, perAddress: 5000 },
  claim: { windowS: 600, perSubject: 200, perAddress: 10_000 },
  refusedClaim: { windowS: 600, perSubject: 10, perAddress: 1000 },
} satisfies Record<string, RateLimit>;

export type LimitedAction = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one attempt; throws `rate_limited` if the subject or the address is over its limit. */
  consume(action: LimitedAction, request: Request, subject: string): Promise<void>;
  /** Throws `rate_limited` if either limit is used up, without counting an attempt. */
  assertAllowed(action: LimitedAction, request: Request, subject: string): Promise<void>;
  resetSubject(action: LimitedAction, subject: string): Promise<void>;
}

export class RateLimitError extends RequestError {
  readonly retryAfterS: number;

  constructor(retryAfterMs: number) {
    const minuteCount = Math.ceil(retryAfterMs / 60_000);
    const delay = minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
    super('rate_limited', `That’s a lot of tries in a short time. Please try again in ${delay}.`);
    this.retryAfterS = Math.max(1, Math.ceil(retryAfterMs / 1000));
  }
}

/** An IPv6 client controls a whole /64 network, so that counts as one address. */
function getAddressKey({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Counts in PostgreSQL, so that all processes share the limits. Keys are stored as HMACs. */
export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  // `penalty` only counts, so one instance serves every limit and its own two limits are unused.
  const counters = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    points: 1,
    duration: 1,
  });

  function createKey(...parts: string[]): string {
    return createHmac('sha256', secret).update(parts.join(':')).digest('base64url');
  }

  async function countAttempt(key: string, maxCount: number, windowS: number): Promise<void> {
    const counter = await counters.penalty(key, 1, { customDuration: windowS });
    if (counter.consumedPoints > maxCount) throw new RateLimitError(counter.msBeforeNext);
  }

  async function assertBelowLimit(key: string, maxCount: number): Promise<void> {
    const counter = await counters.get(key);
    if (counter && counter.consumedPoints >= maxCount)
      throw new RateLimitError(counter.msBeforeNext);
  }

  return {
    async consume(action, request, subject) {
      const { windowS, perSubject, perAddress } = RATE_LIMITS[action];
      // The subject is first, so that one blocked client cannot use up its address's limit.
      await countAttempt(createKey(action, 'subject', subject), perSubject, windowS);
      await countAttempt(createKey(action, 'address', getAddressKey(request)), perAddress, windowS);
    },

    async assertAllowed(action, request, subject) {
      const { perSubject, perAddress } = RATE_LIMITS[action];
      await assertBelowLimit(createKey(action, 'subject', subject), perSubject);
      await assertBelowLimit(createKey(action, 'address', getAddressKey(request)), perAddress);
    },

    async resetSubject(action, subject) {
      await counters.delete(createKey(action, 'subject', subject));
    },
  };
}
