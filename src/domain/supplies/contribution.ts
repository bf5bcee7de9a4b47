import type { CalendarDate } from '@/types/primitives';
import type { SupplyInput, SupplyItem } from '@/types/supplies';

import { isExpired } from '../expiry';
import type { Formatter } from '../formatter';
import type { WaterAndEnergy } from '../needs';
import { floorTo } from '../rounding';
import { isRunwayCategory, sumStock } from '../runway';
import { isMissingFactor } from './lineSummaries';

export interface ContributionContext {
  stock: WaterAndEnergy;
  dailyNeeds: WaterAndEnergy;
  /** The stored batches of the line that is being edited; empty when adding. */
  lineBatches: readonly SupplyItem[];
  editedId: number | undefined;
  today: CalendarDate;
  formatter: Formatter;
}

export interface Contribution {
  text: string;
  isCounted: boolean;
}

/** The editor's live line: what `input` adds. Null for equipment and for a quantity of 0. */
export function describeContribution(
  input: SupplyInput,
  context: ContributionContext,
): Contribution | null {
  const { stock, dailyNeeds, lineBatches, editedId, today, formatter } = context;
  if (input.quantity === 0) return null;
  if (isExpired(input, today))
    return { text: 'Past its date, so it is not counted', isCounted: false };
  if (input.dailyUse !== null) {
    return {
      text: `Lasts ${formatter.formatDays(input.quantity / input.dailyUse)}`,
      isCounted: true,
    };
  }
  if (!isRunwayCategory(input.category)) return null;

  const measure = input.category === 'water' ? 'liters' : 'kcal';
  if (isMissingFactor(input)) {
    const factorName = measure === 'kcal' ? 'calories' : 'amount';
    return { text: `Not counted yet: add the ${factorName} in each`, isCounted: false };
  }

  const toDays = (amounts: WaterAndEnergy): number => amounts[measure] / dailyNeeds[measure];
  const { litersPerUnit, kcalPerUnit } = input;
  const otherBatches = lineBatches
    .filter(({ id }) => id !== editedId)
    .map((batch) => ({ ...batch, litersPerUnit, kcalPerUnit }));
  const daysBefore = toDays(stock);
  const daysAfter =
    daysBefore -
    toDays(sumStock(lineBatches, today)) +
    toDays(sumStock([input, ...otherBatches], today));
  const ownDays = toDays(sumStock([input], today));
  const isUnderTenth = floorTo(ownDays, 1) === 0;
  const ownFigure = isUnderTenth
    ? `under ${formatter.formatTenths(0.1)}`
    : formatter.formatTenths(ownDays);
  const change = `${formatter.formatTenths(daysBefore)}\u00A0→\u00A0${formatter.formatTenths(daysAfter)}`;

  const text =
    editedId === undefined
      ? `Adds ${ownFigure} ${isUnderTenth ? 'day' : 'days'} of ${input.category}: ${change}`
      : `Covers ${ownFigure} of ${formatter.formatDays(daysAfter)} of ${input.category}`;
  return { text, isCounted: true };
}
