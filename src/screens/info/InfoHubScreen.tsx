import type { ReactElement } from 'react';

import { TabScreen } from '@/components/layout/TabScreen';

export function InfoHubScreen(): ReactElement {
  return <TabScreen title="InfoHub">{null}</TabScreen>;
}
