import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';

import { BAG_TEMPLATES } from '@/content/bagTemplates';
import type { BagItem, GoBag } from '@/types/bags';
import type { Snapshot } from '@/types/snapshot';

import { assignIds } from './assignIds';
import { buildEmptySnapshot, buildHousehold } from './emptySnapshot';
import { buildFamilySupplies } from './familySupplies';

const OUTAGE_DURATION_SECONDS = 57 * 60 + 48;

/** The items of the bag's template, with every other one packed. */
function buildBagItems(bag: GoBag): Omit<BagItem, 'id'>[] {
  const items = BAG_TEMPLATES.find(({ template }) => template === bag.template)?.items ?? [];
  return items.map((item, index) => ({
    ...item,
    bagId: bag.id,
    packed: index % 2 === 0,
    sort: index,
  }));
}

/** A household a few weeks in, with something on every screen. */
export function buildFamilySnapshot(now: Date): Snapshot {
  const emptySnapshot = buildEmptySnapshot(now);
  const createdAt = subDays(now, 30).toISOString();
  const goBags: GoBag[] = [
    { id: 1, name: '72-hour bag', template: 'bag72', createdAt },
    { id: 2, name: 'Car kit', template: 'car', createdAt },
  ];

  return {
    ...emptySnapshot,
    preferences: {
      ...emptySnapshot.preferences,
      hasOfferedReminders: true,
      acknowledgedMilestoneDays: 3,
    },
    supplyItems: buildFamilySupplies(buildHousehold(now), now),
    powerSources: assignIds([
      { name: 'Power station', capacityWh: 1000, chargePct: 100 },
      { name: 'Power bank', capacityWh: 74, chargePct: 0 },
    ]),
    powerLoads: assignIds([
      { name: 'Fridge', watts: 100, hoursPerDay: 8, essential: true },
      { name: 'Router', watts: 15, hoursPerDay: 24, essential: true },
      { name: 'Phones', watts: 5, hoursPerDay: 8, essential: true },
      { name: 'Laptop', watts: 60, hoursPerDay: 4, essential: false },
    ]),
    goBags,
    bagItems: assignIds(goBags.flatMap(buildBagItems)),
    contacts: assignIds([
      { name: 'Grandma', relation: 'Out of town', phone: '555 0142', sort: 0 },
      { name: 'Next door', relation: 'Neighbor', phone: '555 0117', sort: 1 },
      { name: 'School office', relation: 'School', phone: '555 0163', sort: 2 },
    ]),
    medicalCards: assignIds([
      {
        person: 'Maya',
        bloodType: 'O+',
        allergies: 'Penicillin, peanuts',
        medications: 'Albuterol inhaler, as needed',
        conditions: 'Asthma',
      },
      {
        person: 'Daniel',
        bloodType: null,
        allergies: 'Pollen',
        medications: 'Allergy tablet, one each morning',
        conditions: '',
      },
    ]),
    routes: assignIds([
      {
        name: 'To the school',
        steps: 'Turn left on Mill Road.\nCross at the library.\nUse the side gate.',
        meetingPoint: 'School gym',
      },
      {
        name: 'To Grandma’s',
        steps: 'Take Route 9 north.\nIf the bridge is closed, use Hill Street.',
        meetingPoint: '14 Orchard Lane',
      },
    ]),
    plan: {
      id: 1,
      body: 'Keep the fridge shut. Fill the bath. Check on the neighbor.',
      updatedAt: subDays(now, 8).toISOString(),
    },
  };
}

/** The family in an outage that began about an hour ago, with one fridge opening. */
export function buildOutageSnapshot(now: Date): Snapshot {
  const startedAt = subSeconds(now, OUTAGE_DURATION_SECONDS).toISOString();
  return {
    ...buildFamilySnapshot(now),
    outages: [{ id: 1, startedAt, endedAt: null, fridgeOpenedCount: 1, isFreezerFull: true }],
  };
}
