import { z } from 'zod';

import { DIGEST_TIMEOUT_MS, DigestSendError, type DigestSender } from './digestSender';

const MAX_REASON_LENGTH = 200;

const successReplySchema = z.object({ status: z.literal('sent') });
const errorReplySchema = z.object({ error: z.string().min(1).max(MAX_REASON_LENGTH) });

interface RelayReply {
  status: number;
  /** `null` when the response body is not JSON. */
  json: unknown;
}

/** A version 4 UUID from `Math.random`: Hermes has no Web Crypto, and the key is not a secret. */
function createIdempotencyKey(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function fetchReply(url: string, init: RequestInit): Promise<RelayReply> {
  try {
    const response = await fetch(url, init);
    return { status: response.status, json: parseJson(await response.text()) };
  } catch {
    throw new DigestSendError('network', 'The connection to the relay failed');
  }
}

/** The timeout covers the response body, even where an abort does not interrupt reading it. */
function fetchReplyWithTimeout(url: string, init: RequestInit): Promise<RelayReply> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new DigestSendError('timeout', `No reply within ${DIGEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, DIGEST_TIMEOUT_MS);

    fetchReply(url, { ...init, signal: controller.signal })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

function assertDelivered({ status, json }: RelayReply): void {
  if (status < 200 || status > 299) {
    const reason = errorReplySchema.safeParse(json).data?.error ?? `HTTP ${status}`;
    throw new DigestSendError(status === 429 ? 'rateLimited' : 'refused', reason);
  }
  // A captive portal answers 200 with its own page.
  if (!successReplySchema.safeParse(json).success) {
    throw new DigestSendError('network', `The HTTP ${status} reply is not from the relay`);
  }
}

export function createRelayDigestSender(relayUrl: string): DigestSender {
  const digestsUrl = `${relayUrl.replace(/\/+$/, '')}/digests`;

  return {
    async send(to, subject, body, idempotencyKey = createIdempotencyKey()) {
      const reply = await fetchReplyWithTimeout(digestsUrl, {
        method: 'POST',
        credentials: 'omit',
        headers: { 'Content-Type': 'application/json', 'Idempotency-Key': idempotencyKey },
        body: JSON.stringify({ to, subject, body }),
      });
      assertDelivered(reply);
    },
  };
}
