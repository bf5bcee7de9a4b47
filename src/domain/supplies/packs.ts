import { getStarterPack, MEMBER_PACK_LINES } from '@/content/starterPacks';
import type { PackLine } from '@/types/content';
import { PET_TYPES, type HouseholdMembers } from '@/types/household';
import type { UnitSystem } from '@/types/preferences';
import { SUPPLY_CATEGORIES, type SupplyFields, type SupplyItem } from '@/types/supplies';

import { createCatalogFields, getCatalogEntry } from './catalogItems';
import { getLineKey, groupIntoLines } from './lines';
import type { BatchDraft, SupplyChanges } from './supplyChanges';
import { calculateStoredTarget } from './targets';

/** The lines for the household's children and pets. */
function listMemberLines({ children, pets }: HouseholdMembers): PackLine[] {
  const petTypes = PET_TYPES.filter((type) => pets.some((pet) => pet.type === type));
  return [
    ...(children > 0 ? MEMBER_PACK_LINES.children : []),
    ...petTypes.flatMap((type) => MEMBER_PACK_LINES[type]),
  ];
}

/** The lines for the kinds of members that `household` has and `previousHousehold` had not. */
export function listNewMemberLines(
  previousHousehold: HouseholdMembers,
  household: HouseholdMembers,
): PackLine[] {
  const previousLines = listMemberLines(previousHousehold);
  return listMemberLines(household).filter((line) => !previousLines.includes(line));
}

export function listPackLines(packKey: string, household: HouseholdMembers): PackLine[] {
  return [...getStarterPack(packKey).items, ...listMemberLines(household)];
}

/** One zero-quantity item with this household's target for each line, in category order. */
export function createPackItems(
  lines: readonly PackLine[],
  household: HouseholdMembers,
  unitSystem: UnitSystem,
): SupplyFields[] {
  const items = lines.map((line) => {
    const fields = {
      ...createCatalogFields(getCatalogEntry(line.catalogKey), 0, unitSystem),
      fromPack: true,
      targetQty: 'fixedQty' in line ? line.fixedQty : null,
    };
    return { ...fields, targetQty: calculateStoredTarget(fields, household) };
  });
  return SUPPLY_CATEGORIES.flatMap((category) =>
    items.filter((item) => item.category === category),
  );
}

/** The pack items that no pack has added to `supplies` yet. */
export function listMissingPackItems(
  supplies: readonly SupplyItem[],
  packItems: readonly SupplyFields[],
): SupplyFields[] {
  const appliedKeys = new Set(
    supplies.filter((item) => item.fromPack).map((item) => item.catalogKey),
  );
  return packItems.filter((item) => !appliedKeys.has(item.catalogKey));
}

/** Adds the missing pack items. A line that the user already has only gains the pack's target. */
export function planPackApplication(
  supplies: readonly SupplyItem[],
  packItems: readonly SupplyFields[],
): SupplyChanges {
  const lines = groupIntoLines(supplies);
  const savedBatches = listMissingPackItems(supplies, packItems).flatMap(
    (packItem): BatchDraft[] => {
      const line = lines.get(getLineKey(packItem));
      if (!line) return [packItem];

      const hasOwnTarget = line.head.hasCustomTarget || line.head.dailyUse !== null;
      return line.batches.map((batch) => ({
        ...batch,
        fromPack: true,
        catalogKey: packItem.catalogKey,
        hasCustomTarget: hasOwnTarget,
        targetQty: hasOwnTarget ? batch.targetQty : packItem.targetQty,
      }));
    },
  );
  return { savedBatches, deletedIds: [] };
}

/** Recomputes the targets of per-person pack lines for a changed household. */
export function planTargetUpdates(
  supplies: readonly SupplyItem[],
  household: HouseholdMembers,
): SupplyChanges {
  const savedBatches = supplies.flatMap((item) => {
    const targetQty = calculateStoredTarget(item, household);
    return targetQty === item.targetQty ? [] : [{ ...item, targetQty }];
  });
  return { savedBatches, deletedIds: [] };
}
