import type { ReactElement } from 'react';

import { formatWeekdayDate } from '@/domain/digest/weekdays';
import { describeReminder } from '@/domain/reminders/reminderText';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectScheduledReminders } from '@/redux/selectors/reminderSelectors';

import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { REMINDER_APPEARANCE } from './reminderAppearance';

const VISIBLE_REMINDER_COUNT = 3;

export function UpcomingReminders(): ReactElement {
  const formatter = useFormatter();
  const reminders = useStoreSelector(selectScheduledReminders).slice(0, VISIBLE_REMINDER_COUNT);

  return (
    <>
      <SectionHeading title="Coming up" />
      <CardList>
        {reminders.map((reminder) => {
          const { icon, tint } = REMINDER_APPEARANCE[reminder.kind];
          return (
            <ListRow
              key={reminder.date}
              title={formatWeekdayDate(reminder.date, formatter)}
              subtitle={describeReminder(reminder, formatter).body}
              leading={<IconCircle icon={icon} tint={tint} />}
            />
          );
        })}
        {reminders.length === 0 && (
          <ListRow
            title="Nothing scheduled"
            subtitle="Reminders that are turned on and allowed appear here."
            leading={<IconCircle icon="bellOff" tint="neutral" />}
          />
        )}
      </CardList>
    </>
  );
}
