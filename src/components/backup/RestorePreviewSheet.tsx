import type { ReactElement } from 'react';

import { toCalendarDate } from '@/domain/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { selectIsOnboarded } from '@/redux/selectors/recordSelectors';
import { restoreBackup } from '@/redux/thunks/backupThunks';
import { showToast } from '@/services/toasts';
import type { Backup } from '@/validations/backupFile';

import { FieldError } from '../form/FieldError';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';
import { BackupContents } from './BackupContents';

interface RestorePreviewSheetProps {
  backup: Backup;
  onClose: () => void;
}

export function RestorePreviewSheet({ backup, onClose }: RestorePreviewSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const { formatDate, formatTime } = useFormatter();
  const hasExistingData = useStoreSelector(selectIsOnboarded);
  const { requestPermission } = useNotificationPermission();
  const { isExpiryReminderEnabled, isWeeklyNudgeEnabled } = backup.tables.preferences;
  const exportedAt = new Date(backup.exportedAt);
  const restore = useSubmission(async () => {
    await dispatch(restoreBackup(backup));
    showToast('Backup restored');
    onClose();
    // A new phone has not granted the permission that the restored reminders need.
    if (isExpiryReminderEnabled || isWeeklyNudgeEnabled) await requestPermission();
  }, 'The backup could not be restored, and nothing was changed. Please try again.');

  return (
    <Sheet
      title="Restore this backup?"
      isCompact
      onClose={onClose}
      footer={
        <>
          <FieldError message={restore.errorMessage} />
          <Button
            label={hasExistingData ? 'Replace my data' : 'Restore'}
            isDestructive={hasExistingData}
            isBusy={restore.isSubmitting}
            onPress={restore.submit}
          />
        </>
      }
    >
      <Typography isSecondary>
        Saved {formatDate(toCalendarDate(exportedAt))} at {formatTime(exportedAt)}
      </Typography>
      {hasExistingData && (
        <Notice
          icon="info"
          tint="amber"
          title="It replaces what is here now"
          message="Your vault notes stay as they are. The weekly digest is turned off."
        />
      )}
      <BackupContents tables={backup.tables} />
      {!hasExistingData && (
        <Typography variant="caption">
          Vault notes are not in backups, and the weekly digest starts turned off.
        </Typography>
      )}
    </Sheet>
  );
}
