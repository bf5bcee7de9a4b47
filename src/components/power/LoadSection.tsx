import type { ReactElement } from 'react';

import { useStoreSelector } from '@/hooks/useStore';
import { selectLargestLoad } from '@/redux/selectors/powerSelectors';
import type { PowerLoad } from '@/types/power';

import { CardList } from '../ui/CardList';
import { SectionHeading } from '../ui/SectionHeading';
import { LoadRow } from './LoadRow';

interface LoadSectionProps {
  loads: readonly PowerLoad[];
  onAdd: () => void;
  onEdit: (load: PowerLoad) => void;
}

export function LoadSection({ loads, onAdd, onEdit }: LoadSectionProps): ReactElement {
  const largestLoadId = useStoreSelector(selectLargestLoad)?.load.id;

  return (
    <>
      <SectionHeading
        title="What you need to run"
        link={{ label: 'Add', icon: 'add', accessibilityLabel: 'Add a load', onPress: onAdd }}
      />
      <CardList>
        {loads.map((load) => (
          <LoadRow
            key={load.id}
            load={load}
            isLargest={load.id === largestLoadId}
            onEdit={() => onEdit(load)}
          />
        ))}
      </CardList>
    </>
  );
}
