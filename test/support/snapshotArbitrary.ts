import * as fc from 'fast-check';

import { REGIONS } from '@/content/regions';
import { BAG_TEMPLATE_KEYS } from '@/types/bags';
import { PET_TYPES } from '@/types/household';
import { GOAL_DAYS, UNIT_SYSTEMS } from '@/types/preferences';
import { SUPPLY_CATEGORIES } from '@/types/supplies';

// sql.js ends a bound string at the first NUL character.
const text = fc.string({ unit: 'binary', maxLength: 40 }).filter((value) => !value.includes('\0'));
const shortText = text.map((value) => value.trim());
const name = shortText.filter((value) => value !== '');
const flag = fc.boolean();
const positiveAmount = fc.double({ min: 1e-6, max: 1_000_000, noNaN: true });
const amount = fc.oneof(fc.constant(0), positiveAmount);
const timestamp = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const calendarDate = timestamp.map((value) => value.slice(0, 10));

const createRecord = (shape) => fc.record(shape, { noNullPrototype: true });
const createSingleton = (shape) => createRecord({ id: fc.constant(1), ...shape });
const createTable = (shape) =>
  fc.uniqueArray(createRecord({ id: fc.integer({ min: 1, max: 1_000_000 }), ...shape }), {
    selector: (row) => row.id,
    maxLength: 5,
  });

const goBags = createTable({
  name,
  template: fc.constantFrom(...BAG_TEMPLATE_KEYS),
  createdAt: timestamp,
});

function createBagItemTable(bags) {
  if (bags.length === 0) return fc.constant([]);
  const bagId = fc.constantFrom(...bags.map((bag) => bag.id));
  return createTable({ bagId, name, qty: fc.nat(1000), packed: flag, sort: fc.nat() });
}

/** Valid records of every table that a restore brings back. */
export const snapshotArbitrary = goBags.chain((bags) =>
  createRecord({
    household: createSingleton({
      adults: fc.integer({ min: 1, max: 20 }),
      children: fc.nat(20),
      pets: fc.array(
        createRecord({ type: fc.constantFrom(...PET_TYPES), weightKg: fc.option(positiveAmount) }),
      ),
      region: fc.constantFrom(...REGIONS.map((region) => region.key)),
      createdAt: timestamp,
    }),
    preferences: createSingleton({
      unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
      isWeeklyNudgeEnabled: flag,
      isExpiryReminderEnabled: flag,
      hasOfferedReminders: flag,
      lastBackupAt: fc.option(timestamp),
      shoppingGoalDays: fc.constantFrom(...GOAL_DAYS),
      acknowledgedMilestoneDays: fc.nat(14),
    }),
    supplyItems: createTable({
      name,
      category: fc.constantFrom(...SUPPLY_CATEGORIES),
      quantity: amount,
      unit: shortText,
      litersPerUnit: fc.option(amount),
      kcalPerUnit: fc.option(amount),
      expiresOn: fc.option(calendarDate),
      targetQty: fc.option(amount),
      hasCustomTarget: flag,
      fromPack: flag,
      catalogKey: fc.option(name),
      dailyUse: fc.option(positiveAmount),
      storageLocation: fc.option(name),
      note: fc.option(text),
      updatedAt: timestamp,
    }),
    powerSources: createTable({
      name,
      capacityWh: fc.double({ min: 0.1, max: 100_000, noNaN: true }),
      chargePct: fc.nat(100),
    }),
    powerLoads: createTable({
      name,
      watts: positiveAmount,
      hoursPerDay: fc.double({ min: 0.1, max: 24, noNaN: true }),
      essential: flag,
    }),
    goBags: fc.constant(bags),
    bagItems: createBagItemTable(bags),
    contacts: createTable({
      name,
      relation: shortText,
      phone: fc.stringMatching(/^\+?\d{3} \d{4}$/),
      sort: fc.nat(),
    }),
    medicalCards: createTable({
      person: name,
      bloodType: fc.option(name),
      allergies: text,
      medications: text,
      conditions: text,
    }),
    routes: createTable({ name, steps: text, meetingPoint: shortText }),
    plan: fc.option(createSingleton({ body: text, updatedAt: timestamp })),
    outages: createTable({
      startedAt: timestamp,
      endedAt: timestamp,
      fridgeOpenedCount: fc.nat(50),
      isFreezerFull: flag,
    }),
  }),
);
