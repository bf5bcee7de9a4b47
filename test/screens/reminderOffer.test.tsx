import { screen } from '@testing-library/react-native';

import { exportBackup } from '@/redux/thunks/backupThunks';

import { buildPickedFile } from '../../dev/fakes/documents';
import { buildFoodItem, buildOutage } from '../support/builders';
import {
  advanceTimers,
  openTab,
  pressControl,
  pressSystemBack,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';
import { createSeededServices, failWrites, launchStore } from '../support/testServices';

const OFFER_DELAY_MS = 1200;
const DATED_STOCK = { supplyItems: [buildFoodItem({ expiresOn: '2027-03-31' })] };

const queryOffer = () => screen.queryByRole('heading', { name: 'Want reminders?' });

async function addSupply(expiryText, name = 'Soup') {
  await openTab('Supplies');
  await pressControl('Add a supply');
  await typeText('Name', name);
  await typeText('Quantity', '6');
  await typeText(/^Expiry date/, expiryText);
  await pressControl('Save');
  await advanceTimers(OFFER_DELAY_MS);
}

async function openOffer() {
  const services = await renderApp();
  await addSupply('2027-03-31');
  return services;
}

async function buildBackupFile(records) {
  const services = await createSeededServices(records);
  await (await launchStore(services)).dispatch(exportBackup(null));
  return buildPickedFile('backup.json', services.files.savedFiles[0].text);
}

it('appears after the first item with an expiry date, before asking for permission', async () => {
  const { notifications } = await openOffer();

  expect(queryOffer()).toBeOnTheScreen();
  expect(notifications.requestCount).toBe(0);
});

it('asks for permission and schedules the item when accepted', async () => {
  const { notifications } = await openOffer();

  await pressControl('Turn on');
  await advanceTimers(500);

  expect(notifications.scheduled).toContainEqual(
    expect.objectContaining({ kind: 'expiry', fireAt: new Date(2027, 2, 1, 10) }),
  );
});

it('says what to do when permission is denied', async () => {
  const { notifications } = await openOffer();
  notifications.requestResult = 'denied';

  await pressControl('Turn on');

  expect(screen.getByText(/allow notifications in Settings/)).toBeOnTheScreen();
});

it('stays open when the acceptance cannot be saved', async () => {
  failWrites(await openOffer());

  await pressControl('Turn on');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});

it.each([
  ['"No thanks"', () => pressControl('No thanks')],
  ['Android Back', pressSystemBack],
])('does not appear again after %s', async (_action, declineOffer) => {
  const services = await openOffer();
  await declineOffer();
  await relaunchApp(services);

  await addSupply('2027-04-30', 'Stew');

  expect(queryOffer()).toBeNull();
});

it.each([
  ['no expiry date', ''],
  ['a past expiry date', '2026-12-31'],
])('does not appear for an item with %s', async (_description, expiryText) => {
  await renderApp();

  await addSupply(expiryText);

  expect(queryOffer()).toBeNull();
});

it('does not appear at launch for stored items', async () => {
  await renderApp(DATED_STOCK);

  await advanceTimers(OFFER_DELAY_MS);

  expect(queryOffer()).toBeNull();
});

it('does not appear for restored items', async () => {
  const backupFile = await buildBackupFile(DATED_STOCK);
  const { files } = await renderApp();
  files.nextPickedFile = backupFile;
  await pressControl('Settings');
  await pressControl(/^Backup and restore/);
  await pressControl('Restore a backup');

  await pressControl('Replace my data');
  await advanceTimers(OFFER_DELAY_MS);

  expect(screen.getByText(/restored/i)).toBeOnTheScreen();
  expect(queryOffer()).toBeNull();
});

it('does not interrupt an open outage', async () => {
  await renderApp({ outages: [buildOutage()] });
  await pressControl('Leave without ending the outage');

  await addSupply('2027-03-31');

  expect(queryOffer()).toBeNull();
});
