import { CATALOG } from '@/content/catalog';
import { addCalendarDays } from '@/domain/calendar';
import type { CatalogEntry } from '@/types/content';
import type { CalendarDate } from '@/types/primitives';
import type { SupplyFields, SupplyItem } from '@/types/supplies';

import { assignIds } from './assignIds';
import { buildCatalogItem } from './buildCatalogItem';

/** Each category appears in proportion to its share of the lines. */
const CATEGORY_CYCLE = [
  'water',
  'food',
  'medical',
  'food',
  'light',
  'food',
  'hygiene',
  'food',
  'other',
  'food',
];
const BATCH_COUNT_CYCLE = [1, 2, 1, 1, 3, 1, 2];
const PERISHABLE_CATEGORIES = ['water', 'food', 'medical'];
const STORAGE_LOCATIONS = ['Pantry', 'Basement', 'Garage', 'Hall closet', null];
const MAX_EXPIRED_DAYS = 60;
const EXPIRY_RANGE_DAYS = 1100;

function selectCatalogEntry(lineIndex: number): CatalogEntry {
  const category = CATEGORY_CYCLE[lineIndex % CATEGORY_CYCLE.length];
  const entries = CATALOG.filter((entry) => entry.category === category);
  const entry = entries[(lineIndex + Math.floor(lineIndex / 10)) % entries.length];
  if (!entry) throw new Error(`The catalog has no entry in category "${category}"`);
  return entry;
}

function buildLineBatches(lineIndex: number, today: CalendarDate): SupplyFields[] {
  const entry = selectCatalogEntry(lineIndex);
  const hasTarget = lineIndex % 3 === 0;
  const isUsedDaily = entry.category === 'medical' && lineIndex % 4 === 0;
  const batchCount = BATCH_COUNT_CYCLE[lineIndex % BATCH_COUNT_CYCLE.length] ?? 1;

  return Array.from({ length: batchCount }, (_, batchIndex) => {
    // Prime multipliers spread the values evenly without a random number generator.
    const hash = lineIndex * 7919 + batchIndex * 389 + 100;
    const expiresOn = addCalendarDays(today, (hash % EXPIRY_RANGE_DAYS) - MAX_EXPIRED_DAYS);
    return buildCatalogItem(entry.key, {
      name: `${entry.name} ${lineIndex + 1}`,
      quantity: hash % 13,
      expiresOn: PERISHABLE_CATEGORIES.includes(entry.category) ? expiresOn : null,
      targetQty: hasTarget ? 4 + (lineIndex % 11) : null,
      hasCustomTarget: hasTarget,
      dailyUse: isUsedDaily ? 1 : null,
      storageLocation:
        STORAGE_LOCATIONS[(lineIndex + batchIndex) % STORAGE_LOCATIONS.length] ?? null,
    });
  });
}

/**
 * `itemCount` items, the same on every call: half of them food, one to three batches a line, a
 * target on a third of the lines, and about 5% of the dated items expired and 3% expiring.
 */
export function buildLargeSupplies(itemCount: number, today: CalendarDate): SupplyItem[] {
  const batches: SupplyFields[] = [];
  for (let lineIndex = 0; batches.length < itemCount; lineIndex += 1) {
    batches.push(...buildLineBatches(lineIndex, today));
  }
  const updatedAt = `${today}T00:00:00.000Z`;
  return assignIds(batches.slice(0, itemCount).map((batch) => ({ ...batch, updatedAt })));
}
