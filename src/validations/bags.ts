import { z } from 'zod';

import { BAG_TEMPLATE_KEYS, type BagItem, type GoBag } from '@/types/bags';

import { amountSchema, createNumberField, nameSchema, timestampSchema } from './fields';

/** Validates stored values, as in a backup. */
export const goBagSchema = z.object({
  name: nameSchema,
  template: z.enum(BAG_TEMPLATE_KEYS),
  createdAt: timestampSchema,
}) satisfies z.ZodType<Omit<GoBag, 'id'>>;

/** Validates stored values, as in a backup. */
export const bagItemSchema = z.object({
  bagId: z.int(),
  name: nameSchema,
  qty: amountSchema.int('Enter a whole number.'),
  packed: z.boolean(),
  sort: z.int(),
}) satisfies z.ZodType<Omit<BagItem, 'id'>>;

export const bagNameFormSchema = goBagSchema.pick({ name: true });

export function createBagItemFormSchema(
  languageTag: string,
): z.ZodType<Pick<BagItem, 'name' | 'qty'>, { name: string; qty: string }> {
  return z.object({
    name: bagItemSchema.shape.name,
    qty: createNumberField(languageTag, bagItemSchema.shape.qty),
  });
}
