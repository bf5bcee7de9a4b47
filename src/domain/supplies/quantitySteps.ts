import type { CalendarDate } from '@/types/primitives';
import type { SupplyItem } from '@/types/supplies';

import { isExpired } from '../expiry';
import { MAX_NUMBER } from '../limits';
import { createBatchFields, sortByExpiry, type SupplyLine } from './lines';
import { addQuantities, type SupplyChanges } from './supplyChanges';

/** One gram or milliliter is too small a step to tap. */
function getStepSize(unit: string): number {
  return unit === 'g' || unit === 'mL' ? 100 : 1;
}

function listUnexpiredBatches(line: SupplyLine, today: CalendarDate): SupplyItem[] {
  return sortByExpiry(line.batches.filter((batch) => !isExpired(batch, today)));
}

/** Adds one step to the batch that expires last, or to a new batch when all have expired. */
export function planIncrease(line: SupplyLine, today: CalendarDate): SupplyChanges {
  const step = getStepSize(line.head.unit);
  const batch = listUnexpiredBatches(line, today).at(-1);
  const savedBatch =
    batch && batch.quantity + step <= MAX_NUMBER
      ? { ...batch, quantity: addQuantities(batch.quantity, step) }
      : createBatchFields(line.head, step);
  return { savedBatches: [savedBatch], deletedIds: [] };
}

/** Takes one step from the earliest unexpired batch. Null when the line has no unexpired stock. */
export function planDecrease(line: SupplyLine, today: CalendarDate): SupplyChanges | null {
  const batch = listUnexpiredBatches(line, today).find(({ quantity }) => quantity > 0);
  if (!batch) return null;

  const quantity = Math.max(addQuantities(batch.quantity, -getStepSize(batch.unit)), 0);
  const shouldDeleteBatch = quantity === 0 && line.batches.length > 1 && batch.note === null;
  // An emptied batch drops its date, which the next stock added to it would inherit.
  const expiresOn = quantity === 0 ? null : batch.expiresOn;
  return shouldDeleteBatch
    ? { savedBatches: [], deletedIds: [batch.id] }
    : { savedBatches: [{ ...batch, quantity, expiresOn }], deletedIds: [] };
}
