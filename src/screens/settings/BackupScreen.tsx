import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function BackupScreen(): ReactElement {
  return <DetailScreen title="Backup">{null}</DetailScreen>;
}
