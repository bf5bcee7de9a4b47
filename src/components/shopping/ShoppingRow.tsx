import type { ReactElement } from 'react';

import type { SupplyFields } from '@/types/supplies';

import { CATEGORY_APPEARANCE } from '../supplies/categoryAppearance';
import { Chip } from '../ui/Chip';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

interface ShoppingRowProps {
  supply: Pick<SupplyFields, 'name' | 'category'>;
  detail: string;
  onComplete: () => void;
}

export function ShoppingRow({ supply, detail, onComplete }: ShoppingRowProps): ReactElement {
  return (
    <ListRow
      title={supply.name}
      subtitle={detail}
      leading={<IconCircle {...CATEGORY_APPEARANCE[supply.category]} />}
      isActionWide
      action={
        <Chip
          label="Got it"
          accessibilityLabel={`Got it: ${supply.name}, ${detail}`}
          emphasis="outline"
          onPress={onComplete}
        />
      }
    />
  );
}
