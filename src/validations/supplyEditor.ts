import type { ZodType } from 'zod';

import { CATALOG } from '@/content/catalog';
import type { Formatter } from '@/domain/formatter';
import { formatDateInput } from '@/domain/input/formatDateInput';
import { convertLitersToSize, convertSizeToLiters } from '@/domain/supplies/containerSize';
import type { SupplyInput } from '@/types/supplies';

import { createSupplyFormSchema, getLitersFromUnit, type SupplyFormValues } from './supply';

/** `createSupplyFormSchema`, except that with US units the container size is typed in fluid ounces. */
export function createSupplyEditorSchema(
  { languageTag, unitSystem }: Formatter,
  supplies: readonly SupplyInput[],
): ZodType<SupplyInput, SupplyFormValues> {
  // The schema runs on every keystroke, so the items are scanned once, here.
  const sizedItems = [...supplies, ...CATALOG].filter((item) => item.litersPerUnit !== null);

  return createSupplyFormSchema(languageTag).transform((input) => {
    const size = input.litersPerUnit;
    if (size === null || getLitersFromUnit(input) !== null) return input;

    const knownLiters = sizedItems
      .filter((item) => item.unit === input.unit)
      .map((item) => item.litersPerUnit ?? 0);
    return { ...input, litersPerUnit: convertSizeToLiters(size, unitSystem, knownLiters) };
  });
}

export function formatContainerSize(liters: number | null, formatter: Formatter): string {
  return formatter.formatInput(
    liters === null ? null : convertLitersToSize(liters, formatter.unitSystem),
  );
}

/** The text that `createSupplyEditorSchema` reads back as `input`. */
export function toSupplyFormValues(input: SupplyInput, formatter: Formatter): SupplyFormValues {
  const { formatInput } = formatter;
  return {
    name: input.name,
    category: input.category,
    quantity: formatInput(input.quantity),
    unit: input.unit,
    litersPerUnit: formatContainerSize(input.litersPerUnit, formatter),
    kcalPerUnit: formatInput(input.kcalPerUnit),
    expiresOn: input.expiresOn === null ? '' : formatDateInput(input.expiresOn, formatter),
    targetQty: formatInput(input.targetQty),
    dailyUse: formatInput(input.dailyUse),
    storageLocation: input.storageLocation ?? '',
    note: input.note ?? '',
  };
}
