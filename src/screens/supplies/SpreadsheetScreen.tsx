import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function SpreadsheetScreen(): ReactElement {
  return <DetailScreen title="Spreadsheet">{null}</DetailScreen>;
}
