import { randomUUID } from 'node:crypto';

import { DIGEST, MAIL_FROM, postDigest, REFUSE_RECIPIENT, startTestRelay } from './relayHarness';

describe('GET /health', () => {
  it('answers 200', async () => {
    const relay = await startTestRelay();

    const response = await fetch(`${relay.url}/health`);

    expect(response.status).toBe(200);
  });
});

describe('POST /digests', () => {
  it('mails the exact digest to its recipient', async () => {
    const relay = await startTestRelay();

    const reply = await postDigest(relay.url);

    expect(reply).toMatchObject({ status: 200, json: { status: 'sent' } });
    expect(relay.messages).toMatchObject([
      { from: MAIL_FROM, recipients: [DIGEST.to], subject: DIGEST.subject, body: DIGEST.body },
    ]);
  });

  it.each(["o'brien@example.test", 'Sam.Lee+home@mail.example.test', '-_@a-b.example.test'])(
    'passes the recipient %s to SMTP unchanged',
    async (to) => {
      const relay = await startTestRelay();

      await postDigest(relay.url, { fields: { to } });

      expect(relay.messages[0]?.recipients).toEqual([to]);
    },
  );

  it.each([
    ['a missing recipient', { fields: { to: undefined } }],
    ['a recipient array', { fields: { to: [DIGEST.to] } }],
    ['two recipients', { fields: { to: 'a@example.test, b@example.test' } }],
    ['a header in the recipient', { fields: { to: 'a@example.test\r\nBcc: b@example.test' } }],
    ['another subject', { fields: { subject: 'Hello' } }],
    ['text after the body', { fields: { body: `${DIGEST.body}\nHello` } }],
    ['an unknown label', { fields: { body: DIGEST.body.replace('Water', 'Hello') } }],
    ['an unknown field', { fields: { bcc: 'b@example.test' } }],
    ['malformed JSON', { rawBody: '{"to":' }],
    ['JSON null', { rawBody: 'null' }],
    ['another content type', { headers: { 'Content-Type': 'text/plain' } }],
    ['an empty key', { idempotencyKey: '' }],
    ['a key that is not a UUID', { idempotencyKey: 'abc' }],
  ])('answers 400 to %s and sends nothing', async (_name, options) => {
    const relay = await startTestRelay();

    const reply = await postDigest(relay.url, options);

    expect(reply).toMatchObject({ status: 400, json: { error: expect.any(String) } });
    expect(relay.messages).toEqual([]);
  });

  it.each([
    [2048, 200],
    [2049, 413],
  ])('answers a %i-byte request with %i', async (byteCount, expectedStatus) => {
    const relay = await startTestRelay();

    const reply = await postDigest(relay.url, {
      rawBody: JSON.stringify(DIGEST).padEnd(byteCount),
    });

    expect(reply.status).toBe(expectedStatus);
  });

  it.each([
    [2048, 200],
    [2049, 413],
  ])('answers a chunked %i-byte request with %i', async (byteCount, expectedStatus) => {
    const relay = await startTestRelay();

    const response = await fetch(`${relay.url}/digests`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Idempotency-Key': randomUUID() },
      body: new Blob([JSON.stringify(DIGEST).padEnd(byteCount)]).stream(),
      duplex: 'half',
    });

    expect(response.status).toBe(expectedStatus);
  });

  it('allows no cross-origin requests', async () => {
    const relay = await startTestRelay();

    const reply = await postDigest(relay.url, { headers: { Origin: 'http://localhost:8081' } });

    expect(reply.headers.get('Access-Control-Allow-Origin')).toBeNull();
  });

  it('logs no address or body, even when the SMTP reply quotes the recipient', async () => {
    const relay = await startTestRelay({ smtp: REFUSE_RECIPIENT });

    await postDigest(relay.url);

    expect(relay.logEntries).toEqual([
      { event: 'smtpFailure', errorCode: 'EENVELOPE', smtpReplyCode: 550 },
      { event: 'digestRequest', status: 502, durationMs: expect.any(Number) },
    ]);
  });
});
