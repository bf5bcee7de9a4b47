import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';
import { Hono } from 'hono';
import { stream } from 'hono/streaming';

import { DIGEST_LABELS, formatDigestBody } from '@/domain/digest/digestFormat';
import { DIGEST_TIMEOUT_MS } from '@/services/digestSender';
import { createRelayDigestSender } from '@/services/relayDigestSender';

import { LOOPBACK_HOST } from '../../../dev/server/localSmtpServer';
import { startHttpServer } from '../../../relay/src/httpServer';
import {
  DIGEST,
  REFUSE_RECIPIENT,
  serveApp,
  startTestRelay,
  waitForever,
  waitUntil,
} from './relayHarness';

function sendDigest(relayUrl: string, idempotencyKey?: string): Promise<void> {
  const sender = createRelayDigestSender(relayUrl);
  return sender.send(DIGEST.to, DIGEST.subject, DIGEST.body, idempotencyKey);
}

describe('createRelayDigestSender with the relay', () => {
  it('delivers a digest', async () => {
    const relay = await startTestRelay();

    await sendDigest(relay.url, randomUUID());

    expect(relay.messages).toMatchObject([{ recipients: [DIGEST.to], body: DIGEST.body }]);
  });

  it('accepts a relay URL with a trailing slash', async () => {
    const relay = await startTestRelay();

    await sendDigest(`${relay.url}/`);

    expect(relay.messages).toHaveLength(1);
  });

  it('creates a new key for each call that passes none', async () => {
    const relay = await startTestRelay();

    await sendDigest(relay.url);
    await sendDigest(relay.url);

    expect(relay.messages).toHaveLength(2);
  });

  it('delivered, reply lost, retried: two requests, one email', async () => {
    const relay = await startTestRelay();
    let requestCount = 0;
    const proxyUrl = await serveApp(
      new Hono().post('/digests', async ({ req, env }) => {
        const response = await fetch(`${relay.url}/digests`, {
          method: 'POST',
          headers: req.raw.headers,
          body: await req.text(),
        });
        requestCount += 1;
        if (requestCount === 1) env.incoming.socket.destroy();
        return response;
      }),
    );
    const idempotencyKey = randomUUID();
    await expect(sendDigest(proxyUrl, idempotencyKey)).rejects.toMatchObject({ code: 'network' });

    await sendDigest(proxyUrl, idempotencyKey);

    expect(requestCount).toBe(2);
    expect(relay.messages).toHaveLength(1);
  });

  it('delivers any digest that the app can format, unchanged', async () => {
    const relay = await startTestRelay({
      environment: { RECIPIENT_LIMIT_PER_DAY: '1000', CLIENT_LIMIT_PER_HOUR: '1000' },
    });
    const sender = createRelayDigestSender(relay.url);
    const label = fc.constantFrom(...DIGEST_LABELS);
    const summary = fc.record({
      runwayDays: fc.double({ min: 0 }),
      readinessScore: fc.nat(100),
      limitingSupplyLabel: label,
      suggestedSupplyLabel: label,
      expiringCount: fc.nat(),
    });

    await fc.assert(
      fc.asyncProperty(summary.map(formatDigestBody), async (body) => {
        await sender.send(DIGEST.to, DIGEST.subject, body);

        expect(relay.messages.at(-1)?.body).toBe(body);
      }),
      { numRuns: 30 },
    );
  });

  it("rejects with the relay's reason after a refusal", async () => {
    const relay = await startTestRelay({ smtp: REFUSE_RECIPIENT });

    await expect(sendDigest(relay.url)).rejects.toMatchObject({
      name: 'DigestSendError',
      code: 'refused',
      message: 'The mail server refused the email (code 550).',
    });
  });

  it('rejects with rateLimited after a 429', async () => {
    const relay = await startTestRelay({ environment: { RECIPIENT_LIMIT_PER_DAY: '1' } });
    await sendDigest(relay.url);

    await expect(sendDigest(relay.url)).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

describe('createRelayDigestSender on a faulty network', () => {
  afterEach(() => jest.useRealTimers());

  it('rejects with network when the connection is refused', async () => {
    const server = await startHttpServer(new Hono(), LOOPBACK_HOST, 0);
    await server.stop();

    const result = sendDigest(`http://${LOOPBACK_HOST}:${server.port}`);

    await expect(result).rejects.toMatchObject({ code: 'network' });
  });

  it.each(['<h1>Sign in to Wi-Fi</h1>', '{"status":"login"}', ''])(
    'rejects with network when a captive portal answers 200 with "%s"',
    async (page) => {
      const portalUrl = await serveApp(new Hono().all('*', (context) => context.html(page)));

      await expect(sendDigest(portalUrl)).rejects.toMatchObject({ code: 'network' });
    },
  );

  it("rejects with the status, not the page, after a proxy's error", async () => {
    const proxyUrl = await serveApp(
      new Hono().all('*', (context) => context.html('<h1>Bad Gateway</h1>', 502)),
    );

    await expect(sendDigest(proxyUrl)).rejects.toMatchObject({
      code: 'refused',
      message: 'HTTP 502',
    });
  });

  it.each([
    ['headers never arrive', waitForever],
    ['body never ends', (context) => stream(context, (body) => body.write('{').then(waitForever))],
  ])('rejects with timeout after 15 s when the response %s', async (_name, handler) => {
    const handleRequest = jest.fn(handler);
    const serverUrl = await serveApp(new Hono().all('*', handleRequest));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const result = sendDigest(serverUrl);
    await waitUntil(() => handleRequest.mock.calls.length === 1);

    jest.advanceTimersByTime(DIGEST_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });
});
