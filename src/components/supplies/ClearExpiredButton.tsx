import type { ReactElement } from 'react';

import { isExpiredStock } from '@/domain/expiry';
import type { LineSection } from '@/domain/supplies/lineSearch';
import { useStoreSelector } from '@/hooks/useStore';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { clearExpiredBatches } from '@/redux/thunks/supplyThunks';

import { Button } from '../ui/Button';

/** Clears the expired stock of the lines that are shown. One batch has its own Clear button. */
export function ClearExpiredButton({
  sections,
}: {
  sections: readonly LineSection[];
}): ReactElement | null {
  const today = useStoreSelector(selectToday);
  const runUndoableChange = useUndoableChange();
  const ids = sections
    .flatMap(({ data }) => data.flatMap((line) => line.batches))
    .filter((batch) => isExpiredStock(batch, today))
    .map(({ id }) => id);
  if (ids.length < 2) return null;

  return (
    <Button
      label={`Clear all ${ids.length} expired`}
      icon="delete"
      variant="outline"
      onPress={() => runUndoableChange(clearExpiredBatches(ids), 'Cleared')}
    />
  );
}
