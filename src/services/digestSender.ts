export const DIGEST_TIMEOUT_MS = 15_000;

export type DigestFailureCode = 'timeout' | 'network' | 'rateLimited' | 'refused';

export class DigestSendError extends Error {
  constructor(
    readonly code: DigestFailureCode,
    message: string,
  ) {
    super(message);
    this.name = 'DigestSendError';
  }
}

export interface DigestSender {
  /** Rejects with a `DigestSendError`, after `DIGEST_TIMEOUT_MS` at the latest. */
  send(to: string, subject: string, body: string, idempotencyKey?: string): Promise<void>;
}
