import type { HouseholdMembers } from '@/types/household';
import type { CalendarDate } from '@/types/primitives';
import type { SupplyFields, SupplyItem } from '@/types/supplies';

import { MAX_NUMBER } from '../limits';
import { roundTo } from '../rounding';
import {
  findJoinedLine,
  findLine,
  getLineKey,
  groupIntoLines,
  pickLineFields,
  type LineFields,
} from './lines';
import { calculateStoredTarget, isTargetFromDailyUse } from './targets';

/** A batch to write: inserted when `id` is absent, updated otherwise. */
export type BatchDraft = SupplyFields & { id?: number };

export interface SupplyChanges {
  savedBatches: BatchDraft[];
  deletedIds: number[];
}

/** Adds decimal quantities without accumulating floating-point error. */
export function addQuantities(first: number, second: number): number {
  return roundTo(first + second, 6);
}

/** The fields of `line` after `addition` joins it. Only a typed target or daily use replaces. */
function mergeLineFields(line: LineFields, addition: LineFields): LineFields {
  const hasTypedTarget =
    addition.hasCustomTarget &&
    addition.targetQty !== null &&
    addition.targetQty !== line.targetQty;
  const bringsPackTarget = addition.fromPack && !line.fromPack && line.targetQty === null;
  const { targetQty, hasCustomTarget } = hasTypedTarget || bringsPackTarget ? addition : line;
  const merged = {
    ...pickLineFields(line),
    targetQty,
    hasCustomTarget,
    fromPack: line.fromPack || bringsPackTarget,
    catalogKey: bringsPackTarget ? addition.catalogKey : (line.catalogKey ?? addition.catalogKey),
    dailyUse: addition.dailyUse ?? line.dailyUse,
  };
  return isTargetFromDailyUse(merged) ? { ...merged, targetQty: null } : merged;
}

function hasLineFields(batch: SupplyFields, lineFields: LineFields): boolean {
  return Object.entries(lineFields).every(
    ([key, value]) => batch[key as keyof LineFields] === value,
  );
}

function isEmptyBatch({ quantity, note }: SupplyFields): boolean {
  return quantity === 0 && note === null;
}

function getBatchKey({ expiresOn, storageLocation }: SupplyFields): string {
  return JSON.stringify([expiresOn, storageLocation]);
}

/** `batch` with the quantity of `addition`, or null when a note or the limit keeps them apart. */
function joinBatch(batch: BatchDraft, addition: SupplyFields): BatchDraft | null {
  const quantity = addQuantities(batch.quantity, addition.quantity);
  const canJoin =
    (addition.note === null || addition.note === batch.note) && quantity <= MAX_NUMBER;
  return canJoin ? { ...batch, quantity } : null;
}

function planLineAdditions(
  storedBatches: readonly SupplyItem[],
  additions: [SupplyFields, ...SupplyFields[]],
): BatchDraft[] {
  const lineFields = additions.reduce<LineFields>(
    mergeLineFields,
    storedBatches[0] ?? additions[0],
  );
  const emptyBatches = storedBatches.filter(isEmptyBatch);
  const stockedBatches = new Map(
    storedBatches
      .filter((batch) => !isEmptyBatch(batch))
      .map((batch) => [getBatchKey(batch), batch]),
  );
  const changedBatches = new Map<number, BatchDraft>(
    storedBatches
      .filter((batch) => !hasLineFields(batch, lineFields))
      .map((batch) => [batch.id, batch]),
  );
  const newBatches: BatchDraft[] = [];

  for (const addition of additions) {
    const sameBatch = stockedBatches.get(getBatchKey(addition));
    const joinedBatch =
      sameBatch && joinBatch(changedBatches.get(sameBatch.id) ?? sameBatch, addition);
    if (joinedBatch) {
      changedBatches.set(sameBatch.id, joinedBatch);
      continue;
    }

    const emptyBatch = emptyBatches.pop();
    if (emptyBatch) {
      const storageLocation = addition.storageLocation ?? emptyBatch.storageLocation;
      changedBatches.set(emptyBatch.id, { ...addition, id: emptyBatch.id, storageLocation });
    } else {
      newBatches.push(addition);
    }
  }

  return [...changedBatches.values(), ...newBatches].map((batch) => ({ ...batch, ...lineFields }));
}

/**
 * Adds each of `additions` to its line. It joins a stored batch with the same expiry and location,
 * or fills an empty one; otherwise it becomes a new batch.
 */
export function planAdditions(
  supplies: readonly SupplyItem[],
  additions: readonly SupplyFields[],
): SupplyChanges {
  const additionsByKey = new Map<string, [SupplyFields, ...SupplyFields[]]>();
  for (const addition of additions) {
    const key = getLineKey(addition);
    const lineAdditions = additionsByKey.get(key);
    if (lineAdditions) lineAdditions.push(addition);
    else additionsByKey.set(key, [addition]);
  }

  const names = new Set(additions.map(({ name }) => name.toLowerCase()));
  const lines = groupIntoLines(supplies.filter(({ name }) => names.has(name.toLowerCase())));
  const savedBatches = [...additionsByKey].flatMap(([key, lineAdditions]) =>
    planLineAdditions(lines.get(key)?.batches ?? [], lineAdditions),
  );
  return { savedBatches, deletedIds: [] };
}

/**
 * Saves `edited` in place of `original`. Its line fields apply to the whole line, and also to the
 * line that it joins when its name, unit or factors now equal that line's.
 */
export function planEdit(
  household: HouseholdMembers,
  supplies: readonly SupplyItem[],
  original: SupplyItem,
  edited: SupplyFields,
): SupplyChanges {
  const joinedLine = findJoinedLine(supplies, original, edited);
  const mergedFields = joinedLine
    ? mergeLineFields(joinedLine.head, edited)
    : pickLineFields(edited);
  const lineFields = { ...mergedFields, targetQty: calculateStoredTarget(mergedFields, household) };

  const otherBatches = [
    ...(findLine(supplies, original)?.batches ?? []),
    ...(joinedLine?.batches ?? []),
  ].filter((batch) => batch.id !== original.id && !hasLineFields(batch, lineFields));
  const savedBatches = [{ ...edited, id: original.id }, ...otherBatches].map((batch) => ({
    ...batch,
    ...lineFields,
  }));
  return { savedBatches, deletedIds: [] };
}

/**
 * Deletes the batches for which `isCleared` is true. A line that would lose its last batch
 * keeps one at quantity 0 when it has a target or a daily use.
 */
export function planClearing(
  supplies: readonly SupplyItem[],
  isCleared: (batch: SupplyItem) => boolean,
): SupplyChanges {
  const changes: SupplyChanges = { savedBatches: [], deletedIds: [] };
  for (const { head, batches } of groupIntoLines(supplies).values()) {
    const clearedBatches = batches.filter(isCleared);
    const shouldKeepLine =
      clearedBatches.length === batches.length &&
      (head.targetQty !== null || head.dailyUse !== null);
    if (shouldKeepLine) changes.savedBatches.push({ ...head, quantity: 0, expiresOn: null });
    changes.deletedIds.push(...clearedBatches.slice(shouldKeepLine ? 1 : 0).map(({ id }) => id));
  }
  return changes;
}

/** Gives each batch in `batches` a new expiry, as when it is swapped for fresh stock. */
export function planReplacement(
  batches: readonly SupplyItem[],
  expiresOn: CalendarDate | null,
): SupplyChanges {
  return { savedBatches: batches.map((batch) => ({ ...batch, expiresOn })), deletedIds: [] };
}
