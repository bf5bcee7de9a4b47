import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { Hono } from 'hono';

import { DIGEST_SUBJECT } from '@/domain/digest/digestFormat';

import {
  LOOPBACK_HOST,
  startLocalSmtpServer,
  type LocalSmtpOptions,
} from '../../../dev/server/localSmtpServer';
import { createRelayApp } from '../../../relay/src/app';
import { parseConfig } from '../../../relay/src/config';
import { startHttpServer } from '../../../relay/src/httpServer';
import type { LogEntry } from '../../../relay/src/log';

export const MAIL_FROM = 'Tideover <digest@tideover.test>';

export const DIGEST = {
  to: 'sam@example.test',
  subject: DIGEST_SUBJECT,
  body: [
    'Runway: 4.5 days',
    'Readiness score: 50 of 100',
    'Runs out first: Water',
    'Next to add: Food',
    'Expiring within 30 days: 2',
  ].join('\n'),
};

/** A self-signed certificate for 127.0.0.1. Its key protects nothing. */
const TLS_DIRECTORY = path.join(__dirname, '../../fixtures/smtpTls');
export const CERTIFICATE_PATH = path.join(TLS_DIRECTORY, 'certificate.pem');
export const TLS_OPTIONS = {
  cert: readFileSync(CERTIFICATE_PATH),
  key: readFileSync(path.join(TLS_DIRECTORY, 'key.pem')),
};

const runningServers: { stop(): Promise<void> }[] = [];

afterEach(async () => {
  await Promise.all(runningServers.splice(0).map((server) => server.stop()));
});

export function stopAfterTest<Server extends { stop(): Promise<void> }>(server: Server): Server {
  runningServers.push(server);
  return server;
}

export async function serveApp(app: Hono): Promise<string> {
  const server = stopAfterTest(await startHttpServer(app, LOOPBACK_HOST, 0));
  return `http://${LOOPBACK_HOST}:${server.port}`;
}

interface TestRelayOptions {
  smtp?: LocalSmtpOptions;
  environment?: Record<string, string>;
  smtpTimeoutMs?: number;
  transformSmtpUrl?: (smtpUrl: string) => string;
}

export async function startTestRelay({
  smtp,
  environment,
  smtpTimeoutMs,
  transformSmtpUrl = (smtpUrl) => smtpUrl,
}: TestRelayOptions = {}) {
  const smtpServer = stopAfterTest(await startLocalSmtpServer(smtp));
  const config = parseConfig({
    PORT: '0',
    SMTP_URL: transformSmtpUrl(smtpServer.url),
    MAIL_FROM,
    ...environment,
  });
  const logEntries: LogEntry[] = [];
  const app = createRelayApp(
    { ...config, smtpTimeoutMs: smtpTimeoutMs ?? config.smtpTimeoutMs },
    (entry) => logEntries.push(entry),
  );

  return { url: await serveApp(app), smtpServer, messages: smtpServer.messages, logEntries };
}

interface PostOptions {
  fields?: Record<string, unknown>;
  idempotencyKey?: string;
  headers?: Record<string, string>;
  rawBody?: string;
}

/** Posts a valid digest with a new key, except for what `options` overrides. */
export async function postDigest(relayUrl: string, options: PostOptions = {}) {
  const response = await fetch(`${relayUrl}/digests`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': options.idempotencyKey ?? randomUUID(),
      ...options.headers,
    },
    body: options.rawBody ?? JSON.stringify({ ...DIGEST, ...options.fields }),
  });
  return { status: response.status, headers: response.headers, json: await response.json() };
}

export function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

export const REFUSE_RECIPIENT: LocalSmtpOptions = {
  onRcptTo: ({ address }, _session, callback) =>
    callback(createSmtpError(550, `No mailbox for ${address}`)),
};

export function waitForever(): Promise<never> {
  return new Promise(() => {});
}

export async function waitUntil(condition: () => boolean, timeoutMs = 30_000): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!condition()) {
    if (Date.now() > deadlineMs) throw new Error(`condition was false for ${timeoutMs} ms`);
    await sleep(10);
  }
}
