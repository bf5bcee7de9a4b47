import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function DigestSettingsScreen(): ReactElement {
  return <DetailScreen title="DigestSettings">{null}</DetailScreen>;
}
