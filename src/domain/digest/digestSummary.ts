import type { LimitingSupply } from '../supplies/limitingSupply';
import type { SuggestedSupply } from '../supplies/suggestedSupply';
import { getDigestLabel, NOTHING_LABEL } from './digestFormat';

/** Nothing runs out while the household holds no stock. */
export function getLimitingSupplyLabel(
  { category, item }: LimitingSupply,
  hasStock: boolean,
): string {
  if (!hasStock) return NOTHING_LABEL;
  return getDigestLabel(item ?? { category, catalogKey: null });
}

/** Water or food as a whole is named by its category. */
export function getSuggestedSupplyLabel(suggestion: SuggestedSupply | null): string {
  if (suggestion === null) return NOTHING_LABEL;
  const { line, fields } = suggestion;
  return getDigestLabel(line?.head ?? { category: fields.category, catalogKey: null });
}
