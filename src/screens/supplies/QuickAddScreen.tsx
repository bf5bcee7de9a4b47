import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function QuickAddScreen(): ReactElement {
  return <DetailScreen title="QuickAdd">{null}</DetailScreen>;
}
