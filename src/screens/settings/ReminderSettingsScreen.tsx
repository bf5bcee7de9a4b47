import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { ReminderSwitch } from '@/components/reminders/ReminderSwitch';
import { UpcomingReminders } from '@/components/reminders/UpcomingReminders';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { WEEKDAY_NAMES } from '@/domain/digest/weekdays';
import { getFireTime } from '@/domain/reminders/reminderTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectDigestSettings } from '@/redux/selectors/digestSelectors';
import { selectPreferences, selectToday } from '@/redux/selectors/recordSelectors';
import { selectIsAnyReminderEnabled } from '@/redux/selectors/reminderSelectors';
import { updatePreferences } from '@/redux/thunks/preferenceThunks';

type ReminderPreference = 'isExpiryReminderEnabled' | 'isWeeklyNudgeEnabled';

export function ReminderSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const runThunk = useThunkRunner();
  const formatter = useFormatter();
  const { permission, requestPermission } = useNotificationPermission();
  const preferences = useStoreSelector(selectPreferences);
  const digestSettings = useStoreSelector(selectDigestSettings);
  const isAnyReminderEnabled = useStoreSelector(selectIsAnyReminderEnabled);
  const fireTime = formatter.formatTime(getFireTime(useStoreSelector(selectToday)));

  async function savePreference(name: ReminderPreference, isOn: boolean): Promise<void> {
    const isSaved = await runThunk(updatePreferences({ [name]: isOn, hasOfferedReminders: true }));
    if (isSaved && isOn) await requestPermission();
  }

  return (
    <DetailScreen title="Reminders">
      <Typography isSecondary>
        {`At most one notification a week, at about ${fireTime}. It never shows anything you typed.`}
      </Typography>
      <PermissionNotice
        permission={permission}
        isNeeded={isAnyReminderEnabled}
        onRequest={requestPermission}
      />
      <CardList>
        <ReminderSwitch
          kind="expiry"
          isOn={preferences.isExpiryReminderEnabled}
          onChange={(isOn) => savePreference('isExpiryReminderEnabled', isOn)}
        />
        <ReminderSwitch
          kind="nudge"
          isOn={preferences.isWeeklyNudgeEnabled}
          onChange={(isOn) => savePreference('isWeeklyNudgeEnabled', isOn)}
        />
      </CardList>
      {digestSettings.enabled && (
        <Notice
          icon="mail"
          title="The weekly digest is on"
          message={`Its ${WEEKDAY_NAMES[digestSettings.weekday]} notification is the only one that week, and it mentions what expires soon.`}
          onPress={() => navigation.navigate('DigestSettings')}
        />
      )}
      <UpcomingReminders />
    </DetailScreen>
  );
}
