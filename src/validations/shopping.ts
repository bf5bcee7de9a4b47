import { z } from 'zod';

import { isExpired } from '@/domain/expiry';
import type { CalendarDate } from '@/types/primitives';

import { amountSchema, createExpiryField, createOptionalNumberField } from './fields';

export function createQuantityFormSchema(
  languageTag: string,
): z.ZodType<{ quantity: number | null }, { quantity: string }> {
  return z.object({ quantity: createOptionalNumberField(languageTag, amountSchema) });
}

export function createReplacementFormSchema(
  languageTag: string,
  today: CalendarDate,
): z.ZodType<{ expiresOn: CalendarDate | null }, { expiresOn: string }> {
  return z.object({
    expiresOn: createExpiryField(languageTag).refine(
      (expiresOn) => !isExpired({ expiresOn }, today),
      'That date has passed. Enter the date on the new package.',
    ),
  });
}
