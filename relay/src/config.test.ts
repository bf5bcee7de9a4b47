import { DIGEST_TIMEOUT_MS } from '@/services/digestSender';

import { parseConfig } from './config';

const ENVIRONMENT = {
  PORT: '8080',
  SMTP_URL: 'smtp://mail.example.test',
  MAIL_FROM: 'digest@example.test',
};

describe('parseConfig', () => {
  it('names every missing setting', () => {
    expect(() => parseConfig({ PORT: '' })).toThrow(
      'PORT is not set; SMTP_URL is not set; MAIL_FROM is not set',
    );
  });

  it.each([
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['SMTP_URL', 'mail.example.test'],
    ['SMTP_URL', 'https://mail.example.test'],
    ['SMTP_URL', 'smtp://user:100%@mail.example.test'],
    ['MAIL_FROM', 'Tideover'],
    ['MAIL_FROM', 'a@example.test, b@example.test'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['TOTAL_LIMIT_PER_HOUR', '0'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must be`);
  });

  it('keeps the password out of the error for an invalid SMTP_URL', () => {
    expect(() => parseConfig({ ...ENVIRONMENT, SMTP_URL: 'http://user:secret@host' })).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining('secret') }),
    );
  });

  it.each([
    ['smtp://mail.example.test', { port: 587, isImplicitTls: false, credentials: null }],
    ['smtps://mail.example.test', { port: 465, isImplicitTls: true }],
    ['smtp://[2001:db8::1]:25', { host: '2001:db8::1', port: 25 }],
  ])('reads the endpoint of %s', (smtpUrl, expectedEndpoint) => {
    const config = parseConfig({ ...ENVIRONMENT, SMTP_URL: smtpUrl });

    expect(config.smtpEndpoint).toMatchObject(expectedEndpoint);
  });

  it("sets an SMTP timeout that ends before the app's timeout", () => {
    expect(parseConfig(ENVIRONMENT).smtpTimeoutMs).toBeLessThan(DIGEST_TIMEOUT_MS);
  });
});
