import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function RegionSettingsScreen(): ReactElement {
  return <DetailScreen title="RegionSettings">{null}</DetailScreen>;
}
