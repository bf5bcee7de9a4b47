import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function ReadinessScreen(): ReactElement {
  return <DetailScreen title="Readiness">{null}</DetailScreen>;
}
