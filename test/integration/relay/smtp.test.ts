import {
  postDigest,
  createSmtpError,
  REFUSE_RECIPIENT,
  startTestRelay,
  TLS_OPTIONS,
  waitForever,
} from './relayHarness';

function addCredentials(smtpUrl: string): string {
  return smtpUrl.replace('//', '//relay:secret@');
}

describe('SMTP failures', () => {
  it.each([
    ['recipient', REFUSE_RECIPIENT],
    ['message', { beforeReply: () => Promise.reject(createSmtpError(550, 'Spam')) }],
  ])('answers 502 with a short reason when the %s is refused', async (_name, smtp) => {
    const relay = await startTestRelay({ smtp });

    const reply = await postDigest(relay.url);

    expect(reply).toMatchObject({
      status: 502,
      json: { error: 'The mail server refused the email (code 550).' },
    });
  });

  it('answers 503 when the server is down', async () => {
    const relay = await startTestRelay();
    await relay.smtpServer.stop();

    const reply = await postDigest(relay.url);

    expect(reply.status).toBe(503);
  });

  it('answers 503 when the server never sends its greeting', async () => {
    const relay = await startTestRelay({ smtp: { onConnect: () => {} }, smtpTimeoutMs: 300 });

    const reply = await postDigest(relay.url);

    expect(reply.status).toBe(503);
  });

  it('applies the timeout to the whole exchange, not to each command', async () => {
    const replySlowly = (_address: unknown, _session: unknown, callback: () => void) =>
      setTimeout(callback, 400);
    const relay = await startTestRelay({
      smtp: { onMailFrom: replySlowly, onRcptTo: replySlowly },
      smtpTimeoutMs: 700,
    });

    const reply = await postDigest(relay.url);

    expect(reply.status).toBe(503);
  });

  it('answers 504 when the server receives the message and then stalls', async () => {
    const relay = await startTestRelay({
      smtp: { beforeReply: waitForever },
      smtpTimeoutMs: 1_500,
    });

    const reply = await postDigest(relay.url);

    expect(reply.status).toBe(504);
  });
});

describe('SMTP credentials', () => {
  it.each(['', '?requireTLS=false', '?ignoreTLS=true', '?opportunisticTLS=true'])(
    'are not sent to a server without TLS, with the query "%s"',
    async (query) => {
      const onAuth = jest.fn();
      const relay = await startTestRelay({
        smtp: { disabledCommands: ['STARTTLS'], allowInsecureAuth: true, onAuth },
        transformSmtpUrl: (smtpUrl) => addCredentials(smtpUrl) + query,
      });

      const reply = await postDigest(relay.url);

      expect(reply.status).toBe(502);
      expect(onAuth).not.toHaveBeenCalled();
    },
  );

  it('are not sent to a server with an untrusted certificate', async () => {
    const onAuth = jest.fn();
    const relay = await startTestRelay({
      smtp: { ...TLS_OPTIONS, disabledCommands: [], onAuth },
      transformSmtpUrl: (smtpUrl) => `${addCredentials(smtpUrl)}?tls.rejectUnauthorized=false`,
    });

    const reply = await postDigest(relay.url);

    expect(reply.status).toBe(503);
    expect(onAuth).not.toHaveBeenCalled();
  });
});
