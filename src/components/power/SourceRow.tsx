import type { ReactElement } from 'react';

import { LOW_CHARGE_PCT } from '@/domain/power';
import { useFormatter } from '@/hooks/useFormatter';
import type { PowerSource } from '@/types/power';

import { Chip } from '../ui/Chip';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

interface SourceRowProps {
  source: PowerSource;
  onEdit: () => void;
  onEditCharge: () => void;
}

export function SourceRow({ source, onEdit, onEditCharge }: SourceRowProps): ReactElement {
  const { formatQuantity } = useFormatter();
  const { name, capacityWh, chargePct } = source;
  const capacityText = formatQuantity(capacityWh, 'Wh');
  const isLow = chargePct < LOW_CHARGE_PCT;
  const lowIcon = chargePct === 0 ? 'batteryEmpty' : 'batteryLow';

  return (
    <ListRow
      title={name}
      subtitle={isLow ? `${capacityText} · worth charging` : capacityText}
      leading={
        <IconCircle icon={isLow ? lowIcon : 'batteryFull'} tint={isLow ? 'amber' : 'green'} />
      }
      onPress={onEdit}
      isActionWide
      action={
        <Chip
          label={`${chargePct}%`}
          emphasis="outline"
          accessibilityLabel={`${chargePct}% charged, change for ${name}`}
          onPress={onEditCharge}
        />
      }
    />
  );
}
