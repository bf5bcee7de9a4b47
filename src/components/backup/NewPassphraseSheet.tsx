import type { ReactElement } from 'react';

import { useBackupExport } from '@/hooks/useBackupExport';
import { useZodForm } from '@/hooks/useZodForm';
import { MIN_PASSPHRASE_LENGTH, newPassphraseFormSchema } from '@/validations/backupPassphrase';

import { EditorSheet } from '../layout/EditorSheet';
import { Notice } from '../ui/Notice';
import { PassphraseField } from './PassphraseField';

export function NewPassphraseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const saveBackup = useBackupExport();
  const form = useZodForm(newPassphraseFormSchema, { passphrase: '', confirmation: '' });

  return (
    <EditorSheet
      title="Choose a passphrase"
      saveLabel="Save protected backup"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      onSave={form.handleSubmit(async ({ passphrase }) => {
        if (await saveBackup(passphrase)) onClose();
      })}
    >
      <Notice
        icon="key"
        tint="amber"
        title="It cannot be recovered"
        message="Nobody can open this backup without the passphrase. Write it down somewhere other than this phone."
      />
      <PassphraseField
        control={form.control}
        name="passphrase"
        label="Passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Four unrelated words work well.`}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <PassphraseField control={form.control} name="confirmation" label="Passphrase again" />
    </EditorSheet>
  );
}
