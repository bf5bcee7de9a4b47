import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function VaultScreen(): ReactElement {
  return <DetailScreen title="Vault">{null}</DetailScreen>;
}
