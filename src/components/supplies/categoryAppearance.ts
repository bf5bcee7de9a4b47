import type { TintName } from '@/theme';
import type { SupplyCategory } from '@/types/supplies';

import type { IconName } from '../ui/iconSymbols';

/** Spread into an `IconCircle`. */
export const CATEGORY_APPEARANCE: Record<SupplyCategory, { icon: IconName; tint: TintName }> = {
  water: { icon: 'water', tint: 'blue' },
  food: { icon: 'food', tint: 'amber' },
  medical: { icon: 'medical', tint: 'green' },
  light: { icon: 'flashlight', tint: 'violet' },
  hygiene: { icon: 'hygiene', tint: 'teal' },
  other: { icon: 'other', tint: 'neutral' },
};
