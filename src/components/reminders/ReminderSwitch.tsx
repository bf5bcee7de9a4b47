import type { ReactElement } from 'react';

import type { ReminderKind } from '@/types/reminders';

import { SwitchRow } from '../form/SwitchRow';
import { IconCircle } from '../ui/IconCircle';
import { REMINDER_APPEARANCE } from './reminderAppearance';

interface ReminderSwitchProps {
  kind: ReminderKind;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ReminderSwitch({ kind, ...switchProps }: ReminderSwitchProps): ReactElement {
  const { icon, tint, ...text } = REMINDER_APPEARANCE[kind];

  return <SwitchRow {...text} {...switchProps} leading={<IconCircle icon={icon} tint={tint} />} />;
}
