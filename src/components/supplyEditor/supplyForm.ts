import type { UseFormReturn } from 'react-hook-form';

import type { SupplyInput } from '@/types/supplies';
import type { SupplyFormValues } from '@/validations/supply';

export type SupplyForm = UseFormReturn<SupplyFormValues, unknown, SupplyInput>;

/** Sets fields as if the user had typed them. */
export function fillFields(form: SupplyForm, values: Partial<SupplyFormValues>): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as keyof SupplyFormValues, value, { shouldDirty: true });
    form.clearErrors(name as keyof SupplyFormValues);
  }
}
