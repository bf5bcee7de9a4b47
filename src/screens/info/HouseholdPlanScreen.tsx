import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function HouseholdPlanScreen(): ReactElement {
  return <DetailScreen title="HouseholdPlan">{null}</DetailScreen>;
}
