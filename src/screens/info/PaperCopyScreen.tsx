import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function PaperCopyScreen(): ReactElement {
  return <DetailScreen title="PaperCopy">{null}</DetailScreen>;
}
