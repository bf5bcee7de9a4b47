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
  return commitChanges(async (unitOfWork) => {
    const { unitSystem, packKey } = region;
    await unitOfWork.saveSingleton('preferences', {
      ...unitOfWork.records.preferences,
      unitSystem,
    });
    if (shouldApplyPack) {
      const packItems = createPackItems(listPackLines(packKey, members), members, unitSystem);
      await applySupplyChanges(
        unitOfWork,
        planPackApplication(unitOfWork.records.supplyItems, packItems),
      );
    }
    await unitOfWork.saveSingleton('household', {
      ...members,
      region: region.key,
      createdAt: unitOfWork.now,
    });
  });
}

/** Saves `changes` and recomputes the pack targets. */
export function updateHousehold(
  changes: Partial<HouseholdMembers & Pick<Household, 'region'>>,
): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    if (!unitOfWork.records.household) return;
    const household = { ...unitOfWork.records.household, ...changes };
    await unitOfWork.saveSingleton('household', household);
    await applySupplyChanges(
      unitOfWork,
      planTargetUpdates(unitOfWork.records.supplyItems, household),
    );
  });
}

export function applyPackItems(packItems: readonly SupplyFields[]): AsyncThunk<unknown> {
  return commitChanges((unitOfWork) =>
    applySupplyChanges(unitOfWork, planPackApplication(unitOfWork.records.supplyItems, packItems)),
  );
}
