import type { TintName } from '@/theme';
import type { ReminderKind } from '@/types/reminders';

import type { IconName } from '../ui/iconSymbols';

interface ReminderAppearance {
  title: string;
  subtitle: string;
  icon: IconName;
  tint: TintName;
}

export const REMINDER_APPEARANCE: Record<ReminderKind, ReminderAppearance> = {
  expiry: {
    title: 'Expiry reminders',
    subtitle: '30 days before something expires',
    icon: 'calendar',
    tint: 'amber',
  },
  nudge: {
    title: 'Weekly nudge',
    subtitle: 'One small step to take',
    icon: 'idea',
    tint: 'violet',
  },
  digest: {
    title: 'Weekly digest',
    subtitle: 'A short email that you approve first',
    icon: 'mail',
    tint: 'blue',
  },
};
