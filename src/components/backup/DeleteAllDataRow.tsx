import type { ReactElement } from 'react';

import { useConfirm, type Confirmation } from '@/hooks/useConfirm';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useStoreDispatch } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { deleteAllData } from '@/redux/thunks/deletionThunks';
import { showErrorToast, showToast } from '@/services/toasts';

import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

const DELETE_CONFIRMATION: Confirmation = {
  title: 'Delete all data?',
  message:
    'Everything in Tideover is erased from this phone, including medical cards and vault notes. This cannot be undone. Backup files that you saved are kept.',
  confirmLabel: 'Delete everything',
  isDestructive: true,
};

const INCOMPLETE_CLEANUP_MESSAGE =
  'Your data is deleted, but a reminder or temporary file may remain. Reinstalling Tideover clears those.';

export function DeleteAllDataRow(): ReactElement {
  const dispatch = useStoreDispatch();
  const { colors } = useDesignTokens();
  const requestConfirmation = useConfirm();
  const deletion = useSubmission(async () => {
    if (!(await requestConfirmation(DELETE_CONFIRMATION))) return;
    try {
      const { isCleanupComplete } = await dispatch(deleteAllData());
      showToast(isCleanupComplete ? 'All data deleted' : INCOMPLETE_CLEANUP_MESSAGE);
    } catch (error) {
      showErrorToast(error, 'Your data could not be deleted, and nothing was changed.');
    }
  });

  return (
    <ListRow
      title="Delete all data"
      titleColor={colors.danger}
      subtitle="Erase everything and start again"
      leading={<IconCircle icon="delete" tint="neutral" />}
      onPress={deletion.submit}
    />
  );
}
