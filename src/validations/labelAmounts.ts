import { z } from 'zod';

import { amountSchema, createNumberField, positiveAmountSchema } from './fields';

/** Two numbers from a package label whose product is the content of the package. */
export interface LabelAmounts<Value> {
  /** The calories per 100 g or per serving, or the size of one bottle. */
  rate: Value;
  /** The weight, or the number of servings or bottles. */
  multiplier: Value;
}

export function createLabelAmountsSchema(
  languageTag: string,
): z.ZodType<LabelAmounts<number>, LabelAmounts<string>> {
  return z.object({
    rate: createNumberField(languageTag, amountSchema),
    multiplier: createNumberField(languageTag, positiveAmountSchema),
  });
}
