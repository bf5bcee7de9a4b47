import { randomUUID } from 'node:crypto';

import { createSmtpError, postDigest, startTestRelay, waitForever } from './relayHarness';

const idempotencyKey = randomUUID();

describe('Idempotency-Key', () => {
  it('answers a repeated request with the same success and one email', async () => {
    const relay = await startTestRelay();
    const firstReply = await postDigest(relay.url, { idempotencyKey });

    const secondReply = await postDigest(relay.url, { idempotencyKey });

    expect(secondReply).toMatchObject({ status: 200, json: firstReply.json });
    expect(relay.messages).toHaveLength(1);
  });

  it('answers concurrent requests with success and one email', async () => {
    const relay = await startTestRelay();

    const replies = await Promise.all(
      Array.from({ length: 20 }, () => postDigest(relay.url, { idempotencyKey })),
    );

    expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(200));
    expect(relay.messages).toHaveLength(1);
  });

  it('ignores the case of the key', async () => {
    const relay = await startTestRelay();
    await postDigest(relay.url, { idempotencyKey });

    await postDigest(relay.url, { idempotencyKey: idempotencyKey.toUpperCase() });

    expect(relay.messages).toHaveLength(1);
  });

  it('sends the same digest again under a new key', async () => {
    const relay = await startTestRelay();
    await postDigest(relay.url);

    await postDigest(relay.url);

    expect(relay.messages).toHaveLength(2);
  });

  it('answers 422 to a used key with another payload', async () => {
    const relay = await startTestRelay();
    await postDigest(relay.url, { idempotencyKey });

    const reply = await postDigest(relay.url, { idempotencyKey, fields: { to: 'b@example.test' } });

    expect(reply.status).toBe(422);
    expect(relay.messages).toHaveLength(1);
  });

  it('frees the key after an SMTP refusal', async () => {
    const onRcptTo = jest
      .fn((_address, _session, callback) => callback())
      .mockImplementationOnce((_address, _session, callback) =>
        callback(createSmtpError(451, 'Try later')),
      );
    const relay = await startTestRelay({ smtp: { onRcptTo } });
    await postDigest(relay.url, { idempotencyKey });

    const reply = await postDigest(relay.url, { idempotencyKey });

    expect(reply.status).toBe(200);
    expect(relay.messages).toHaveLength(1);
  });

  it('frees the key after a timeout before the message data', async () => {
    const onRcptTo = jest
      .fn((_address, _session, callback) => callback())
      .mockImplementationOnce(() => {});
    const relay = await startTestRelay({ smtp: { onRcptTo }, smtpTimeoutMs: 1_500 });
    await postDigest(relay.url, { idempotencyKey });

    const reply = await postDigest(relay.url, { idempotencyKey });

    expect(reply.status).toBe(200);
  });

  it('does not resend a message that the SMTP server received but never confirmed', async () => {
    const relay = await startTestRelay({
      smtp: { beforeReply: waitForever },
      smtpTimeoutMs: 1_500,
    });
    await postDigest(relay.url, { idempotencyKey });

    const reply = await postDigest(relay.url, { idempotencyKey });

    expect(reply.status).toBe(504);
    expect(relay.messages).toHaveLength(1);
  });

  it('answers a delivered key with success after the limit is reached', async () => {
    const relay = await startTestRelay({ environment: { RECIPIENT_LIMIT_PER_DAY: '1' } });
    await postDigest(relay.url, { idempotencyKey });

    const reply = await postDigest(relay.url, { idempotencyKey });

    expect(reply.status).toBe(200);
  });

  it('uses no quota for a repeated request', async () => {
    const relay = await startTestRelay({ environment: { RECIPIENT_LIMIT_PER_DAY: '2' } });
    await postDigest(relay.url, { idempotencyKey });
    await postDigest(relay.url, { idempotencyKey });

    const reply = await postDigest(relay.url);

    expect(reply.status).toBe(200);
  });

  it('frees the key after a 429', async () => {
    const relay = await startTestRelay({ environment: { RECIPIENT_LIMIT_PER_DAY: '1' } });
    await postDigest(relay.url);
    await postDigest(relay.url, { idempotencyKey });

    const reply = await postDigest(relay.url, { idempotencyKey, fields: { to: 'b@example.test' } });

    expect(reply.status).toBe(200);
  });
});
