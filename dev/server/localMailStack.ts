import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createRelayApp } from '../../relay/src/app';
import { parseConfig } from '../../relay/src/config';
import { startHttpServer } from '../../relay/src/httpServer';
import { createInboxApp } from './inboxApp';
import { LOOPBACK_HOST, startLocalSmtpServer } from './localSmtpServer';
import type { ReceivedMessage } from './receivedMessage';

const RATE_LIMIT = '100000';
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** 0, the default, selects a free port. */
export interface LocalMailPorts {
  relayPort?: number;
  smtpPort?: number;
  inboxPort?: number;
}

export interface LocalMailStack {
  relayUrl: string;
  smtpUrl: string;
  /** An HTML page; `/messages` under it returns `messages` as JSON. */
  inboxUrl: string;
  /** Oldest first. The array grows as messages arrive. */
  messages: readonly ReceivedMessage[];
  stop(): Promise<void>;
}

/** The real relay behind CORS, which only the browser preview needs. */
function createPreviewRelayApp(relayPort: number, smtpUrl: string): Hono {
  const config = parseConfig({
    PORT: String(relayPort),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Tideover <digest@tideover.test>',
    RECIPIENT_LIMIT_PER_DAY: RATE_LIMIT,
    CLIENT_LIMIT_PER_HOUR: RATE_LIMIT,
    TOTAL_LIMIT_PER_HOUR: RATE_LIMIT,
  });
  const relayApp = createRelayApp(config, () => {});

  return new Hono()
    .use(cors({ origin: (origin) => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null) }))
    .route('/', relayApp);
}

export async function startLocalMailStack({
  relayPort = 0,
  smtpPort = 0,
  inboxPort = 0,
}: LocalMailPorts = {}): Promise<LocalMailStack> {
  const smtpServer = await startLocalSmtpServer({ port: smtpPort });
  const runningServers: { stop(): Promise<void> }[] = [smtpServer];

  async function serveApp(app: Hono, port: number): Promise<string> {
    const server = await startHttpServer(app, LOOPBACK_HOST, port);
    runningServers.push(server);
    return `http://${LOOPBACK_HOST}:${server.port}`;
  }

  async function stop(): Promise<void> {
    for (const server of runningServers.toReversed()) await server.stop();
  }

  try {
    const relayUrl = await serveApp(createPreviewRelayApp(relayPort, smtpServer.url), relayPort);
    const inboxUrl = await serveApp(createInboxApp(smtpServer.messages), inboxPort);
    return { relayUrl, smtpUrl: smtpServer.url, inboxUrl, messages: smtpServer.messages, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
