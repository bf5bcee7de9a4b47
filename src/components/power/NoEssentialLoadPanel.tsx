import type { ReactElement } from 'react';

import { EmptyPanel } from '../common/EmptyPanel';

interface NoEssentialLoadPanelProps {
  hasLoads: boolean;
  onAddLoad: () => void;
}

export function NoEssentialLoadPanel({
  hasLoads,
  onAddLoad,
}: NoEssentialLoadPanelProps): ReactElement {
  return (
    <EmptyPanel
      illustration="battery"
      title="What has to keep running?"
      message={
        hasLoads
          ? 'Nothing is marked essential. Switch something on below, or add it here.'
          : 'Add a phone, the fridge or a lamp to see how many hours your batteries would give you.'
      }
      action={{ label: 'Add an essential load', onPress: onAddLoad }}
    />
  );
}
