import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function ScreenLightScreen(): ReactElement {
  return <DetailScreen title="ScreenLight">{null}</DetailScreen>;
}
