const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Maps the common spellings of one mailbox to one rate limit key. Mail goes to the original. */
export function normalizeRecipient(address: string): string {
  const [localPart = '', domain = ''] = address.toLowerCase().split('@');
  const mailbox = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `${mailbox.replaceAll('.', '')}@gmail.com`
    : `${mailbox}@${domain}`;
}
