import * as fc from 'fast-check';

import { EMPTY_SNAPSHOT } from '@/database/snapshot';
import { addCalendarDays } from '@/domain/calendar';
import { restoreBackup } from '@/redux/thunks/backupThunks';
import { deleteAllData } from '@/redux/thunks/deletionThunks';
import { updatePreferences } from '@/redux/thunks/preferenceThunks';
import { createReminderReconciler } from '@/redux/thunks/reminderThunks';
import { addSupplies, increaseQuantity } from '@/redux/thunks/supplyThunks';

import { buildFoodItem, buildHousehold, TODAY } from '../support/builders';
import { buildDigestSettings } from '../support/digestBuilders';
import {
  buildPreferences,
  createSeededServices,
  failWrites,
  launchStore,
  readStoredRecords,
} from '../support/testServices';

const BEANS = buildFoodItem({ expiresOn: '2027-03-31' });

async function launchWithReminders(records = {}, overrides = {}) {
  const preferences = buildPreferences({ isExpiryReminderEnabled: true });
  const services = await createSeededServices(
    { preferences, supplyItems: [BEANS], ...records },
    overrides,
  );
  services.notifications.permission = 'granted';
  const store = await launchStore(services);
  const reconciler = createReminderReconciler();
  return { services, store, reconcileReminders: () => store.dispatch(reconciler) };
}

const listFireTimes = (services) => services.notifications.scheduled.map(({ fireAt }) => fireAt);

it('schedules at 10:00 local time', async () => {
  const { services, reconcileReminders } = await launchWithReminders();

  await reconcileReminders();

  expect(listFireTimes(services)).toEqual([new Date(2027, 2, 1, 10)]);
});

it('neither writes nor reschedules when the plan is unchanged', async () => {
  const { services, store, reconcileReminders } = await launchWithReminders();
  await reconcileReminders();
  await store.dispatch(increaseQuantity(BEANS));
  const replaceSchedule = jest.spyOn(services.notifications, 'replaceSchedule');
  failWrites(services);

  await reconcileReminders();

  expect(replaceSchedule).not.toHaveBeenCalled();
});

it('cancels the reminders that were turned off', async () => {
  const { services, store, reconcileReminders } = await launchWithReminders();
  await reconcileReminders();
  await store.dispatch(updatePreferences({ isExpiryReminderEnabled: false }));

  await reconcileReminders();

  expect(services.notifications.scheduled).toEqual([]);
});

it('keeps the spacing across a relaunch', async () => {
  const { services, reconcileReminders } = await launchWithReminders();
  await reconcileReminders();
  services.clock.setNow(new Date(2027, 2, 2));
  const store = await launchStore(services);
  await store.dispatch(addSupplies([buildFoodItem({ id: undefined, expiresOn: '2027-03-20' })]));

  await store.dispatch(createReminderReconciler());

  expect(listFireTimes(services)).toEqual([new Date(2027, 2, 8, 10)]);
});

it('restores a schedule that the OS lost at the next launch', async () => {
  const { services, reconcileReminders } = await launchWithReminders();
  await reconcileReminders();
  services.notifications.scheduled = [];

  await (await launchStore(services)).dispatch(createReminderReconciler());

  expect(services.notifications.scheduled).toHaveLength(1);
});

it('schedules again after the OS rejected the schedule', async () => {
  const { services, reconcileReminders } = await launchWithReminders();
  jest.spyOn(services.notifications, 'replaceSchedule').mockRejectedValueOnce(new Error('Failed'));
  await expect(reconcileReminders()).rejects.toThrow('Failed');

  await reconcileReminders();

  expect(services.notifications.scheduled).toHaveLength(1);
});

it('schedules no digest prompt in a build without a relay URL', async () => {
  const { services, reconcileReminders } = await launchWithReminders(
    { digestSettings: buildDigestSettings() },
    { digestSender: null },
  );

  await reconcileReminders();

  expect(services.notifications.scheduled.map(({ kind }) => kind)).toEqual(['expiry']);
});

it('leaves nothing behind when it finishes after "Delete all data"', async () => {
  const { services, store, reconcileReminders } = await launchWithReminders();
  const reconciliation = reconcileReminders();

  await store.dispatch(deleteAllData());
  await reconciliation;

  expect(services.notifications.scheduled).toEqual([]);
  expect(await readStoredRecords(services)).toEqual(EMPTY_SNAPSHOT);
});

it('schedules nothing for the replaced items when it finishes after a restore', async () => {
  const { services, store, reconcileReminders } = await launchWithReminders();
  const tables = { ...EMPTY_SNAPSHOT, household: buildHousehold() };
  const reconciliation = reconcileReminders();

  await store.dispatch(restoreBackup({ tables }));
  await reconciliation;

  expect(services.notifications.scheduled).toEqual([]);
});

it('puts no user-typed text in a notification', async () => {
  const MARKER = '§';
  const itemArbitrary = fc.tuple(fc.string(), fc.nat(200)).map(([text, dayCount]) =>
    buildFoodItem({
      name: MARKER + text,
      unit: MARKER,
      note: MARKER,
      storageLocation: MARKER,
      expiresOn: addCalendarDays(TODAY, dayCount),
    }),
  );
  const recordsArbitrary = fc.record({
    supplyItems: fc.array(itemArbitrary, { minLength: 1 }),
    digestSettings: fc.boolean().map((enabled) => buildDigestSettings({ enabled, email: MARKER })),
  });

  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const { services, reconcileReminders } = await launchWithReminders(records);

      await reconcileReminders();

      expect(services.notifications.scheduled).not.toEqual([]);
      expect(JSON.stringify(services.notifications.scheduled)).not.toContain(MARKER);
    }),
    { numRuns: 25 },
  );
});
