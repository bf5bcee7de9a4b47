import { getConnInfo } from '@hono/node-server/conninfo';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { getClientAddress } from './clientAddress';
import type { RelayConfig } from './config';
import { createDeliverer } from './delivery';
import { MAX_REQUEST_BYTES, parseDigestRequest } from './digestRequest';
import type { Log } from './log';
import { createMailer } from './mailer';
import { createRateLimiter } from './rateLimiter';
import { createDeliveryResponse, createErrorResponse } from './responses';

export function createRelayApp(config: RelayConfig, log: Log): Hono {
  const consumeQuota = createRateLimiter(config.rateLimits);
  const deliverDigest = createDeliverer(consumeQuota, createMailer(config, log));
  const limitBodySize = bodyLimit({
    maxSize: MAX_REQUEST_BYTES,
    onError: () => createErrorResponse(413, 'The message is too large.'),
  });
  const app = new Hono();

  app.get('/health', (context) => context.json({ status: 'ok' }));

  app.use('/digests', async (context, next) => {
    const startedAtMs = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startedAtMs);
    log({ event: 'digestRequest', status: context.res.status, durationMs });
  });

  app.post('/digests', limitBodySize, async (context) => {
    // A socket that has already closed has no remote address.
    const clientAddress = getClientAddress(
      getConnInfo(context).remote.address ?? 'unknown',
      context.req.header('X-Forwarded-For'),
      config.trustedProxyCount,
    );

    const parsed = await parseDigestRequest(context.req.raw);
    if ('reason' in parsed) return createErrorResponse(400, parsed.reason);
    return createDeliveryResponse(await deliverDigest(parsed.request, clientAddress));
  });

  app.notFound(() => createErrorResponse(404, 'The email service was not found.'));

  app.onError((error) => {
    log({ event: 'internalError', errorCode: error.name });
    return createErrorResponse(500, 'The email service had a problem.');
  });

  return app;
}
