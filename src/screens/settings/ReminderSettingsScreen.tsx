import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function ReminderSettingsScreen(): ReactElement {
  return <DetailScreen title="ReminderSettings">{null}</DetailScreen>;
}
