import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSubmission } from '@/hooks/useSubmission';
import { useZodForm } from '@/hooks/useZodForm';
import { decryptBackup } from '@/services/backupCipher';
import type { BackupReadResult, EncryptedBackup } from '@/validations/backupFile';
import { passphraseFormSchema } from '@/validations/backupPassphrase';

import { FieldError } from '../form/FieldError';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Typography } from '../ui/Typography';
import { PassphraseField } from './PassphraseField';

const WRONG_PASSPHRASE_MESSAGE =
  'That passphrase does not open this backup. Check capitals and spaces. If it is right, the file is damaged.';

interface BackupPassphraseSheetProps {
  file: EncryptedBackup;
  onDecrypt: (result: BackupReadResult) => void;
  onClose: () => void;
}

export function BackupPassphraseSheet({
  file,
  onDecrypt,
  onClose,
}: BackupPassphraseSheetProps): ReactElement {
  const { crypto } = useServices();
  const form = useZodForm(passphraseFormSchema, { passphrase: '' });
  const decryption = useSubmission(
    form.handleSubmit(async ({ passphrase }) => {
      const result = await decryptBackup(crypto, file, passphrase);
      if (result) onDecrypt(result);
      else form.setError('passphrase', { message: WRONG_PASSPHRASE_MESSAGE });
    }),
    'The backup could not be opened. Please try again.',
  );

  return (
    <Sheet
      title="This backup is protected"
      isCompact
      onClose={onClose}
      footer={
        <>
          <FieldError message={decryption.errorMessage} />
          <Button
            label="Open backup"
            isBusy={decryption.isSubmitting}
            onPress={decryption.submit}
          />
        </>
      }
    >
      <Typography isSecondary>Enter the passphrase it was saved with.</Typography>
      <PassphraseField
        control={form.control}
        name="passphrase"
        label="Passphrase"
        onSubmitEditing={decryption.submit}
      />
    </Sheet>
  );
}
