import type { ReactElement } from 'react';

import { TabScreen } from '@/components/layout/TabScreen';

export function PowerScreen(): ReactElement {
  return <TabScreen title="Power">{null}</TabScreen>;
}
