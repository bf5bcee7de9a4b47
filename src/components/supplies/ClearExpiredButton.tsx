import type { ReactElement } from 'react';

import { listExpiredIds, type LineSection } from '@/domain/supplies/lineSearch';
import { useStoreSelector } from '@/hooks/useStore';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { clearExpiredBatches } from '@/redux/thunks/supplyThunks';

import { Button } from '../ui/Button';

interface ClearExpiredButtonProps {
  sections: readonly LineSection[];
  storageLocation: string | null;
}

/** Clears the expired stock of the lines that are shown. One batch has its own Clear button. */
export function ClearExpiredButton({
  sections,
  storageLocation,
}: ClearExpiredButtonProps): ReactElement | null {
  const today = useStoreSelector(selectToday);
  const runUndoableChange = useUndoableChange();
  const batches = sections.flatMap(({ data }) => data.flatMap((line) => line.batches));
  const ids = listExpiredIds(batches, storageLocation, today);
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
