import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';

export function ShoppingListScreen(): ReactElement {
  return <DetailScreen title="ShoppingList">{null}</DetailScreen>;
}
