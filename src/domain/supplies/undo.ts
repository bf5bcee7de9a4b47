import type { SupplyItem } from '@/types/supplies';

import { MAX_NUMBER } from '../limits';
import { getLineKey, groupIntoLines, pickLineFields } from './lines';
import { addQuantities, type SupplyChanges } from './supplyChanges';

/** One batch before and after a write. Null means that it did not exist. */
export interface BatchWrite {
  before: SupplyItem | null;
  after: SupplyItem | null;
}

/** `current` with each field that the write changed set back, unless it changed again since. */
function revertFields(current: SupplyItem, before: SupplyItem, after: SupplyItem): SupplyItem {
  const fieldNames = Object.keys(before) as (keyof SupplyItem)[];
  const revertedFields = fieldNames
    .filter((name) => current[name] === after[name])
    .map((name) => [name, before[name]]);
  return { ...current, ...Object.fromEntries(revertedFields) };
}

/** Reverses `writes` without losing the changes that were made after them. */
export function planUndo(
  supplies: readonly SupplyItem[],
  writes: readonly BatchWrite[],
): SupplyChanges {
  const currentRows = new Map(supplies.map((row) => [row.id, row]));
  const lines = groupIntoLines(supplies);
  const changes: SupplyChanges = { savedBatches: [], deletedIds: [] };

  for (const { before, after } of writes) {
    if (before && !after) {
      const head = lines.get(getLineKey(before))?.head ?? before;
      changes.savedBatches.push({ ...before, ...pickLineFields(head) });
    }

    const current = after && currentRows.get(after.id);
    if (!after || !current) continue;
    const quantity = Math.min(
      Math.max(addQuantities(current.quantity, (before?.quantity ?? 0) - after.quantity), 0),
      MAX_NUMBER,
    );
    if (before === null && quantity === 0) changes.deletedIds.push(current.id);
    else changes.savedBatches.push({ ...revertFields(current, before ?? after, after), quantity });
  }
  return changes;
}
