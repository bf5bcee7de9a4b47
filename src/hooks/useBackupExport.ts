import { describeError, UserFacingError } from '@/domain/errors';
import { exportBackup } from '@/redux/thunks/backupThunks';
import { updatePreferences } from '@/redux/thunks/preferenceThunks';
import { showToast } from '@/services/toasts';

import { useConfirm, type Confirmation } from './useConfirm';
import { useStoreDispatch } from './useStore';

const EXPORT_FAILED_MESSAGE = 'The backup could not be saved. Try again, or choose another place.';

/** A share sheet closes in the same way whether or not the user saved the file. */
const SAVE_CONFIRMATION: Confirmation = {
  title: 'Did you save the backup?',
  message: 'If you saved or sent the file, today becomes the date of your last backup.',
  confirmLabel: 'Yes, it is saved',
  cancelLabel: 'Not yet',
};

/** Returns a function that exports a backup and resolves to whether it is known to be saved. */
export function useBackupExport(): (passphrase: string | null) => Promise<boolean> {
  const dispatch = useStoreDispatch();
  const requestConfirmation = useConfirm();

  return async (passphrase) => {
    const { result, exportedAt } = await dispatch(exportBackup(passphrase)).catch((error) => {
      throw new UserFacingError(describeError(error, EXPORT_FAILED_MESSAGE));
    });
    if (result === 'cancelled') return false;
    if (result === 'shared' && !(await requestConfirmation(SAVE_CONFIRMATION))) return false;

    try {
      await dispatch(updatePreferences({ lastBackupAt: exportedAt }));
      showToast('Backup saved');
    } catch {
      showToast('The backup is saved, but its date could not be recorded here.');
    }
    return true;
  };
}
