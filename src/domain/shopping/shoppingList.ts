import type { HouseholdMembers } from '@/types/household';
import type { GoalDays, UnitSystem } from '@/types/preferences';
import type { CalendarDate } from '@/types/primitives';
import { SUPPLY_CATEGORIES, type SupplyFields, type SupplyItem } from '@/types/supplies';

import { getExpiryNoticeEnd, isExpired } from '../expiry';
import { MAX_NUMBER } from '../limits';
import { calculateDailyNeeds } from '../needs';
import { ceilTo, roundTo } from '../rounding';
import { sumStock } from '../runway';
import { createCatalogFields } from '../supplies/catalogItems';
import { createBatchFields, getLineKey, sortByExpiry, type LineFields } from '../supplies/lines';
import { getPackageQty } from '../supplies/suggestedSupply';
import { listTrackedLines, type TrackedLine } from '../supplies/trackedLines';
import { chooseFoodPackages } from './foodMix';
import { chooseWaterLine } from './waterLine';

export interface ShoppingInputs {
  household: HouseholdMembers;
  supplies: readonly SupplyItem[];
  today: CalendarDate;
  goalDays: GoalDays;
  unitSystem: UnitSystem;
}

export interface Purchase {
  lineKey: string;
  /** The batch to add. Its quantity is a whole number of packages. */
  fields: SupplyFields;
  reason: 'water' | 'food' | 'dailyUse' | 'target';
}

export interface ShoppingList {
  /** At most one for each line, in the order of `sortByPriority`. */
  purchases: Purchase[];
  /** The batches in stock that have expired or are expiring, earliest first. */
  replacements: SupplyItem[];
}

/** No purchase when `missingQuantity` is 0 or less; otherwise one, rounded up to whole packages. */
function createPurchases(
  line: LineFields,
  missingQuantity: number,
  reason: Purchase['reason'],
): Purchase[] {
  const packageQty = getPackageQty(line);
  const quantity = ceilTo(missingQuantity / packageQty) * packageQty;
  if (quantity <= 0) return [];
  return [{ lineKey: getLineKey(line), fields: createBatchFields(line, quantity), reason }];
}

function listLinePurchases(lines: readonly TrackedLine[], goalDays: GoalDays): Purchase[] {
  return lines.flatMap(({ head, quantity, target, usePerDay }) =>
    usePerDay === null
      ? createPurchases(head, (target ?? 0) - quantity, 'target')
      : createPurchases(head, usePerDay * goalDays - quantity, 'dailyUse'),
  );
}

function listWaterAndFoodPurchases(
  plannedSupplies: readonly SupplyFields[],
  { household, today, goalDays, unitSystem }: ShoppingInputs,
): Purchase[] {
  const dailyNeeds = calculateDailyNeeds(household);
  const stock = sumStock(plannedSupplies, today);
  const missingLiters = dailyNeeds.liters * goalDays - stock.liters;
  const missingKcal = roundTo(dailyNeeds.kcal * goalDays - stock.kcal, 6);
  const waterLine = chooseWaterLine(plannedSupplies, unitSystem);

  return [
    ...createPurchases(waterLine, missingLiters / (waterLine.litersPerUnit ?? 1), 'water'),
    ...chooseFoodPackages(plannedSupplies, missingKcal).flatMap(({ entry, quantity }) =>
      createPurchases(createCatalogFields(entry, 0, unitSystem), quantity, 'food'),
    ),
  ];
}

/** A water or food line that is also used daily can have two purchases. */
function mergeByLine(purchases: readonly Purchase[]): Purchase[] {
  const purchasesByLineKey = new Map<string, Purchase>();
  for (const purchase of purchases) {
    const first = purchasesByLineKey.get(purchase.lineKey);
    const quantity = (first?.fields.quantity ?? 0) + purchase.fields.quantity;
    purchasesByLineKey.set(
      purchase.lineKey,
      first ? { ...first, fields: { ...first.fields, quantity } } : purchase,
    );
  }
  return [...purchasesByLineKey.values()];
}

/** Water, then what the household said it uses daily, then the rest in category order. */
function sortByPriority(purchases: readonly Purchase[]): Purchase[] {
  const getRank = ({ fields: { category, dailyUse } }: Purchase): number => {
    if (category === 'water') return -2;
    return dailyUse === null ? SUPPLY_CATEGORIES.indexOf(category) : -1;
  };
  return [...purchases].sort((first, second) => getRank(first) - getRank(second));
}

function listReplacements(supplies: readonly SupplyItem[], today: CalendarDate): SupplyItem[] {
  const noticeEnd = getExpiryNoticeEnd(today);
  return sortByExpiry(
    supplies.filter(
      ({ quantity, expiresOn }) => quantity > 0 && expiresOn !== null && expiresOn <= noticeEnd,
    ),
  );
}

/**
 * What to buy and replace to reach `goalDays`. Each row is sized as if the others were already
 * bought, so nothing is listed twice and the rows can be completed in any order.
 */
export function buildShoppingList(inputs: ShoppingInputs): ShoppingList {
  const { household, supplies, today, goalDays } = inputs;
  const replacedSupplies = supplies.map((item) =>
    isExpired(item, today) ? { ...item, expiresOn: null } : item,
  );
  const linePurchases = listLinePurchases(
    listTrackedLines(household, replacedSupplies, today),
    goalDays,
  );
  const plannedSupplies = [...replacedSupplies, ...linePurchases.map(({ fields }) => fields)];
  const purchases = mergeByLine([
    ...listWaterAndFoodPurchases(plannedSupplies, inputs),
    ...linePurchases,
  ]);

  return {
    purchases: sortByPriority(purchases),
    replacements: listReplacements(supplies, today),
  };
}

/** The batches that log `purchase`: more than one when its quantity exceeds `MAX_NUMBER`. */
export function splitIntoBatches({ fields }: Purchase): SupplyFields[] {
  return Array.from({ length: Math.ceil(fields.quantity / MAX_NUMBER) }, (_, index) => ({
    ...fields,
    quantity: Math.min(fields.quantity - index * MAX_NUMBER, MAX_NUMBER),
  }));
}
