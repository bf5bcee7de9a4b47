import {
  createPackItems,
  listPackLines,
  planPackApplication,
  planTargetUpdates,
} from '@/domain/supplies/packs';
import type { Region } from '@/types/content';
import type { Household, HouseholdMembers } from '@/types/household';
import type { SupplyFields } from '@/types/supplies';

import { commitChanges } from '../commitChanges';
import type { AsyncThunk } from '../store';
import { applySupplyChanges } from './supplyThunks';

export function completeOnboarding(
  members: HouseholdMembers,
  region: Region,
  shouldApplyPack: boolean,
): AsyncThunk {
  return commitChanges(async (unit) => {
    const { unitSystem, packKey } = region;
    await unit.saveSingleton('preferences', { ...unit.records.preferences, unitSystem });
    if (shouldApplyPack) {
      const packItems = createPackItems(listPackLines(packKey, members), members, unitSystem);
      await applySupplyChanges(unit, planPackApplication(unit.records.supplyItems, packItems));
    }
    await unit.saveSingleton('household', { ...members, region: region.key, createdAt: unit.now });
  });
}

/** Saves `changes` and recomputes the pack targets. */
export function updateHousehold(
  changes: Partial<HouseholdMembers & Pick<Household, 'region'>>,
): AsyncThunk {
  return commitChanges(async (unit) => {
    if (!unit.records.household) return;
    const household = { ...unit.records.household, ...changes };
    await unit.saveSingleton('household', household);
    await applySupplyChanges(unit, planTargetUpdates(unit.records.supplyItems, household));
  });
}

export function applyPackItems(packItems: readonly SupplyFields[]): AsyncThunk<unknown> {
  return commitChanges((unit) =>
    applySupplyChanges(unit, planPackApplication(unit.records.supplyItems, packItems)),
  );
}
