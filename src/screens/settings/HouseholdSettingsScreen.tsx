import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function HouseholdSettingsScreen(): ReactElement {
  return <DetailScreen title="HouseholdSettings">{null}</DetailScreen>;
}
