import type { ReactElement } from 'react';

import { describeHousehold } from '@/domain/householdText';
import { useFormatter } from '@/hooks/useFormatter';
import type { BackupTables } from '@/validations/backupTables';

import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

export function BackupContents({ tables }: { tables: BackupTables }): ReactElement {
  const formatter = useFormatter();
  const { formatCount } = formatter;
  const infoParts = [
    formatCount(tables.contacts.length, 'contact'),
    formatCount(tables.medicalCards.length, 'medical card'),
    formatCount(tables.routes.length, 'route'),
    tables.plan?.body.trim() ? 'your plan' : 'no plan',
  ];

  return (
    <CardList>
      {tables.household && (
        <ListRow
          title="Household"
          subtitle={describeHousehold(tables.household, formatter)}
          leading={<IconCircle icon="household" tint="blue" />}
        />
      )}
      <ListRow
        title="Supplies"
        subtitle={formatCount(tables.supplyItems.length, 'item')}
        leading={<IconCircle icon="supplies" tint="amber" />}
      />
      <ListRow
        title="Go-bags"
        subtitle={`${formatCount(tables.goBags.length, 'bag')}, ${formatCount(tables.bagItems.length, 'item')}`}
        leading={<IconCircle icon="bag" tint="green" />}
      />
      <ListRow
        title="Power"
        subtitle={`${formatCount(tables.powerSources.length, 'source')}, ${formatCount(tables.powerLoads.length, 'load')}`}
        leading={<IconCircle icon="power" tint="violet" />}
      />
      <ListRow
        title="Info"
        subtitle={infoParts.join(', ')}
        leading={<IconCircle icon="contactCard" tint="teal" />}
      />
    </CardList>
  );
}
