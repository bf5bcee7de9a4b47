import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../dev/fakes/messaging';
import { buildFoodItem } from '../support/builders';
import { buildDigestSettings } from '../support/digestBuilders';
import { advanceTimers, pressControl, renderApp, setAppStatus } from '../support/renderApp';
import { buildPreferences, failWrites } from '../support/testServices';

const DEBOUNCE_MS = 500;
const NUDGE_ON = { preferences: buildPreferences({ isWeeklyNudgeEnabled: true }) };

function launchWithPermission(permission, records = {}) {
  const notifications = createFakeNotifications();
  notifications.permission = permission;
  return renderApp(records, { notifications });
}

async function openReminderSettings(permission, records = {}) {
  const services = await launchWithPermission(permission, records);
  await pressControl('Settings');
  await pressControl(/^Reminders/);
  return services;
}

async function toggleSwitch(name) {
  await pressControl(name, 'switch');
  await advanceTimers(DEBOUNCE_MS);
}

it('does not ask for permission at launch', async () => {
  const { notifications } = await launchWithPermission('undetermined', NUDGE_ON);

  expect(notifications.requestCount).toBe(0);
});

it('schedules at launch', async () => {
  const { notifications } = await launchWithPermission('granted', NUDGE_ON);

  expect(notifications.scheduled[0].fireAt).toEqual(new Date(2027, 0, 18, 10));
});

it('asks for permission and schedules when a reminder is turned on', async () => {
  const { notifications } = await openReminderSettings('undetermined');

  await toggleSwitch(/Weekly nudge/);

  expect(notifications.requestCount).toBe(1);
  expect(notifications.scheduled[0].kind).toBe('nudge');
});

it('lists the next reminder', async () => {
  const supplyItems = [buildFoodItem({ expiresOn: '2027-03-30' })];
  await openReminderSettings('granted', { supplyItems });

  await toggleSwitch(/Expiry reminders/);

  expect(screen.getByText('Sunday, February 28')).toBeOnTheScreen();
});

it('cancels a reminder that is turned off', async () => {
  const { notifications } = await openReminderSettings('granted', NUDGE_ON);

  await toggleSwitch(/Weekly nudge/);

  expect(notifications.scheduled).toEqual([]);
});

it('applies a change at once when the app goes to the background', async () => {
  const services = await openReminderSettings('granted', NUDGE_ON);
  await pressControl(/Weekly nudge/, 'switch');

  await setAppStatus(services, 'background');

  expect(services.notifications.scheduled).toEqual([]);
});

it('links to the system settings when permission is denied', async () => {
  const { notifications } = await openReminderSettings('denied');

  await pressControl(/Notifications are off for Tideover/);

  expect(notifications.settingsOpenCount).toBe(1);
});

it('schedules on resume after permission was granted in the system settings', async () => {
  const services = await openReminderSettings('denied', NUDGE_ON);
  services.notifications.permission = 'granted';

  await setAppStatus(services, 'active');

  expect(screen.queryByText('Notifications are off for Tideover')).toBeNull();
  expect(services.notifications.scheduled).not.toEqual([]);
});

it('offers the permission prompt for reminders that are already on', async () => {
  const { notifications } = await openReminderSettings('undetermined', NUDGE_ON);

  await pressControl(/Allow notifications/);
  await advanceTimers(DEBOUNCE_MS);

  expect(notifications.scheduled).not.toEqual([]);
});

it('explains that the digest prompt is the only notification', async () => {
  await openReminderSettings('granted', { digestSettings: buildDigestSettings() });

  expect(screen.getByText(/Sunday notification is the only one that week/)).toBeOnTheScreen();
});

it('leaves the switch off when the write fails', async () => {
  failWrites(await openReminderSettings('granted'));

  await toggleSwitch(/Weekly nudge/);

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Weekly nudge/ })).not.toBeChecked();
});

it.each([
  ['requestPermission', 'undetermined', /Notifications could not be turned on/],
  ['replaceSchedule', 'granted', /Reminders could not be updated/],
])('reports a rejection of %s', async (method, permission, expectedMessage) => {
  const { notifications } = await openReminderSettings(permission);
  notifications[method] = () => Promise.reject(new Error(`${method} failed`));

  await toggleSwitch(/Weekly nudge/);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('reports that the system settings did not open', async () => {
  const { notifications } = await openReminderSettings('denied');
  notifications.openSystemSettings = () => Promise.reject(new Error('No activity found'));

  await pressControl(/Notifications are off for Tideover/);

  expect(screen.getByText(/The settings did not open/)).toBeOnTheScreen();
});
