import { z } from 'zod';

import { DEFAULT_UNIT } from '@/content/units';
import type { DateOrder, DecimalSeparator } from '@/domain/input/localeConventions';
import { isRunwayCategory } from '@/domain/runway';
import { getLitersPerVolumeUnit, normalizeUnit } from '@/domain/units';
import { SUPPLY_CATEGORIES, type SupplyFields, type SupplyInput } from '@/types/supplies';

import {
  amountSchema,
  calendarDateSchema,
  createExpiryField,
  createNumberField,
  createOptionalNumberField,
  freeTextSchema,
  isBlank,
  nameSchema,
  positiveAmountSchema,
  shortTextSchema,
} from './fields';

const categorySchema = z.enum(SUPPLY_CATEGORIES, 'Choose a category.');

/** Validates stored values, as in a backup. */
export const supplyFieldsSchema = z.object({
  name: nameSchema,
  category: categorySchema,
  quantity: amountSchema,
  unit: shortTextSchema,
  litersPerUnit: amountSchema.nullable(),
  kcalPerUnit: amountSchema.nullable(),
  expiresOn: calendarDateSchema.nullable(),
  targetQty: amountSchema.nullable(),
  hasCustomTarget: z.boolean(),
  fromPack: z.boolean(),
  catalogKey: shortTextSchema.nullable(),
  dailyUse: positiveAmountSchema.nullable(),
  storageLocation: shortTextSchema.nullable(),
  note: freeTextSchema.nullable(),
}) satisfies z.ZodType<SupplyFields>;

const formValuesSchema = z.object({
  name: z.string(),
  category: categorySchema,
  quantity: z.string(),
  unit: z.string(),
  litersPerUnit: z.string(),
  kcalPerUnit: z.string(),
  expiresOn: z.string(),
  targetQty: z.string(),
  dailyUse: z.string(),
  storageLocation: z.string(),
  note: z.string(),
});

export type SupplyFormValues = z.infer<typeof formValuesSchema>;

/** How an imported file writes numbers and dates. Each omitted value follows the locale. */
export interface InputConventions {
  decimalSeparator?: DecimalSeparator;
  dateOrder?: DateOrder;
}

export function getLitersFromUnit({
  category,
  unit,
}: Pick<SupplyInput, 'category' | 'unit'>): number | null {
  return category === 'water' ? getLitersPerVolumeUnit(unit) : null;
}

/** Blanks the factors that the editor hides, so that their leftover text cannot block a save. */
function clearHiddenFactors(values: SupplyFormValues): SupplyFormValues {
  if (!isRunwayCategory(values.category)) {
    return { ...values, litersPerUnit: '', kcalPerUnit: '' };
  }
  return getLitersFromUnit(values) === null ? values : { ...values, litersPerUnit: '' };
}

function applyVolumeUnit(input: SupplyInput): SupplyInput {
  return { ...input, litersPerUnit: getLitersFromUnit(input) ?? input.litersPerUnit };
}

/** Pasted text often has them, and they would separate two names that look identical. */
function replaceNoBreakSpaces(text: string): string {
  return text.replace(/[\u00a0\u202f]/g, ' ');
}

function convertBlankToNull(text: string): string | null {
  return isBlank(text) ? null : text;
}

export function createSupplyFormSchema(
  languageTag: string,
  { decimalSeparator, dateOrder }: InputConventions = {},
): z.ZodType<SupplyInput, SupplyFormValues> {
  const optionalAmountField = createOptionalNumberField(
    languageTag,
    amountSchema,
    decimalSeparator,
  );
  const fieldsSchema = z.object({
    name: nameSchema.transform(replaceNoBreakSpaces),
    category: categorySchema,
    quantity: createNumberField(languageTag, amountSchema, decimalSeparator),
    unit: shortTextSchema.transform((unit) => normalizeUnit(unit) || DEFAULT_UNIT),
    litersPerUnit: optionalAmountField,
    kcalPerUnit: optionalAmountField,
    expiresOn: createExpiryField(languageTag, dateOrder),
    targetQty: optionalAmountField,
    dailyUse: createOptionalNumberField(languageTag, positiveAmountSchema, decimalSeparator),
    storageLocation: shortTextSchema.transform(replaceNoBreakSpaces).transform(convertBlankToNull),
    note: freeTextSchema.transform(convertBlankToNull),
  });
  return formValuesSchema
    .transform(clearHiddenFactors)
    .pipe(fieldsSchema)
    .transform(applyVolumeUnit);
}
