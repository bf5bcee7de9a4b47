import { createTransport, type NodemailerError, type SMTPTransportOptions } from 'nodemailer';

import type { RelayConfig } from './config';
import type { Digest } from './digestRequest';
import type { Log } from './log';
import type { SmtpEndpoint } from './smtpUrl';

export type MailResult =
  | { type: 'sent' }
  | { type: 'refused'; smtpReplyCode: number }
  /** No message data reached the server. */
  | { type: 'unreachable' }
  /** The server has the whole message but did not answer, so it may still deliver it. */
  | { type: 'unconfirmed' };

export type SendMail = (digest: Digest) => Promise<MailResult>;

function getTransportOptions(endpoint: SmtpEndpoint): SMTPTransportOptions {
  return {
    host: endpoint.host,
    port: endpoint.port,
    secure: endpoint.isImplicitTls,
    auth: endpoint.credentials ?? undefined,
    requireTLS: endpoint.credentials !== null,
  };
}

export function createMailer(config: RelayConfig, log: Log): SendMail {
  const transportOptions = getTransportOptions(config.smtpEndpoint);

  return async ({ to, subject, body }) => {
    let isMessageTransmitted = false;

    // A transporter is only configuration; one per message scopes the plugin to that message.
    const transporter = createTransport(transportOptions).use('stream', (mail, done) => {
      // The connection reads this stream only after the server has accepted the DATA command.
      mail.message.processFunc((stream) => stream.once('end', () => (isMessageTransmitted = true)));
      done();
    });

    try {
      await transporter.sendMail({
        from: config.mailFrom,
        to,
        subject,
        text: body,
        headers: { 'Auto-Submitted': 'auto-generated' },
        signal: AbortSignal.timeout(config.smtpTimeoutMs),
      });
      return { type: 'sent' };
    } catch (error) {
      const { code: errorCode, responseCode: smtpReplyCode } = error as NodemailerError;
      log({ event: 'smtpFailure', errorCode, smtpReplyCode });
      if (smtpReplyCode !== undefined) return { type: 'refused', smtpReplyCode };
      return { type: isMessageTransmitted ? 'unconfirmed' : 'unreachable' };
    }
  };
}
