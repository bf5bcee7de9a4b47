import type { ReactElement } from 'react';

import { isMissingFactor } from '@/domain/supplies/lineSummaries';
import { useFormatter } from '@/hooks/useFormatter';
import type { SupplyFields } from '@/types/supplies';

import { CATEGORY_APPEARANCE } from '../supplies/categoryAppearance';
import { Badge } from '../ui/Badge';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

interface ImportItemRowProps {
  item: SupplyFields;
  isExisting: boolean;
}

/** Shows each value as it was understood, so that a wrong reading is visible before the import. */
export function ImportItemRow({ item, isExisting }: ImportItemRowProps): ReactElement {
  const formatter = useFormatter();
  const details = [
    formatter.formatQuantity(item.quantity, item.unit),
    item.litersPerUnit && `${formatter.formatVolume(item.quantity * item.litersPerUnit)} in all`,
    item.kcalPerUnit && `${formatter.formatNumber(item.kcalPerUnit)} kcal each`,
    item.expiresOn && `expires ${formatter.formatDate(item.expiresOn)}`,
  ];

  return (
    <ListRow
      title={item.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconCircle {...CATEGORY_APPEARANCE[item.category]} />}
      badge={
        <>
          {isExisting && <Badge label="Already listed" tint="amber" />}
          {isMissingFactor(item) && <Badge label="Not counted yet" tint="blue" />}
        </>
      }
    />
  );
}
