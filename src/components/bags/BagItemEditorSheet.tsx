import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStore';
import { useZodForm } from '@/hooks/useZodForm';
import { addBagItem, updateBagItems } from '@/redux/thunks/bagThunks';
import { showToast } from '@/services/toasts';
import type { BagItem } from '@/types/bags';
import { createBagItemFormSchema } from '@/validations/bags';

import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';

interface BagItemEditorSheetProps {
  bagId: number;
  /** Absent when adding. */
  item?: BagItem;
  onClose: () => void;
}

export function BagItemEditorSheet({
  bagId,
  item,
  onClose,
}: BagItemEditorSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const { languageTag, formatInput } = useFormatter();
  const form = useZodForm(createBagItemFormSchema(languageTag), {
    name: item?.name ?? '',
    qty: formatInput(item?.qty ?? 1),
  });

  const saveItem = form.handleSubmit(async (fields) => {
    await dispatch(item ? updateBagItems([item.id], fields) : addBagItem(bagId, fields));
    showToast(item ? 'Saved' : 'Added to the end of the list');
    onClose();
  });

  return (
    <EditorSheet
      title={item ? 'Edit item' : 'Add an item'}
      isCompact
      isDirty={form.formState.isDirty}
      onSave={saveItem}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!item}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('qty')}
      />
      <FormTextField
        control={form.control}
        name="qty"
        label="Quantity"
        keyboardType="number-pad"
        selectTextOnFocus
      />
    </EditorSheet>
  );
}
