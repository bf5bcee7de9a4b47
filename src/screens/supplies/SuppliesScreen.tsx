import type { ReactElement } from 'react';

import { TabScreen } from '@/components/layout/TabScreen';

export function SuppliesScreen(): ReactElement {
  return <TabScreen title="Supplies">{null}</TabScreen>;
}
