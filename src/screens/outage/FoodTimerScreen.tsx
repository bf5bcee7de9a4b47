import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function FoodTimerScreen(): ReactElement {
  return <DetailScreen title="FoodTimer">{null}</DetailScreen>;
}
