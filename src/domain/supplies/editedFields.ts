import type { UnitSystem } from '@/types/preferences';
import type { SupplyCategory, SupplyFields, SupplyInput } from '@/types/supplies';

import {
  createCatalogFields,
  DRINKING_WATER_KEY,
  findCatalogEntryByName,
  getCatalogEntry,
} from './catalogItems';

/** What the editor opens with: a stored batch, or without `id` the prefilled fields of a new one. */
export type EditorSubject = SupplyFields & { id?: number };

export function createWaterFields(unitSystem: UnitSystem): SupplyFields {
  return createCatalogFields(getCatalogEntry(DRINKING_WATER_KEY), 0, unitSystem);
}

export function getDefaultUnit(category: SupplyCategory, unitSystem: UnitSystem): string {
  return category === 'water' ? createWaterFields(unitSystem).unit : 'items';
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
export function resolveEditedFields(input: SupplyInput, initial: EditorSubject): SupplyFields {
  const isSameCategory = input.category === initial.category;
  // A new batch becomes part of a pack only by joining a pack line.
  const fromPack = isSameCategory && initial.fromPack && initial.id !== undefined;
  const isSameProduct = fromPack || (isSameCategory && input.name === initial.name);

  return {
    ...input,
    fromPack,
    catalogKey: (isSameProduct ? initial.catalogKey : null) ?? findCatalogKey(input),
    hasCustomTarget: initial.hasCustomTarget || input.targetQty !== initial.targetQty,
  };
}
