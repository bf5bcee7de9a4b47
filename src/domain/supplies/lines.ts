import type { CalendarDate } from '@/types/primitives';
import type { SupplyFields, SupplyItem } from '@/types/supplies';

import { isExpired } from '../expiry';

export type LineIdentity = Pick<
  SupplyFields,
  'category' | 'name' | 'unit' | 'litersPerUnit' | 'kcalPerUnit'
>;

/** The fields that every batch of a line shares. `supplyChanges.ts` keeps them equal. */
export type LineFields = LineIdentity &
  Pick<SupplyFields, 'targetQty' | 'hasCustomTarget' | 'fromPack' | 'catalogKey' | 'dailyUse'>;

export interface SupplyLine {
  /** The batch with the lowest id, from which the `LineFields` are read. */
  head: SupplyItem;
  batches: SupplyItem[];
}

/** Equal for the batches of one line, and different for any other item. */
export function getLineKey({
  category,
  name,
  unit,
  litersPerUnit,
  kcalPerUnit,
}: LineIdentity): string {
  // Only water and food store the factors, and formatting a number is the slow part.
  const factors =
    litersPerUnit === null && kcalPerUnit === null ? '' : `${litersPerUnit}/${kcalPerUnit}`;
  return `${category}\0${factors}\0${unit}\0${name}`.toLowerCase();
}

/** Maps each line key to its line, in the order of the first batches. */
export function groupIntoLines(supplies: readonly SupplyItem[]): Map<string, SupplyLine> {
  const lines = new Map<string, SupplyLine>();
  for (const item of supplies) {
    const key = getLineKey(item);
    const line = lines.get(key);
    if (line) line.batches.push(item);
    else lines.set(key, { head: item, batches: [item] });
  }
  return lines;
}

export function findLine(
  supplies: readonly SupplyItem[],
  identity: LineIdentity,
): SupplyLine | undefined {
  const lowercaseName = identity.name.toLowerCase();
  const candidates = supplies.filter((item) => item.name.toLowerCase() === lowercaseName);
  return groupIntoLines(candidates).get(getLineKey(identity));
}

/** The other line that `original` would join if it were saved as `edited`. */
export function findJoinedLine(
  supplies: readonly SupplyItem[],
  original: LineIdentity,
  edited: LineIdentity,
): SupplyLine | undefined {
  return getLineKey(edited) === getLineKey(original) ? undefined : findLine(supplies, edited);
}

export function sumUnexpiredQuantity({ batches }: SupplyLine, today: CalendarDate): number {
  let quantity = 0;
  for (const batch of batches) if (!isExpired(batch, today)) quantity += batch.quantity;
  return quantity;
}

/** Earliest expiry first; batches without a date come last. */
export function sortByExpiry(batches: readonly SupplyItem[]): SupplyItem[] {
  return [...batches].sort((first, second) => {
    if (first.expiresOn === second.expiresOn) return first.id - second.id;
    if (first.expiresOn === null) return 1;
    return second.expiresOn === null || first.expiresOn < second.expiresOn ? -1 : 1;
  });
}

export function pickLineFields(fields: LineFields): LineFields {
  const { category, name, unit, litersPerUnit, kcalPerUnit } = fields;
  const { targetQty, hasCustomTarget, fromPack, catalogKey, dailyUse } = fields;
  return {
    category,
    name,
    unit,
    litersPerUnit,
    kcalPerUnit,
    targetQty,
    hasCustomTarget,
    fromPack,
    catalogKey,
    dailyUse,
  };
}

/** A batch of `line` with no expiry, location or note. */
export function createBatchFields(line: LineFields, quantity: number): SupplyFields {
  return { ...pickLineFields(line), quantity, expiresOn: null, storageLocation: null, note: null };
}
