import type { GoalDays } from '@/types/preferences';
import type { CalendarDate } from '@/types/primitives';
import type { SupplyItem } from '@/types/supplies';

import { describeExpiry } from '../expiry';
import type { Formatter } from '../formatter';
import { formatPackageVolume } from '../supplies/catalogText';
import { getLitersPerVolumeUnit } from '../units';
import type { Purchase, ShoppingList } from './shoppingList';

function describeDetail({ fields, reason }: Purchase, formatter: Formatter): string | null {
  const { quantity, unit, litersPerUnit, kcalPerUnit } = fields;
  if (reason === 'water' && litersPerUnit && getLitersPerVolumeUnit(unit) === null) {
    return `${formatPackageVolume(litersPerUnit, formatter)} each`;
  }
  if (reason === 'food' && kcalPerUnit) {
    return `${formatter.formatNumber(quantity * kcalPerUnit)} kcal`;
  }
  return reason === 'dailyUse' ? 'used daily' : null;
}

/** "24 bottles · 1.5 L each", "30 tablets · used daily" or "1 kit" */
export function describePurchase(purchase: Purchase, formatter: Formatter): string {
  const quantity = formatter.formatQuantity(purchase.fields.quantity, purchase.fields.unit);
  const detail = describeDetail(purchase, formatter);
  return detail === null ? quantity : `${quantity} · ${detail}`;
}

/** "18 L · expires in 12 days" */
export function describeReplacement(
  { quantity, unit, expiresOn }: SupplyItem,
  today: CalendarDate,
  formatter: Formatter,
): string {
  const amount = formatter.formatQuantity(quantity, unit);
  return expiresOn ? `${amount} · ${describeExpiry(expiresOn, today).toLowerCase()}` : amount;
}

function formatSection(title: string, rows: readonly string[]): string[] {
  return rows.length === 0 ? [] : [[title, ...rows.map((row) => `- ${row}`)].join('\n')];
}

/** The list as plain text for the share sheet. */
export function formatShoppingList(
  { purchases, replacements }: ShoppingList,
  goalDays: GoalDays,
  today: CalendarDate,
  formatter: Formatter,
): string {
  return [
    `Shopping list for ${goalDays} days`,
    ...formatSection(
      'To buy',
      purchases.map(
        (purchase) => `${purchase.fields.name}: ${describePurchase(purchase, formatter)}`,
      ),
    ),
    ...formatSection(
      'Use up and replace',
      replacements.map((batch) => `${batch.name}: ${describeReplacement(batch, today, formatter)}`),
    ),
  ].join('\n\n');
}
