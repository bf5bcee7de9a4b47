import type { ReactElement, ReactNode } from 'react';

import { useConfirm } from '@/hooks/useConfirm';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useSubmission } from '@/hooks/useSubmission';

import { FieldError } from '../form/FieldError';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet, type SheetProps } from './Sheet';

interface Deletion {
  /** The button's label, such as "Delete contact". */
  label: string;
  /** The confirmation's title and message. */
  title: string;
  message: string;
  /** Deletes the row and closes the sheet. */
  onDelete: () => Promise<unknown>;
}

interface EditorSheetProps extends Omit<SheetProps, 'footer' | 'headerAction'> {
  /** Saves and closes the sheet. When it rejects, the sheet keeps its input and shows why. */
  onSave: () => Promise<unknown>;
  saveLabel?: string;
  deletion?: Deletion;
  /** Pinned above the Save button. */
  summary?: ReactNode;
}

export function EditorSheet({
  onSave,
  saveLabel = 'Save',
  deletion,
  summary,
  ...sheetProps
}: EditorSheetProps): ReactElement {
  const { colors } = useDesignTokens();
  const requestConfirmation = useConfirm();
  const saving = useSubmission(onSave);
  const deleting = useSubmission(async () => {
    if (!deletion) return;
    const { title, message, onDelete } = deletion;
    if (
      await requestConfirmation({ title, message, confirmLabel: 'Delete', isDestructive: true })
    ) {
      await onDelete();
    }
  });

  return (
    <Sheet
      {...sheetProps}
      headerAction={
        deletion && (
          <IconButton
            icon="delete"
            label={deletion.label}
            color={colors.danger}
            onPress={deleting.submit}
          />
        )
      }
      footer={
        <>
          {summary}
          <FieldError message={saving.errorMessage ?? deleting.errorMessage} />
          <Button label={saveLabel} isBusy={saving.isSubmitting} onPress={saving.submit} />
        </>
      }
    />
  );
}
