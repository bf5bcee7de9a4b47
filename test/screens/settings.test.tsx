import { screen } from '@testing-library/react-native';

import { press, pressSystemBack, renderApp } from '../support/renderApp';
import { failWrites, readStoredRecords } from '../support/testServices';

async function openSettings(records = {}) {
  const services = await renderApp(records);
  await press('Settings');
  return services;
}

it('shows the disclaimer', async () => {
  await openSettings();

  await press(/Disclaimer/);

  expect(screen.getByText(/follow your local authorities/)).toBeOnTheScreen();
});

it('stores the chosen unit system', async () => {
  const services = await openSettings();

  await press(/Units/);
  await press(/US units/, 'radio');

  expect((await readStoredRecords(services)).preferences.unitSystem).toBe('us');
});

it('reports a failed write', async () => {
  const services = await openSettings();
  failWrites(services);

  await press(/Units/);
  await press(/US units/, 'radio');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

it('closes only the sheet on Android Back', async () => {
  await openSettings();
  await press(/Disclaimer/);

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('returns to the Dashboard on Android Back', async () => {
  await openSettings();

  await pressSystemBack();

  expect(screen.getByText('Your household could last')).toBeOnTheScreen();
});
