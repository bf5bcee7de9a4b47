import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function OutageModeScreen(): ReactElement {
  return <DetailScreen title="OutageMode">{null}</DetailScreen>;
}
