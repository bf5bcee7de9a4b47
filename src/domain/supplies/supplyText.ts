import { CATEGORY_LABELS } from '@/content/categories';
import type { SupplyItem } from '@/types/supplies';

import type { Formatter } from '../formatter';
import { TARGET_DAYS, type WaterAndEnergy } from '../needs';
import { ceilTo } from '../rounding';
import type { Runway } from '../runway';
import type { LimitingSupply } from './limitingSupply';
import type { LineFields } from './lines';
import type { LineSection } from './lineSearch';
import { isMissingFactor, type LineSummary } from './lineSummaries';
import type { SuggestedSupply } from './suggestedSupply';
import { isPackWaterLine } from './targets';

/** A computed target such as 4.2 bags is shown in whole units; a typed one is shown as typed. */
export function formatTarget(line: LineFields, target: number, formatter: Formatter): string {
  return formatter.formatQuantity(line.hasCustomTarget ? target : ceilTo(target), line.unit);
}

function describeStock(summary: LineSummary, formatter: Formatter): string {
  const { head, batches, quantity, target, isBelowTarget, daysCovered } = summary;
  const totalQuantity = batches.reduce((total, batch) => total + batch.quantity, 0);
  if (quantity === 0 && totalQuantity > 0) {
    return `${formatter.formatQuantity(totalQuantity, head.unit)} · not counted`;
  }

  const shouldShowTarget = target !== null && isBelowTarget && !isPackWaterLine(head);
  const amount = shouldShowTarget
    ? `${formatter.formatNumber(quantity)} of ${formatTarget(head, target, formatter)}`
    : formatter.formatQuantity(quantity, head.unit);
  if (isMissingFactor(head))
    return `${amount} · tap to add ${head.category === 'water' ? 'the size' : 'calories'}`;
  return daysCovered === null || quantity === 0
    ? amount
    : `${amount} · ${formatter.formatDays(daysCovered)}`;
}

/** "24 bottles · 3.0 days" or "1 of 2 items", with a further line for batches and for all water. */
export function describeLine(summary: LineSummary, formatter: Formatter): string {
  const { head, batches, target, targetShare, isBelowTarget, earliestExpiry } = summary;
  const textLines = [describeStock(summary, formatter)];
  if (batches.length > 1) {
    const firstExpiry = earliestExpiry
      ? `, first expiry ${formatter.formatDate(earliestExpiry)}`
      : '';
    textLines.push(`${formatter.formatNumber(batches.length)} batches${firstExpiry}`);
  }
  if (isPackWaterLine(head) && isBelowTarget && target !== null && targetShare !== null) {
    textLines.push(
      `All water: ${formatter.formatPercent(targetShare)} of ${formatTarget(head, target, formatter)}`,
    );
  }
  return textLines.join('\n');
}

/** "March 31, 2027 · Pantry" */
export function describeBatch(
  { expiresOn, storageLocation }: SupplyItem,
  formatter: Formatter,
): string {
  const expiry = expiresOn ? formatter.formatDate(expiresOn) : 'No expiry date';
  return storageLocation ? `${expiry} · ${storageLocation}` : expiry;
}

/** "54 L · 4.5 days" for water, "9.3 days" for food, and "1 of 3 stocked" for the rest. */
export function describeCategoryTotal(
  { category, data: lines }: LineSection,
  stock: WaterAndEnergy,
  runway: Runway,
  formatter: Formatter,
): string {
  if (category === 'water')
    return `${formatter.formatVolume(stock.liters)} · ${formatter.formatDays(runway.waterDays)}`;
  if (category === 'food') return formatter.formatDays(runway.foodDays);
  const stockedCount = lines.filter((line) => line.quantity > 0 && !line.isBelowTarget).length;
  return `${formatter.formatNumber(stockedCount)} of ${formatter.formatNumber(lines.length)} stocked`;
}

export function describeLimitingSupply(
  { category, item, days }: LimitingSupply,
  formatter: Formatter,
): string {
  if (!item) return `${CATEGORY_LABELS[category]} runs out first`;
  // The name may be singular or plural, so it is not the subject of a verb.
  return `Runs out first: ${item.name}, ${formatter.formatDays(days)}`;
}

export function describeSuggestion(
  { fields, line, isLastStep }: SuggestedSupply,
  formatter: Formatter,
): { title: string; detail: string } {
  const amount = formatter.formatQuantity(fields.quantity, fields.unit);
  if (line) {
    const detail = isLastStep
      ? `${amount} to reach your target`
      : `${amount} now, toward ${formatTarget(line.head, line.target ?? 0, formatter)}`;
    return { title: fields.name, detail };
  }

  const gain = isLastStep ? `Completes your ${TARGET_DAYS} days` : 'One more day for everyone';
  return fields.category === 'water'
    ? { title: `${amount} of water`, detail: gain }
    : { title: `${amount} of ${fields.name.toLowerCase()}`, detail: `${gain}. Any food counts.` };
}
