import type { SupplyCategory } from '@/types/supplies';

export const CATEGORY_LABELS: Readonly<Record<SupplyCategory, string>> = {
  water: 'Water',
  food: 'Food',
  medical: 'Medical',
  light: 'Light',
  hygiene: 'Hygiene',
  other: 'Other',
};
