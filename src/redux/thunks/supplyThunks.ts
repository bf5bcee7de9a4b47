import { UserFacingError } from '@/domain/errors';
import { isExpired } from '@/domain/expiry';
import { MAX_NUMBER, MAX_SUPPLY_ITEM_COUNT } from '@/domain/limits';
import { findLine, pickLineFields, type LineIdentity } from '@/domain/supplies/lines';
import { planDecrease, planIncrease } from '@/domain/supplies/quantitySteps';
import {
  addQuantities,
  planAdditions,
  planClearing,
  planEdit,
  planReplacement,
  type SupplyChanges,
} from '@/domain/supplies/supplyChanges';
import type { CalendarDate } from '@/types/primitives';
import type { SupplyFields, SupplyItem } from '@/types/supplies';

import { commitChanges, type UnitOfWork } from '../commitChanges';
import type { AsyncThunk } from '../store';

const ITEM_LIMIT_MESSAGE = `Tideover holds up to ${MAX_SUPPLY_ITEM_COUNT.toLocaleString('en-US')} supplies. Delete some before adding more.`;

/** The quantity that one write added to a batch, negative when it took some away. */
interface QuantityChange {
  batch: SupplyItem;
  addedQuantity: number;
  isNewBatch: boolean;
}

/** What `undoQuantityChanges` needs to reverse a write without losing the writes made since. */
export type QuantityChanges = QuantityChange[];

/** The one path by which supply items are written. */
export async function applySupplyChanges(
  unit: UnitOfWork,
  { savedBatches, deletedIds }: SupplyChanges,
): Promise<QuantityChanges> {
  const { supplyItems } = unit.records;
  const newBatchCount = savedBatches.filter((batch) => batch.id === undefined).length;
  if (supplyItems.length + newBatchCount - deletedIds.length > MAX_SUPPLY_ITEM_COUNT) {
    throw new UserFacingError(ITEM_LIMIT_MESSAGE);
  }

  await unit.deleteRows('supplyItems', deletedIds);
  const savedRows = await unit.saveRows(
    'supplyItems',
    savedBatches.map((batch) => ({ ...batch, updatedAt: unit.now })),
  );

  const changedIds = new Set([...deletedIds, ...savedRows.map(({ id }) => id)]);
  const previousRows = new Map(
    supplyItems.filter(({ id }) => changedIds.has(id)).map((row) => [row.id, row]),
  );
  return [
    ...savedRows.map((row) => {
      const previousRow = previousRows.get(row.id);
      return {
        batch: previousRow ?? row,
        addedQuantity: row.quantity - (previousRow?.quantity ?? 0),
        isNewBatch: !previousRow,
      };
    }),
    ...deletedIds.flatMap((id) => {
      const batch = previousRows.get(id);
      return batch ? [{ batch, addedQuantity: -batch.quantity, isNewBatch: false }] : [];
    }),
  ];
}

/** Adds all of `additions` in one transaction. */
export function addSupplies(additions: readonly SupplyFields[]): AsyncThunk<QuantityChanges> {
  return commitChanges((unit) =>
    applySupplyChanges(unit, planAdditions(unit.records.supplyItems, additions)),
  );
}

export function editSupply(id: number, edited: SupplyFields): AsyncThunk<unknown> {
  return commitChanges((unit) => {
    const { household, supplyItems } = unit.records;
    const original = supplyItems.find((item) => item.id === id);
    const changes =
      household && original
        ? planEdit(household, supplyItems, original, edited)
        : planAdditions(supplyItems, [edited]);
    return applySupplyChanges(unit, changes);
  });
}

export function deleteSupplies(ids: number[]): AsyncThunk<unknown> {
  return commitChanges((unit) => applySupplyChanges(unit, { savedBatches: [], deletedIds: ids }));
}

export function increaseQuantity(identity: LineIdentity): AsyncThunk {
  return commitChanges(async (unit) => {
    const line = findLine(unit.records.supplyItems, identity);
    if (line) await applySupplyChanges(unit, planIncrease(line, unit.today));
  });
}

export function decreaseQuantity(identity: LineIdentity): AsyncThunk<QuantityChanges> {
  return commitChanges(async (unit) => {
    const line = findLine(unit.records.supplyItems, identity);
    const changes = line && planDecrease(line, unit.today);
    return changes ? applySupplyChanges(unit, changes) : [];
  });
}

/** Clears the expired batches among `ids`. */
export function clearExpiredBatches(ids: readonly number[]): AsyncThunk<QuantityChanges> {
  const clearedIds = new Set(ids);
  return commitChanges((unit) =>
    applySupplyChanges(
      unit,
      planClearing(
        unit.records.supplyItems,
        (batch) => clearedIds.has(batch.id) && isExpired(batch, unit.today),
      ),
    ),
  );
}

export function replaceBatches(
  ids: readonly number[],
  expiresOn: CalendarDate | null,
): AsyncThunk<QuantityChanges> {
  const replacedIds = new Set(ids);
  return commitChanges((unit) => {
    const batches = unit.records.supplyItems.filter(({ id }) => replacedIds.has(id));
    return applySupplyChanges(unit, planReplacement(batches, expiresOn));
  });
}

/** Reverses the quantities and expiry dates that an earlier write changed. */
export function undoQuantityChanges(quantityChanges: QuantityChanges): AsyncThunk<unknown> {
  return commitChanges((unit) => {
    const { supplyItems } = unit.records;
    const currentRows = new Map(supplyItems.map((row) => [row.id, row]));
    const changes: SupplyChanges = { savedBatches: [], deletedIds: [] };

    for (const { batch, addedQuantity, isNewBatch } of quantityChanges) {
      const currentRow = currentRows.get(batch.id);
      const quantity = Math.min(
        addQuantities(currentRow?.quantity ?? 0, -addedQuantity),
        MAX_NUMBER,
      );
      if (!currentRow) {
        const lineFields = pickLineFields(findLine(supplyItems, batch)?.head ?? batch);
        if (quantity > 0) changes.savedBatches.push({ ...batch, ...lineFields, quantity });
      } else if (isNewBatch && quantity <= 0) {
        changes.deletedIds.push(batch.id);
      } else {
        changes.savedBatches.push({
          ...currentRow,
          expiresOn: batch.expiresOn,
          quantity: Math.max(quantity, 0),
        });
      }
    }
    return applySupplyChanges(unit, changes);
  });
}
