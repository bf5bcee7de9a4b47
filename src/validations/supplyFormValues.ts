import type { Formatter } from '@/domain/formatter';
import type { SupplyInput } from '@/types/supplies';

import type { SupplyFormValues } from './supply';

/** The text that `createSupplyFormSchema` reads back as `input`. */
export function toSupplyFormValues(
  input: SupplyInput,
  { formatInput, formatDate }: Formatter,
): SupplyFormValues {
  return {
    name: input.name,
    category: input.category,
    quantity: formatInput(input.quantity),
    unit: input.unit,
    litersPerUnit: formatInput(input.litersPerUnit),
    kcalPerUnit: formatInput(input.kcalPerUnit),
    expiresOn: input.expiresOn === null ? '' : formatDate(input.expiresOn),
    targetQty: formatInput(input.targetQty),
    dailyUse: formatInput(input.dailyUse),
    storageLocation: input.storageLocation ?? '',
    note: input.note ?? '',
  };
}
