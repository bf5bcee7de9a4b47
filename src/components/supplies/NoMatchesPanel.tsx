import type { ReactElement } from 'react';

import type { LineCriteria } from '@/domain/supplies/lineSearch';

import { EmptyPanel } from '../common/EmptyPanel';

const EMPTY_FILTER_TEXT = {
  expiring: {
    title: 'Nothing expires soon',
    message: 'No supply is past its date or within 30 days of it.',
  },
  belowTarget: { title: 'Nothing is below target', message: 'You can set a target on any supply.' },
};

interface NoMatchesPanelProps {
  criteria: LineCriteria;
  onShowAll: () => void;
}

export function NoMatchesPanel({
  criteria: { query, filter, storageLocation },
  onShowAll,
}: NoMatchesPanelProps): ReactElement {
  const action = { label: 'Show all supplies', onPress: onShowAll };

  if (filter !== 'all' && query === '' && storageLocation === null)
    return <EmptyPanel illustration="done" {...EMPTY_FILTER_TEXT[filter]} action={action} />;
  return (
    <EmptyPanel
      illustration="search"
      title="No supplies match"
      message="Try another word, or look through the whole list."
      action={action}
    />
  );
}
