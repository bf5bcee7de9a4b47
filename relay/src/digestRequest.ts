import { z } from 'zod';

import {
  DIGEST_SUBJECT,
  digestRecipientSchema,
  isValidDigestBody,
} from '@/domain/digest/digestFormat';

export const MAX_REQUEST_BYTES = 2048;

const digestSchema = z.strictObject({
  to: digestRecipientSchema,
  subject: z.literal(DIGEST_SUBJECT),
  body: z.string().refine(isValidDigestBody),
});

const digestRequestSchema = z.object({
  idempotencyKey: z.guid().toLowerCase(),
  digest: digestSchema,
});

export type Digest = z.infer<typeof digestSchema>;
export type DigestRequest = z.infer<typeof digestRequestSchema>;

type ParseResult = { request: DigestRequest } | { reason: string };

/** The app shows these to the user. */
const REASONS_BY_PATH: Record<string, string> = {
  idempotencyKey: 'The request needs a UUID in its Idempotency-Key header.',
  'digest.to': 'That email address is not valid.',
};
const DEFAULT_REASON = 'The message is not a Tideover summary.';

export async function parseDigestRequest(request: Request): Promise<ParseResult> {
  const isJson = /^application\/json\s*(;|$)/i.test(request.headers.get('Content-Type') ?? '');
  const { data, error } = digestRequestSchema.safeParse({
    idempotencyKey: request.headers.get('Idempotency-Key'),
    digest: isJson ? await request.json().catch(() => null) : null,
  });
  if (data) return { request: data };

  const invalidPath = error.issues[0]?.path.join('.') ?? '';
  return { reason: REASONS_BY_PATH[invalidPath] ?? DEFAULT_REASON };
}
