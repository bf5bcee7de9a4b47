import * as fc from 'fast-check';

import { CATALOG } from '@/content/catalog';
import { EMPTY_SNAPSHOT } from '@/database/snapshot';
import { addCalendarDays } from '@/domain/calendar';
import { isValidDigestBody } from '@/domain/digest/digestFormat';
import { selectDigestBody } from '@/redux/selectors/digestSelectors';
import { SUPPLY_CATEGORIES } from '@/types/supplies';

import {
  buildContact,
  buildFoodItem,
  buildHousehold,
  buildMedicalCard,
  buildPlan,
  buildRoute,
  buildSupplyItem,
  buildWaterItem,
  TODAY,
} from '../support/builders';

const FULL_STOCK = [buildWaterItem({ quantity: 154 }), buildFoodItem({ quantity: 189 })];

function getBody(records) {
  return selectDigestBody({
    records: { ...EMPTY_SNAPSHOT, household: buildHousehold(), ...records },
    environment: { today: TODAY, languageTag: 'de-DE' },
  });
}

it('is exactly the five lines, in any locale', () => {
  const supplyItems = [
    buildWaterItem({ quantity: 49.5, expiresOn: '2027-02-10' }),
    buildFoodItem({ quantity: 189, expiresOn: '2027-01-20' }),
    buildSupplyItem({ catalogKey: 'flashlight', quantity: 0, targetQty: 2 }),
  ];

  expect(getBody({ supplyItems }).split('\n')).toEqual([
    'Runway: 4.5 days',
    'Readiness score: 13 of 100',
    'Runs out first: Water',
    'Next to add: Flashlight',
    'Expiring within 30 days: 2',
  ]);
});

it('says that nothing runs out without stock', () => {
  expect(getBody({})).toContain('Runs out first: Nothing\nNext to add: Water');
});

it('says that nothing is left to add when every target is met', () => {
  expect(getBody({ supplyItems: FULL_STOCK })).toContain('Next to add: Nothing');
});

it('labels a medical item "Other supplies"', () => {
  const insulin = buildSupplyItem({ name: 'Maya insulin', category: 'medical', dailyUse: 1 });

  expect(getBody({ supplyItems: [...FULL_STOCK, insulin] })).toContain(
    'Runs out first: Other supplies\nNext to add: Other supplies',
  );
});

describe('for any records', () => {
  const MARKER = '§';
  const textArbitrary = fc.string().map((text) => MARKER + text);
  const amountArbitrary = fc.double({ min: 0.001, max: 1_000_000, noNaN: true });
  const itemArbitrary = fc
    .record({
      name: textArbitrary,
      unit: textArbitrary,
      note: textArbitrary,
      storageLocation: textArbitrary,
      category: fc.constantFrom(...SUPPLY_CATEGORIES),
      catalogKey: fc.oneof(textArbitrary, fc.constantFrom(null, ...CATALOG.map(({ key }) => key))),
      quantity: fc.oneof(fc.nat(20), amountArbitrary),
      litersPerUnit: fc.option(amountArbitrary),
      kcalPerUnit: fc.option(amountArbitrary),
      targetQty: fc.option(amountArbitrary),
      dailyUse: fc.option(amountArbitrary),
      expiresOn: fc.option(fc.integer({ min: -9, max: 60 }).map((n) => addCalendarDays(TODAY, n))),
    })
    .map(buildSupplyItem);
  const recordsArbitrary = fc
    .tuple(fc.array(itemArbitrary), textArbitrary)
    .map(([items, text]) => ({
      supplyItems: items,
      contacts: [buildContact({ name: text })],
      medicalCards: [buildMedicalCard({ person: text, medications: text })],
      routes: [buildRoute({ name: text })],
      plan: buildPlan({ body: text }),
    }));

  it('contains no user-typed text', () => {
    fc.assert(fc.property(recordsArbitrary, (records) => !getBody(records).includes(MARKER)));
  });

  it('passes the check that the relay applies', () => {
    fc.assert(fc.property(recordsArbitrary, (records) => isValidDigestBody(getBody(records))));
  });
});
