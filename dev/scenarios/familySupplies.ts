import { getRegion } from '@/content/regions';
import { getStarterPack } from '@/content/starterPacks';
import { addCalendarDays, toCalendarDate } from '@/domain/calendar';
import type { Household } from '@/types/household';
import type { SupplyFields, SupplyItem } from '@/types/supplies';

import { assignIds } from './assignIds';
import { buildCatalogItem } from './buildCatalogItem';

const TARGET_DAYS = 14;

/** Gives `item` its target when the household's starter pack has a line for it. */
function applyPackTarget(item: SupplyFields, household: Household): SupplyFields {
  const pack = getStarterPack(getRegion(household.region).packKey);
  const line = pack.items.find(({ catalogKey }) => catalogKey === item.catalogKey);
  if (!line) return item;

  const personDays = (household.adults + household.children) * TARGET_DAYS;
  const targetQty = 'fixedQty' in line ? line.fixedQty : line.perPersonPerDay * personDays;
  return { ...item, fromPack: true, targetQty: Math.round(targetQty * 100) / 100 };
}

/** 54 L of water (4.5 days) and 9.3 days of food, with one batch expiring and one expired. */
export function buildFamilySupplies(household: Household, now: Date): SupplyItem[] {
  const getDateIn = (dayCount: number): string => addCalendarDays(toCalendarDate(now), dayCount);

  const items = [
    buildCatalogItem('bottled-water', {
      quantity: 24,
      expiresOn: getDateIn(440),
      storageLocation: 'Basement',
    }),
    buildCatalogItem('drinking-water', {
      quantity: 18,
      expiresOn: getDateIn(12),
      storageLocation: 'Garage',
      note: 'The blue can. Rinse it before refilling.',
    }),
    buildCatalogItem('white-rice', {
      quantity: 5,
      expiresOn: getDateIn(700),
      storageLocation: 'Pantry',
    }),
    buildCatalogItem('baked-beans', {
      quantity: 4,
      expiresOn: getDateIn(85),
      storageLocation: 'Pantry',
    }),
    buildCatalogItem('baked-beans', {
      quantity: 8,
      expiresOn: getDateIn(520),
      storageLocation: 'Basement',
    }),
    buildCatalogItem('crackers', {
      quantity: 2,
      expiresOn: getDateIn(-9),
      storageLocation: 'Pantry',
    }),
    buildCatalogItem('pasta', { quantity: 6, expiresOn: getDateIn(300) }),
    buildCatalogItem('peanut-butter', { quantity: 4, expiresOn: getDateIn(190) }),
    buildCatalogItem('rolled-oats', { quantity: 3, expiresOn: getDateIn(95) }),
    buildCatalogItem('antihistamine', {
      name: 'Allergy tablets',
      quantity: 20,
      dailyUse: 1,
      expiresOn: getDateIn(400),
      storageLocation: 'Bathroom',
    }),
    buildCatalogItem('first-aid-kit', { quantity: 0 }),
    buildCatalogItem('flashlight', { quantity: 1, storageLocation: 'Hall closet' }),
    buildCatalogItem('aa-batteries', { quantity: 8, storageLocation: 'Hall closet' }),
    buildCatalogItem('toilet-paper', { quantity: 12 }),
    buildCatalogItem('manual-can-opener', { quantity: 1 }),
    buildCatalogItem('battery-or-crank-radio', { quantity: 0 }),
  ];
  const updatedAt = now.toISOString();
  return assignIds(items.map((item) => ({ ...applyPackTarget(item, household), updatedAt })));
}
