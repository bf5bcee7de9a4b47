import { useState, type ReactElement } from 'react';

import { useStoreDispatch } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { pickBackupFile } from '@/redux/thunks/backupThunks';
import { createRefusal, type BackupReadResult } from '@/validations/backupFile';

import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { BackupPassphraseSheet } from './BackupPassphraseSheet';
import { RestorePreviewSheet } from './RestorePreviewSheet';

const UNREADABLE_FILE_MESSAGE =
  'The file could not be read. If it is stored online, download it to this phone first.';

interface RestoreBackupButtonProps {
  variant?: 'ghost' | 'outline';
}

/** The whole restore flow. It uses no navigation, so it also works during onboarding. */
export function RestoreBackupButton({ variant = 'ghost' }: RestoreBackupButtonProps): ReactElement {
  const dispatch = useStoreDispatch();
  const [result, setResult] = useState<BackupReadResult | null>(null);
  const closeSheet = (): void => setResult(null);
  const picking = useSubmission(async () => {
    closeSheet();
    setResult(await dispatch(pickBackupFile()).catch(() => createRefusal(UNREADABLE_FILE_MESSAGE)));
  });

  return (
    <>
      <Button
        label="Restore a backup"
        variant={variant}
        isBusy={picking.isSubmitting}
        onPress={picking.submit}
      />
      {result?.kind === 'refused' && (
        <Sheet
          title="This file cannot be restored"
          isCompact
          onClose={closeSheet}
          footer={<Button label="Choose another file" onPress={picking.submit} />}
        >
          <Notice icon="info" tint="amber" title="Nothing was changed" message={result.message} />
        </Sheet>
      )}
      {result?.kind === 'encrypted' && (
        <BackupPassphraseSheet
          file={result.file}
          // The user can close the sheet while the key is being derived.
          onDecrypt={(decrypted) => setResult((shown) => (shown === result ? decrypted : shown))}
          onClose={closeSheet}
        />
      )}
      {result?.kind === 'valid' && (
        <RestorePreviewSheet backup={result.backup} onClose={closeSheet} />
      )}
    </>
  );
}
