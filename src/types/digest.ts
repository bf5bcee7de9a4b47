import type { CalendarDate, Timestamp } from './primitives';

export interface DigestSettings {
  id: number;
  enabled: boolean;
  email: string | null;
  /** 0 is Sunday, as in `Date.prototype.getDay`. */
  weekday: number;
  lastSentAt: Timestamp | null;
  lastError: string | null;
  lastPromptedOn: CalendarDate | null;
}

/** The one approved digest that has not been delivered yet. */
export interface QueuedDigest {
  id: number;
  recipient: string;
  body: string;
  idempotencyKey: string;
  attemptCount: number;
  queuedAt: Timestamp;
}
