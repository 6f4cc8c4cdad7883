import { createHash } from 'node:crypto';

import { getTableName } from 'drizzle-orm';
import moment from 'moment';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Connection } from '../db/connection';
import { Refused } from '../http/refusals';
import { rateLimits } from './tables';

export interface RateLimit {
  name: string;
  most: number;
  /** The demo's figure, where it differs. */
  mostInDemo?: number;
  perSeconds: number;
}

export interface RateLimits {
  /** Counts one use by `who`, and refuses with 429 past the limit. Never call it inside a transaction. */
  spend: (limit: RateLimit, who: string) => Promise<void>;
  reset: (limit: RateLimit, who: string) => Promise<void>;
}

/** Keys are hashed so that the table holds no email or network address. */
function keyOf(who: string): string {
  return createHash('sha256').update(who).digest('base64url');
}

export function createRateLimits(connection: Connection, demo: boolean): RateLimits {
  const limiters = new Map<string, RateLimiterPostgres>();

  function limiterFor({ name, most, mostInDemo = most, perSeconds }: RateLimit): RateLimiterPostgres {
    const limiter =
      limiters.get(name) ??
      new RateLimiterPostgres({
        storeClient: connection,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: demo ? mostInDemo : most,
        duration: perSeconds,
      });
    limiters.set(name, limiter);
    return limiter;
  }

  return {
    async spend(limit, who) {
      try {
        await limiterFor(limit).consume(keyOf(who));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const wait = moment.duration(outcome.msBeforeNext).humanize();
        throw new Refused(429, 'too_many_tries', `Too many tries. Please try again in ${wait}.`, {
          retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000),
        });
      }
    },
    reset: async (limit, who) => void (await limiterFor(limit).delete(keyOf(who))),
  };
}
