import { z } from 'zod';

import type { NoteContent } from '@/domain/vaultNotes';

import { freeTextSchema, shortTextSchema } from './fields';

export const noteFormSchema = z.object({
  title: shortTextSchema.min(1, 'Enter a title.'),
  body: freeTextSchema,
}) satisfies z.ZodType<NoteContent>;

/** Has no length rules, because a draft is autosaved exactly as typed. */
const storedContentSchema = z.object({ title: z.string(), body: z.string() });

/** Returns null unless `plaintext` is the UTF-8 JSON of a note. */
export function parseNoteContent(plaintext: Uint8Array): NoteContent | null {
  try {
    return storedContentSchema.parse(JSON.parse(new TextDecoder().decode(plaintext)));
  } catch {
    return null;
  }
}
