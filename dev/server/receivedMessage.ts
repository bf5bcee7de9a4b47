export interface ReceivedMessage {
  from: string;
  /** The envelope recipients. */
  recipients: string[];
  subject: string;
  /** Decoded, with `\n` line endings and no final newline. */
  body: string;
  /** ISO 8601. */
  receivedAt: string;
}

function getHeader(headerBlock: string, name: string): string {
  const unfoldedHeaders = headerBlock.replace(/\n[ \t]+/g, ' ');
  return new RegExp(`^${name}: *(.*)$`, 'im').exec(unfoldedHeaders)?.[1] ?? '';
}

function decodeQuotedPrintable(text: string): string {
  const byteString = text
    .replaceAll('=\n', '')
    .replace(/=([0-9A-F]{2})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(byteString, 'latin1').toString();
}

/** Reads what the relay sends: one text part, in 7bit or quoted-printable encoding. */
export function parseReceivedMessage(source: string, recipients: string[]): ReceivedMessage {
  const [headerBlock = '', ...paragraphs] = source.replaceAll('\r\n', '\n').split('\n\n');
  const content = paragraphs.join('\n\n');
  const isEncoded = getHeader(headerBlock, 'Content-Transfer-Encoding') === 'quoted-printable';

  return {
    from: getHeader(headerBlock, 'From'),
    recipients,
    subject: getHeader(headerBlock, 'Subject'),
    body: (isEncoded ? decodeQuotedPrintable(content) : content).replace(/\n$/, ''),
    receivedAt: new Date().toISOString(),
  };
}
