import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function YourDataScreen(): ReactElement {
  return <DetailScreen title="YourData">{null}</DetailScreen>;
}
