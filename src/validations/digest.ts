import { z } from 'zod';

import { digestRecipientSchema } from '@/domain/digest/digestFormat';

export const digestFormSchema = z.object({
  email: z.string().trim().pipe(digestRecipientSchema),
  weekday: z.int().min(0).max(6),
});

export type DigestFormValues = z.output<typeof digestFormSchema>;
