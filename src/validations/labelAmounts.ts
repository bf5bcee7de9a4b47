import { z } from 'zod';

import { amountSchema, createNumberField, positiveAmountSchema } from './fields';

/** The two numbers that a package label gives, such as calories per serving and servings. */
export interface LabelAmounts<Value> {
  first: Value;
  second: Value;
}

export function createLabelAmountsSchema(
  languageTag: string,
): z.ZodType<LabelAmounts<number>, LabelAmounts<string>> {
  return z.object({
    first: createNumberField(languageTag, amountSchema),
    second: createNumberField(languageTag, positiveAmountSchema),
  });
}
