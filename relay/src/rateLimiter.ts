import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

import { normalizeClientAddress } from './clientAddress';
import { normalizeRecipient } from './recipient';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export interface RateLimits {
  recipientPerDay: number;
  clientPerHour: number;
  totalPerHour: number;
}

export interface RateLimitRefusal {
  type: 'rateLimited';
  retryAfterSeconds: number;
}

/** Counts one delivery attempt against every limit, or resolves to a refusal. */
export type ConsumeQuota = (
  recipient: string,
  clientAddress: string,
) => Promise<RateLimitRefusal | null>;

function createLimiter(keyPrefix: string, points: number, duration: number): RateLimiterMemory {
  return new RateLimiterMemory({ keyPrefix, points, duration });
}

function createRefusal(waitMs: number): RateLimitRefusal {
  return { type: 'rateLimited', retryAfterSeconds: Math.ceil(waitMs / 1000) };
}

async function getWaitMs(limiter: RateLimiterMemory, key: string): Promise<number> {
  const usage = await limiter.get(key);
  return usage?.remainingPoints === 0 ? usage.msBeforeNext : 0;
}

export function createRateLimiter(limits: RateLimits): ConsumeQuota {
  const totalLimiter = createLimiter('total', limits.totalPerHour, HOUR_SECONDS);
  const clientLimiter = createLimiter('client', limits.clientPerHour, HOUR_SECONDS);
  const recipientLimiter = createLimiter('recipient', limits.recipientPerDay, DAY_SECONDS);

  return async (recipient, clientAddress) => {
    const counters = [
      { limiter: totalLimiter, key: 'all' },
      { limiter: clientLimiter, key: normalizeClientAddress(clientAddress) },
      { limiter: recipientLimiter, key: normalizeRecipient(recipient) },
    ];

    // Read before consuming. A refused request then uses no other quota and creates no counter,
    // so `totalPerHour` also bounds the number of counters in memory.
    const waitsMs = await Promise.all(counters.map(({ limiter, key }) => getWaitMs(limiter, key)));
    const longestWaitMs = Math.max(...waitsMs);
    if (longestWaitMs > 0) return createRefusal(longestWaitMs);

    try {
      for (const { limiter, key } of counters) await limiter.consume(key);
      return null;
    } catch (rejection) {
      // A concurrent request took the last point after the read.
      if (rejection instanceof RateLimiterRes) return createRefusal(rejection.msBeforeNext);
      throw rejection;
    }
  };
}
