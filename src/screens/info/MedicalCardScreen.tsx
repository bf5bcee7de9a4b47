import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function MedicalCardScreen(): ReactElement {
  return <DetailScreen title="MedicalCard">{null}</DetailScreen>;
}
