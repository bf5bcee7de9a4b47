import { createInboxApp } from '../../../dev/server/inboxApp';
import { startLocalMailStack } from '../../../dev/server/localMailStack';
import { parseReceivedMessage } from '../../../dev/server/receivedMessage';
import { DIGEST, postDigest, stopAfterTest } from './relayHarness';

describe('startLocalMailStack', () => {
  it('shows a relayed digest on the inbox page', async () => {
    const stack = stopAfterTest(await startLocalMailStack());
    await postDigest(stack.relayUrl);

    const response = await fetch(stack.inboxUrl);

    expect(await response.text()).toContain(DIGEST.body);
  });

  it('lists a relayed digest as JSON', async () => {
    const stack = stopAfterTest(await startLocalMailStack());
    await postDigest(stack.relayUrl);

    const response = await fetch(`${stack.inboxUrl}/messages`);

    expect(await response.json()).toMatchObject([{ recipients: [DIGEST.to], body: DIGEST.body }]);
  });

  it.each([
    ['http://localhost:8081', 'http://localhost:8081'],
    ['https://example.test', null],
  ])('answers a preflight from %s with the allowed origin %s', async (origin, expectedOrigin) => {
    const stack = stopAfterTest(await startLocalMailStack());

    const response = await fetch(`${stack.relayUrl}/digests`, {
      method: 'OPTIONS',
      headers: { Origin: origin, 'Access-Control-Request-Method': 'POST' },
    });

    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
  });

  it('lets the preview read a reply', async () => {
    const stack = stopAfterTest(await startLocalMailStack());

    const reply = await postDigest(stack.relayUrl, { headers: { Origin: 'http://127.0.0.1:80' } });

    expect(reply.headers.get('Access-Control-Allow-Origin')).toBe('http://127.0.0.1:80');
  });

  it.each(['relayPort', 'smtpPort', 'inboxPort'])('rejects when %s is in use', async (option) => {
    const stack = stopAfterTest(await startLocalMailStack());
    const usedPort = Number(new URL(stack.relayUrl).port);

    await expect(startLocalMailStack({ [option]: usedPort })).rejects.toMatchObject({
      code: 'EADDRINUSE',
    });
  });
});

describe('the inbox', () => {
  it('escapes markup in a message', async () => {
    const message = parseReceivedMessage('Subject: <b>A</b>\r\n\r\n<b>B</b>\r\n', ['<b>C</b>']);

    const response = await createInboxApp([message]).request('/');

    expect(await response.text()).not.toContain('<b>');
  });

  it('decodes a quoted-printable body', () => {
    const source = 'Content-Transfer-Encoding: quoted-printable\r\n\r\nCr=C3=A8=\r\nme\r\n';

    expect(parseReceivedMessage(source, []).body).toBe('Crème');
  });
});
