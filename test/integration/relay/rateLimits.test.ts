import { postDigest, startTestRelay } from './relayHarness';

function postFrom(relayUrl: string, forwardedFor: string) {
  return postDigest(relayUrl, { headers: { 'X-Forwarded-For': forwardedFor } });
}

describe('rate limits', () => {
  it.each(['RECIPIENT_LIMIT_PER_DAY', 'CLIENT_LIMIT_PER_HOUR', 'TOTAL_LIMIT_PER_HOUR'])(
    'admits exactly %s concurrent digests',
    async (setting) => {
      const relay = await startTestRelay({ environment: { [setting]: '2' } });

      const replies = await Promise.all(Array.from({ length: 5 }, () => postDigest(relay.url)));

      expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 429, 429, 429]);
      expect(relay.messages).toHaveLength(2);
    },
  );

  it('gives the remaining window in Retry-After', async () => {
    const relay = await startTestRelay({ environment: { CLIENT_LIMIT_PER_HOUR: '1' } });
    await postDigest(relay.url);

    const reply = await postDigest(relay.url);

    expect(Number(reply.headers.get('Retry-After'))).toBeCloseTo(3600, -2);
  });

  it.each([
    ['sam@example.test', 'SAM@Example.Test', 429],
    ['sam@example.test', 'sam+1@example.test', 429],
    ['samlee@gmail.com', 'sam.lee@googlemail.com', 429],
    ['samlee@example.test', 'sam.lee@example.test', 200],
  ])('after a digest to %s, answers one to %s with %i', async (first, second, expectedStatus) => {
    const relay = await startTestRelay({ environment: { RECIPIENT_LIMIT_PER_DAY: '1' } });
    await postDigest(relay.url, { fields: { to: first } });

    const reply = await postDigest(relay.url, { fields: { to: second } });

    expect(reply.status).toBe(expectedStatus);
  });

  it('uses none of the total quota for a request that another limit refuses', async () => {
    const relay = await startTestRelay({
      environment: { RECIPIENT_LIMIT_PER_DAY: '1', TOTAL_LIMIT_PER_HOUR: '2' },
    });
    await postDigest(relay.url);
    await postDigest(relay.url);

    const reply = await postDigest(relay.url, { fields: { to: 'b@example.test' } });

    expect(reply.status).toBe(200);
  });

  it('ignores X-Forwarded-For when no proxy is configured', async () => {
    const relay = await startTestRelay({ environment: { CLIENT_LIMIT_PER_HOUR: '1' } });
    await postFrom(relay.url, '192.0.2.1');

    const reply = await postFrom(relay.url, '192.0.2.2');

    expect(reply.status).toBe(429);
  });

  it.each([
    ['separates IPv4 clients', '192.0.2.1', '192.0.2.2', 200],
    ['ignores entries from the client', '192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
    ['uses the socket address for an invalid entry', 'first', 'second', 429],
    ['joins addresses of one IPv6 /64', '2001:db8::1', '2001:0DB8:0:0:a:b:c:d', 429],
    ['separates IPv6 /64 prefixes', '2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['joins an IPv4 address and its mapped form', '192.0.2.1', '::ffff:192.0.2.1', 429],
    ['separates IPv4-mapped clients', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
    ['ignores an IPv6 zone', 'fe80::1%eth0', 'fe80::2', 429],
  ])('behind one proxy, %s', async (_name, first, second, expectedStatus) => {
    const relay = await startTestRelay({
      environment: { CLIENT_LIMIT_PER_HOUR: '1', TRUSTED_PROXY_COUNT: '1' },
    });
    await postFrom(relay.url, first);

    const reply = await postFrom(relay.url, second);

    expect(reply.status).toBe(expectedStatus);
  });

  it('behind two proxies, counts the second entry from the right', async () => {
    const relay = await startTestRelay({
      environment: { CLIENT_LIMIT_PER_HOUR: '1', TRUSTED_PROXY_COUNT: '2' },
    });
    await postFrom(relay.url, '192.0.2.1, 198.51.100.1');

    const reply = await postFrom(relay.url, '192.0.2.1, 198.51.100.2');

    expect(reply.status).toBe(429);
  });
});
