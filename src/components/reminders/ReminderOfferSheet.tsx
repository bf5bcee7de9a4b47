import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useStoreDispatch } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { updatePreferences } from '@/redux/thunks/preferenceThunks';
import { showToast } from '@/services/toasts';

import { FieldError } from '../form/FieldError';
import { FieldRow } from '../form/FieldRow';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';
import { REMINDER_APPEARANCE } from './reminderAppearance';

export function ReminderOfferSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useStoreDispatch();
  const runThunk = useThunkRunner();
  const { requestPermission } = useNotificationPermission();

  const acceptance = useSubmission(async () => {
    await dispatch(
      updatePreferences({
        hasOfferedReminders: true,
        isExpiryReminderEnabled: true,
        isWeeklyNudgeEnabled: true,
      }),
    );
    onClose();
    const permission = await requestPermission();
    if (permission === 'granted') showToast('Reminders are on');
    if (permission === 'denied') showToast('To get reminders, allow notifications in Settings.');
  });

  function declineOffer(): void {
    onClose();
    runThunk(updatePreferences({ hasOfferedReminders: true }));
  }

  return (
    <Sheet
      title="Want reminders?"
      isCompact
      onClose={declineOffer}
      footer={
        <>
          <FieldError message={acceptance.errorMessage} />
          <FieldRow>
            <Button label="No thanks" variant="outline" onPress={declineOffer} />
            <Button label="Turn on" isBusy={acceptance.isSubmitting} onPress={acceptance.submit} />
          </FieldRow>
        </>
      }
    >
      <Typography isSecondary>
        Tideover can tell you before supplies expire. Never more than one notification a week, and
        you can change it in Settings.
      </Typography>
      <View>
        {[REMINDER_APPEARANCE.expiry, REMINDER_APPEARANCE.nudge].map((appearance) => (
          <ListRow
            key={appearance.title}
            title={appearance.title}
            subtitle={appearance.subtitle}
            leading={<IconCircle icon={appearance.icon} tint={appearance.tint} />}
          />
        ))}
      </View>
    </Sheet>
  );
}
