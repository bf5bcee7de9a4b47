import type { ReactElement } from 'react';

import type { Formatter } from '@/domain/formatter';
import { formatTarget } from '@/domain/supplies/supplyText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { SupplyFields } from '@/types/supplies';

import { CATEGORY_APPEARANCE } from '../supplies/categoryAppearance';
import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

interface PackItemListProps {
  items: readonly SupplyFields[];
  formatter: Formatter;
}

/** The lines of a starter pack with their targets. */
export function PackItemList({ items, formatter }: PackItemListProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <CardList>
      {items.map((item) => {
        const target = formatTarget(item, item.targetQty ?? 0, formatter);
        return (
          <ListRow
            key={item.catalogKey}
            title={item.name}
            subtitle={isNarrow ? target : undefined}
            leading={<IconCircle {...CATEGORY_APPEARANCE[item.category]} size={28} />}
            trailing={!isNarrow && <Typography variant="caption">{target}</Typography>}
          />
        );
      })}
    </CardList>
  );
}
