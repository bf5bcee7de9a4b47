import { UserFacingError } from '@/domain/errors';
import { isExpired } from '@/domain/expiry';
import { MAX_SUPPLY_ITEM_COUNT } from '@/domain/limits';
import { findLine, type LineIdentity } from '@/domain/supplies/lines';
import { planDecrease, planIncrease } from '@/domain/supplies/quantitySteps';
import {
  planAdditions,
  planClearing,
  planEdit,
  planReplacement,
  type SupplyChanges,
} from '@/domain/supplies/supplyChanges';
import { planUndo, type BatchWrite } from '@/domain/supplies/undo';
import type { CalendarDate } from '@/types/primitives';
import type { SupplyFields } from '@/types/supplies';

import { commitChanges, type UnitOfWork } from '../commitChanges';
import type { AsyncThunk } from '../store';

const ITEM_LIMIT_MESSAGE = `Tideover holds up to ${MAX_SUPPLY_ITEM_COUNT.toLocaleString('en-US')} supplies. Delete some before adding more.`;

/** The one path by which supply items are written. Pass the result to `undoBatchWrites` to undo. */
export async function applySupplyChanges(
  unitOfWork: UnitOfWork,
  { savedBatches, deletedIds }: SupplyChanges,
): Promise<BatchWrite[]> {
  const { supplyItems } = unitOfWork.records;
  const newBatchCount = savedBatches.filter((batch) => batch.id === undefined).length;
  if (supplyItems.length + newBatchCount - deletedIds.length > MAX_SUPPLY_ITEM_COUNT) {
    throw new UserFacingError(ITEM_LIMIT_MESSAGE);
  }

  await unitOfWork.deleteRows('supplyItems', deletedIds);
  const savedRows = await unitOfWork.saveRows(
    'supplyItems',
    savedBatches.map((batch) => ({ ...batch, updatedAt: unitOfWork.now })),
  );

  const changedIds = new Set([...deletedIds, ...savedRows.map(({ id }) => id)]);
  const previousRows = new Map(
    supplyItems.filter(({ id }) => changedIds.has(id)).map((row) => [row.id, row]),
  );
  return [
    ...savedRows.map((after) => ({ before: previousRows.get(after.id) ?? null, after })),
    ...deletedIds.map((id) => ({ before: previousRows.get(id) ?? null, after: null })),
  ];
}

/** Adds all of `additions` in one transaction. */
export function addSupplies(additions: readonly SupplyFields[]): AsyncThunk<BatchWrite[]> {
  return commitChanges((unitOfWork) =>
    applySupplyChanges(unitOfWork, planAdditions(unitOfWork.records.supplyItems, additions)),
  );
}

export function editSupply(id: number, edited: SupplyFields): AsyncThunk<unknown> {
  return commitChanges((unitOfWork) => {
    const { household, supplyItems } = unitOfWork.records;
    const original = supplyItems.find((item) => item.id === id);
    const changes =
      household && original
        ? planEdit(household, supplyItems, original, edited)
        : planAdditions(supplyItems, [edited]);
    return applySupplyChanges(unitOfWork, changes);
  });
}

export function deleteSupplies(ids: number[]): AsyncThunk<unknown> {
  return commitChanges((unitOfWork) =>
    applySupplyChanges(unitOfWork, { savedBatches: [], deletedIds: ids }),
  );
}

export function increaseQuantity(identity: LineIdentity): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    const line = findLine(unitOfWork.records.supplyItems, identity);
    if (line) await applySupplyChanges(unitOfWork, planIncrease(line, unitOfWork.today));
  });
}

export function decreaseQuantity(identity: LineIdentity): AsyncThunk<BatchWrite[]> {
  return commitChanges(async (unitOfWork) => {
    const line = findLine(unitOfWork.records.supplyItems, identity);
    const changes = line && planDecrease(line, unitOfWork.today);
    return changes ? applySupplyChanges(unitOfWork, changes) : [];
  });
}

/** Clears the expired batches among `ids`. */
export function clearExpiredBatches(ids: readonly number[]): AsyncThunk<BatchWrite[]> {
  const clearedIds = new Set(ids);
  return commitChanges((unitOfWork) =>
    applySupplyChanges(
      unitOfWork,
      planClearing(
        unitOfWork.records.supplyItems,
        (batch) => clearedIds.has(batch.id) && isExpired(batch, unitOfWork.today),
      ),
    ),
  );
}

export function replaceBatches(
  ids: readonly number[],
  expiresOn: CalendarDate | null,
): AsyncThunk<BatchWrite[]> {
  const replacedIds = new Set(ids);
  return commitChanges((unitOfWork) => {
    const batches = unitOfWork.records.supplyItems.filter(({ id }) => replacedIds.has(id));
    return applySupplyChanges(unitOfWork, planReplacement(batches, expiresOn));
  });
}

export function undoBatchWrites(writes: readonly BatchWrite[]): AsyncThunk<unknown> {
  return commitChanges((unitOfWork) =>
    applySupplyChanges(unitOfWork, planUndo(unitOfWork.records.supplyItems, writes)),
  );
}
