import { EMPTY_SNAPSHOT } from '@/database/snapshot';

import { TIMESTAMP } from './builders';

export const DIGEST_BODY = [
  'Runway: 4.5 days',
  'Readiness score: 50 of 100',
  'Runs out first: Water',
  'Next to add: Flashlight',
  'Expiring within 30 days: 2',
].join('\n');

/** Enabled for Sundays. On Monday 2027-01-11, no prompt is due. */
export function buildDigestSettings(overrides = {}) {
  return {
    ...EMPTY_SNAPSHOT.digestSettings,
    enabled: true,
    email: 'sam@example.com',
    lastPromptedOn: '2027-01-10',
    ...overrides,
  };
}

export function buildQueuedDigest(overrides = {}) {
  return {
    id: 1,
    recipient: 'sam@example.com',
    body: DIGEST_BODY,
    idempotencyKey: '3f2b8c1e-5d4a-4b6f-8a7c-9e0d1f2a3b4c',
    attemptCount: 0,
    queuedAt: TIMESTAMP,
    ...overrides,
  };
}
