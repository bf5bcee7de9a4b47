import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { parseReceivedMessage, type ReceivedMessage } from './receivedMessage';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LocalSmtpOptions extends SMTPServerOptions {
  port?: number;
  /** Runs after a message is stored. The server replies when it settles; a rejection refuses. */
  beforeReply?: () => Promise<void>;
}

export interface LocalSmtpServer {
  url: string;
  /** Oldest first. The array grows as messages arrive. */
  messages: readonly ReceivedMessage[];
  stop(): Promise<void>;
}

/** Stores every message in memory and forwards none. */
export async function startLocalSmtpServer({
  port = 0,
  beforeReply,
  ...serverOptions
}: LocalSmtpOptions = {}): Promise<LocalSmtpServer> {
  const messages: ReceivedMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      text(stream)
        .then((source) => messages.push(parseReceivedMessage(source, recipients)))
        .then(beforeReply)
        .then(() => callback(), callback);
    },
    ...serverOptions,
  });
  // A client that drops its connection raises 'error', which would end the process if unhandled.
  server.on('error', () => {});

  const socketServer = server.listen(port, LOOPBACK_HOST);
  await once(socketServer, 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${(socketServer.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
