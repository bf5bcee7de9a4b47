import { SUPPLY_CATEGORIES, type SupplyCategory } from '@/types/supplies';

import { normalizeLabel } from './columns';

/** "Drinks" is absent because it covers both water and food. */
const CATEGORY_SYNONYMS: Record<SupplyCategory, string> = {
  water: 'drinking water, bottled water',
  food: 'foods, groceries, pantry, canned food, canned goods, tinned food, dry goods, snacks',
  medical: 'medicine, medicines, medication, medications, meds, first aid, health, pharmacy',
  light: 'lights, lighting, power, batteries, light and power, light & power',
  hygiene: 'toiletries, sanitation, cleaning, personal care',
  other: 'others, misc, miscellaneous, tools, equipment, gear, documents, pet, pets, pet food',
};

const CATEGORIES_BY_LABEL = new Map(
  SUPPLY_CATEGORIES.flatMap((category) =>
    [category, ...CATEGORY_SYNONYMS[category].split(', ')].map(
      (label) => [normalizeLabel(label), category] as const,
    ),
  ),
);

export function findCategory(label: string): SupplyCategory | null {
  return CATEGORIES_BY_LABEL.get(normalizeLabel(label)) ?? null;
}
