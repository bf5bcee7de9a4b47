import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

/** The time that a client has to transmit its request. */
const REQUEST_TIMEOUT_MS = 10_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1_000;
/** No app waits longer than this for a reply. */
const STOP_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Refuses new connections and resolves once the requests in progress are answered. */
  stop(): Promise<void>;
}

async function stopServer(server: Server): Promise<void> {
  // `close` alone would wait for each keep-alive connection that is busy now to time out.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const stopTimer = setTimeout(() => server.closeAllConnections(), STOP_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(stopTimer);
}

export async function startHttpServer(app: Hono, host: string, port: number): Promise<HttpServer> {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS },
    getRequestListener(app.fetch),
  );
  await once(server.listen(port, host), 'listening');

  return { port: (server.address() as AddressInfo).port, stop: () => stopServer(server) };
}
