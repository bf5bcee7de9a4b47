import { z } from 'zod';

import { normalizePassphrase } from '@/domain/passphrase';
import { countCodePoints } from '@/domain/text';

export const MIN_PASSPHRASE_LENGTH = 8;

/** A passphrase is never trimmed: its spaces are part of it. */
export const newPassphraseFormSchema = z
  .object({
    passphrase: z
      .string()
      .refine(
        (text) => countCodePoints(text) >= MIN_PASSPHRASE_LENGTH,
        `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
      ),
    confirmation: z.string(),
  })
  .refine(
    ({ passphrase, confirmation }) =>
      normalizePassphrase(passphrase) === normalizePassphrase(confirmation),
    {
      path: ['confirmation'],
      message: 'The two passphrases do not match.',
    },
  );

export const passphraseFormSchema = z.object({
  passphrase: z.string().min(1, 'Enter the passphrase.'),
});
