import { useState, type ReactElement } from 'react';

import { useStoreSelector } from '@/hooks/useStore';
import { selectPowerSources } from '@/redux/selectors/powerSelectors';
import type { PowerSource } from '@/types/power';

import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { ChargeSheet } from './ChargeSheet';
import { SourceEditorSheet } from './SourceEditorSheet';
import { SourceRow } from './SourceRow';

type OpenSheet = { kind: 'editor'; source?: PowerSource } | { kind: 'charge'; source: PowerSource };

export function SourceSection(): ReactElement {
  const sources = useStoreSelector(selectPowerSources);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const addSource = (): void => setSheet({ kind: 'editor' });
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <SectionHeading
        title="Batteries"
        link={{
          label: 'Add',
          icon: 'add',
          accessibilityLabel: 'Add a battery',
          onPress: addSource,
        }}
      />
      <CardList>
        {sources.length === 0 && (
          <ListRow
            title="Add your first battery"
            subtitle="A power bank or a power station counts."
            leading={<IconCircle icon="batteryFull" tint="green" />}
            hasChevron
            onPress={addSource}
          />
        )}
        {sources.map((source) => (
          <SourceRow
            key={source.id}
            source={source}
            onEdit={() => setSheet({ kind: 'editor', source })}
            onEditCharge={() => setSheet({ kind: 'charge', source })}
          />
        ))}
      </CardList>
      {sheet?.kind === 'editor' && <SourceEditorSheet source={sheet.source} onClose={closeSheet} />}
      {sheet?.kind === 'charge' && <ChargeSheet source={sheet.source} onClose={closeSheet} />}
    </>
  );
}
