import type { ReactElement } from 'react';

import { createCatalogFields } from '@/domain/supplies/catalogItems';
import { describeCatalogEntry } from '@/domain/supplies/catalogText';
import { useFormatter } from '@/hooks/useFormatter';
import { useZodForm } from '@/hooks/useZodForm';
import type { CatalogEntry } from '@/types/content';
import { createQuantityFormSchema } from '@/validations/quickAdd';

import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';

interface QuantitySheetProps {
  entry: CatalogEntry;
  quantity: number;
  onChange: (quantity: number) => void;
  onClose: () => void;
}

/** Takes an exact quantity of `entry`, for amounts that are not whole packages. */
export function QuantitySheet({
  entry,
  quantity,
  onChange,
  onClose,
}: QuantitySheetProps): ReactElement {
  const formatter = useFormatter();
  const form = useZodForm(createQuantityFormSchema(formatter.languageTag), {
    quantity: formatter.formatInput(quantity > 0 ? quantity : null),
  });
  const applyQuantity = form.handleSubmit((values) => {
    onChange(values.quantity ?? 0);
    onClose();
  });

  return (
    <EditorSheet
      title={entry.name}
      isCompact
      isDirty={form.formState.isDirty}
      saveLabel="Done"
      onSave={applyQuantity}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="quantity"
        label="Quantity"
        hint={describeCatalogEntry(entry, formatter)}
        suffix={createCatalogFields(entry, quantity, formatter.unitSystem).unit}
        keyboardType="decimal-pad"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => applyQuantity()}
      />
    </EditorSheet>
  );
}
