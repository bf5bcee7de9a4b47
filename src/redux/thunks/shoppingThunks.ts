import { buildShoppingList, splitIntoBatches } from '@/domain/shopping/shoppingList';
import { planAdditions } from '@/domain/supplies/supplyChanges';
import type { BatchWrite } from '@/domain/supplies/undo';

import { commitChanges } from '../commitChanges';
import type { AsyncThunk } from '../store';
import { applySupplyChanges } from './supplyThunks';

/** Logs the listed purchase for `lineKey`. A repeated call finds none and changes nothing. */
export function logPurchase(lineKey: string): AsyncThunk<BatchWrite[]> {
  return commitChanges(async (unitOfWork) => {
    const { household, supplyItems, preferences } = unitOfWork.records;
    if (!household) return [];

    const { purchases } = buildShoppingList({
      household,
      supplies: supplyItems,
      today: unitOfWork.today,
      goalDays: preferences.shoppingGoalDays,
      unitSystem: preferences.unitSystem,
    });
    const purchase = purchases.find((candidate) => candidate.lineKey === lineKey);
    if (!purchase) return [];
    return applySupplyChanges(unitOfWork, planAdditions(supplyItems, splitIntoBatches(purchase)));
  });
}
