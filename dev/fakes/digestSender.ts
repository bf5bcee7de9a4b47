import { DIGEST_TIMEOUT_MS, DigestSendError, type DigestSender } from '@/services/digestSender';

export type FakeDigestMode = 'succeed' | 'hang' | 'offline' | 'refuse' | 'deliverThenHang';

interface DigestRequest {
  to: string;
  subject: string;
  body: string;
  idempotencyKey: string | undefined;
}

export interface FakeDigestSender extends DigestSender {
  mode: FakeDigestMode;
  /** Every call to `send`. */
  requests: DigestRequest[];
  /** The emails that arrived: at most one for each `idempotencyKey`. */
  deliveredMessages: DigestRequest[];
}

function rejectAfterTimeout(): Promise<never> {
  return new Promise((_resolve, reject) => {
    const error = new DigestSendError('timeout', `No response within ${DIGEST_TIMEOUT_MS} ms`);
    setTimeout(() => reject(error), DIGEST_TIMEOUT_MS);
  });
}

export function createFakeDigestSender(mode: FakeDigestMode = 'succeed'): FakeDigestSender {
  function deliverOnce(request: DigestRequest): void {
    const isDuplicate =
      request.idempotencyKey !== undefined &&
      sender.deliveredMessages.some((message) => message.idempotencyKey === request.idempotencyKey);
    if (!isDuplicate) sender.deliveredMessages.push(request);
  }

  const sender: FakeDigestSender = {
    mode,
    requests: [],
    deliveredMessages: [],
    async send(to, subject, body, idempotencyKey) {
      const request = { to, subject, body, idempotencyKey };
      sender.requests.push(request);
      switch (sender.mode) {
        case 'succeed':
          return deliverOnce(request);
        case 'hang':
          return rejectAfterTimeout();
        case 'deliverThenHang':
          deliverOnce(request);
          return rejectAfterTimeout();
        case 'offline':
          throw new DigestSendError('network', 'Network request failed');
        case 'refuse':
          throw new DigestSendError('refused', 'The mail server did not accept this address.');
      }
    },
  };
  return sender;
}
