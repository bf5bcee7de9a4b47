import type { ReactElement } from 'react';

import { useZodForm } from '@/hooks/useZodForm';
import { bagNameFormSchema } from '@/validations/bags';

import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';

interface BagNameSheetProps {
  title: string;
  initialName?: string;
  saveLabel?: string;
  /** Saves and closes the sheet. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function BagNameSheet({
  initialName = '',
  onSave,
  ...sheetProps
}: BagNameSheetProps): ReactElement {
  const form = useZodForm(bagNameFormSchema, { name: initialName });

  return (
    <EditorSheet
      {...sheetProps}
      isCompact
      isDirty={form.formState.isDirty}
      onSave={form.handleSubmit(({ name }) => onSave(name))}
    >
      <FormTextField control={form.control} name="name" label="Name" autoFocus />
    </EditorSheet>
  );
}
