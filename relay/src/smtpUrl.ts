const IMPLICIT_TLS_PORT = 465;
const SUBMISSION_PORT = 587;

export interface SmtpEndpoint {
  host: string;
  port: number;
  isImplicitTls: boolean;
  credentials: { user: string; pass: string } | null;
}

/**
 * Returns `null` for an invalid URL. The query is ignored on purpose: nodemailer would read it as
 * options, which can turn off TLS or certificate checks and turn on logging of whole messages.
 */
export function parseSmtpUrl(text: string): SmtpEndpoint | null {
  try {
    const { protocol, hostname, port, username, password } = new URL(text);
    if (!['smtp:', 'smtps:'].includes(protocol) || hostname === '') return null;

    const isImplicitTls = protocol === 'smtps:';
    const defaultPort = isImplicitTls ? IMPLICIT_TLS_PORT : SUBMISSION_PORT;
    const credentials = { user: decodeURIComponent(username), pass: decodeURIComponent(password) };
    return {
      host: hostname.replace(/^\[|\]$/g, ''),
      port: port === '' ? defaultPort : Number(port),
      isImplicitTls,
      credentials: username || password ? credentials : null,
    };
  } catch {
    return null;
  }
}
