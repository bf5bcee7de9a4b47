import type { ReactElement } from 'react';

import { TabScreen } from '@/components/layout/TabScreen';

export function GoBagsScreen(): ReactElement {
  return <TabScreen title="GoBags">{null}</TabScreen>;
}
