import { DEFAULT_UNIT } from '@/content/units';
import type { UnitSystem } from '@/types/preferences';
import type { SupplyCategory, SupplyFields, SupplyInput } from '@/types/supplies';

import {
  createCatalogFields,
  DRINKING_WATER_KEY,
  findCatalogEntryByName,
  getCatalogEntry,
} from './catalogItems';
import { getLineKey } from './lines';
import type { BatchDraft } from './supplyChanges';

export function createWaterFields(unitSystem: UnitSystem): SupplyFields {
  return createCatalogFields(getCatalogEntry(DRINKING_WATER_KEY), 0, unitSystem);
}

export function getDefaultUnit(category: SupplyCategory, unitSystem: UnitSystem): string {
  return category === 'water' ? createWaterFields(unitSystem).unit : DEFAULT_UNIT;
}

export function createBlankFields(category: SupplyCategory, unitSystem: UnitSystem): SupplyFields {
  return {
    ...createWaterFields(unitSystem),
    name: '',
    category,
    unit: getDefaultUnit(category, unitSystem),
    litersPerUnit: null,
    catalogKey: null,
  };
}

function findCatalogKey({ name, category }: SupplyInput): string | null {
  const entry = findCatalogEntryByName(name);
  return entry?.category === category ? entry.key : null;
}

/** Completes the editor's `input` with the fields that it does not show, given what it opened with. */
export function resolveEditedFields(input: SupplyInput, initial: BatchDraft): SupplyFields {
  const isSameCategory = input.category === initial.category;
  // A new batch becomes part of a pack only by joining a pack line.
  const fromPack = isSameCategory && initial.fromPack && initial.id !== undefined;
  const isSameProduct = fromPack || (isSameCategory && input.name === initial.name);
  const isTargetChanged = input.targetQty !== initial.targetQty;
  // A new batch is prefilled with its line's target, which does not apply to another line.
  const hasLeftLine = initial.id === undefined && getLineKey(input) !== getLineKey(initial);

  return {
    ...input,
    targetQty: hasLeftLine && !isTargetChanged ? null : input.targetQty,
    fromPack,
    catalogKey: (isSameProduct ? initial.catalogKey : null) ?? findCatalogKey(input),
    hasCustomTarget: isTargetChanged || (initial.hasCustomTarget && !hasLeftLine),
  };
}
