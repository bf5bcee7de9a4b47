import { MAX_CAPACITY_WH, MAX_MEMBER_COUNT, MAX_NAME_LENGTH, MAX_NUMBER } from '@/domain/limits';
import type { Snapshot } from '@/types/snapshot';

import { buildHousehold } from './emptySnapshot';
import { buildFamilySnapshot } from './familySnapshot';

// The long German compound has no break opportunity.
const FILLER =
  'from the Katastrophenschutzvorratsschrank behind the winter coats in the upstairs hall';

function lengthenName(name: string): string {
  return `${name} ${FILLER}`.slice(0, MAX_NAME_LENGTH - 1) + '.';
}

function lengthenText(text: string): string {
  return Array.from({ length: 4 }, () => `${text} ${FILLER}.`.trim()).join('\n');
}

/** The family, with names of the maximum length and numbers near their limits. */
export function buildLongNamesSnapshot(now: Date): Snapshot {
  const family = buildFamilySnapshot(now);
  return {
    ...family,
    household: { ...buildHousehold(now), adults: MAX_MEMBER_COUNT, children: MAX_MEMBER_COUNT },
    supplyItems: family.supplyItems.map((item) => ({
      ...item,
      name: lengthenName(item.name),
      quantity: item.quantity * 40_123.5,
      targetQty: item.targetQty && MAX_NUMBER,
      hasCustomTarget: item.targetQty !== null,
      storageLocation: lengthenName(item.storageLocation ?? 'Shelf'),
      note: lengthenText(item.note ?? 'Bought'),
    })),
    powerSources: family.powerSources.map((source) => ({
      ...source,
      name: lengthenName(source.name),
      capacityWh: MAX_CAPACITY_WH,
    })),
    powerLoads: family.powerLoads.map((load) => ({
      ...load,
      name: lengthenName(load.name),
      watts: load.watts * 123.5,
    })),
    goBags: family.goBags.map((bag) => ({ ...bag, name: lengthenName(bag.name) })),
    bagItems: family.bagItems.map((item) => ({ ...item, name: lengthenName(item.name), qty: 999 })),
    contacts: family.contacts.map((contact) => ({
      ...contact,
      name: lengthenName(contact.name),
      relation: lengthenName(contact.relation),
      phone: `+1 (202) ${contact.phone} #12345`,
    })),
    medicalCards: family.medicalCards.map((card) => ({
      ...card,
      person: lengthenName(card.person),
      allergies: lengthenText(card.allergies),
      medications: lengthenText(card.medications),
      conditions: lengthenText(card.conditions),
    })),
    routes: family.routes.map((route) => ({
      ...route,
      name: lengthenName(route.name),
      steps: lengthenText(route.steps),
      meetingPoint: lengthenName(route.meetingPoint),
    })),
    plan: family.plan && { ...family.plan, body: lengthenText(family.plan.body) },
  };
}
