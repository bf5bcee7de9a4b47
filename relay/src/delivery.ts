import { createHash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import type { Digest, DigestRequest } from './digestRequest';
import type { MailResult, SendMail } from './mailer';
import type { ConsumeQuota, RateLimitRefusal } from './rateLimiter';

/** The app drops a queued digest after 7 days. */
const KEY_TTL_MS = 7 * 24 * 60 * 60 * 1000;
/** More than the default total limit admits within `KEY_TTL_MS`. */
const MAX_KEY_COUNT = 200_000;

export type DeliveryResult = MailResult | RateLimitRefusal | { type: 'keyConflict' };

export type DeliverDigest = (
  request: DigestRequest,
  clientAddress: string,
) => Promise<DeliveryResult>;

interface Delivery {
  digestHash: string;
  result: Promise<DeliveryResult>;
}

function hashDigest({ to, subject, body }: Digest): string {
  return createHash('sha256')
    .update(JSON.stringify([to, subject, body]))
    .digest('base64');
}

function isPossiblyDelivered({ type }: DeliveryResult): boolean {
  return type === 'sent' || type === 'unconfirmed';
}

/** Sends at most one email per idempotency key. A repeated request uses no quota. */
export function createDeliverer(consumeQuota: ConsumeQuota, sendMail: SendMail): DeliverDigest {
  const deliveries = new LRUCache<string, Delivery>({ max: MAX_KEY_COUNT, ttl: KEY_TTL_MS });

  async function attemptDelivery(digest: Digest, clientAddress: string): Promise<DeliveryResult> {
    const refusal = await consumeQuota(digest.to, clientAddress);
    return refusal ?? sendMail(digest);
  }

  return async ({ idempotencyKey, digest }, clientAddress) => {
    const digestHash = hashDigest(digest);
    const existing = deliveries.get(idempotencyKey);
    if (existing) {
      return existing.digestHash === digestHash ? existing.result : { type: 'keyConflict' };
    }

    // Store the promise before the first await, so that a concurrent request shares it.
    const result = attemptDelivery(digest, clientAddress);
    deliveries.set(idempotencyKey, { digestHash, result });

    const shouldKeepKey = await result.then(isPossiblyDelivered, () => false);
    if (!shouldKeepKey) deliveries.delete(idempotencyKey);
    return result;
  };
}
