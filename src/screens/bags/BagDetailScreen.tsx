import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function BagDetailScreen(): ReactElement {
  return <DetailScreen title="BagDetail">{null}</DetailScreen>;
}
