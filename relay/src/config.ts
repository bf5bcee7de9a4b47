import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

import type { RateLimits } from './rateLimiter';
import { parseSmtpUrl, type SmtpEndpoint } from './smtpUrl';

/** Covers DNS, connecting, TLS and the whole SMTP exchange, and ends before the app's 15 s. */
const SMTP_TIMEOUT_MS = 10_000;

export interface RelayConfig {
  host: string;
  port: number;
  smtpEndpoint: SmtpEndpoint;
  smtpTimeoutMs: number;
  mailFrom: string;
  trustedProxyCount: number;
  rateLimits: RateLimits;
}

const requiredText = z.string('is not set');

function isSingleMailbox(text: string): boolean {
  const mailboxes = parseAddresses(text, { flatten: true });
  return mailboxes.length === 1 && /^\S+@\S+$/.test(mailboxes[0]?.address ?? '');
}

function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  const message = `must be an integer from ${min} to ${max}`;
  return requiredText
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => value >= min && value <= max, message);
}

const limitSchema = createIntegerSchema(1, 1_000_000);

const environmentSchema = z.object({
  PORT: createIntegerSchema(0, 65_535),
  SMTP_URL: requiredText
    .transform(parseSmtpUrl)
    .pipe(z.custom<SmtpEndpoint>(Boolean, 'must be smtp[s]://[user:password@]host[:port]')),
  MAIL_FROM: requiredText.refine(isSingleMailbox, 'must be one address or "Name <address>"'),
  HOST: z.string().default('0.0.0.0'),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  RECIPIENT_LIMIT_PER_DAY: limitSchema.default(10),
  CLIENT_LIMIT_PER_HOUR: limitSchema.default(30),
  TOTAL_LIMIT_PER_HOUR: limitSchema.default(1_000),
});

/** Throws an error that names every invalid setting. It omits values: one is a password. */
export function parseConfig(environment: Record<string, string | undefined>): RelayConfig {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data: settings, error } = environmentSchema.safeParse(
    Object.fromEntries(nonEmptyEntries),
  );
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(problems.join('; '));
  }

  return {
    host: settings.HOST,
    port: settings.PORT,
    smtpEndpoint: settings.SMTP_URL,
    smtpTimeoutMs: SMTP_TIMEOUT_MS,
    mailFrom: settings.MAIL_FROM,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    rateLimits: {
      recipientPerDay: settings.RECIPIENT_LIMIT_PER_DAY,
      clientPerHour: settings.CLIENT_LIMIT_PER_HOUR,
      totalPerHour: settings.TOTAL_LIMIT_PER_HOUR,
    },
  };
}
