import type { QueuedDigest } from '@/types/digest';
import type { Timestamp } from '@/types/primitives';

export const MAX_ATTEMPT_COUNT = 3;

const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const FIRST_RETRY_DELAY_MS = 30_000;
const BACKOFF_FACTOR = 4;

/** The user-facing reason why `digest` must not be sent anymore, or null while it may be. */
export function findDropReason(digest: QueuedDigest, now: Timestamp): string | null {
  // A failed last attempt removes the digest, so this count remains only after an interruption.
  if (digest.attemptCount >= MAX_ATTEMPT_COUNT) {
    return 'The last try was interrupted, so the email may not have arrived.';
  }
  if (Date.parse(now) - Date.parse(digest.queuedAt) >= MAX_AGE_MS) {
    return 'The digest waited 7 days and was out of date, so it was not sent.';
  }
  return null;
}

/** The delay after failed attempt number `attemptCount`, or null when it was the last one. */
export function getRetryDelayMs(attemptCount: number): number | null {
  if (attemptCount >= MAX_ATTEMPT_COUNT) return null;
  return FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** (attemptCount - 1);
}
