import { z } from 'zod';

import { amountSchema, createOptionalNumberField } from './fields';

export function createQuantityFormSchema(
  languageTag: string,
): z.ZodType<{ quantity: number | null }, { quantity: string }> {
  return z.object({ quantity: createOptionalNumberField(languageTag, amountSchema) });
}
