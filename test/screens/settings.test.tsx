import { screen } from '@testing-library/react-native';

import { MEMBER_PACK_LINES } from '@/content/starterPacks';

import { buildHousehold, buildWaterItem } from '../support/builders';
import { pressControl, pressSystemBack, renderApp } from '../support/renderApp';
import { buildPreferences, failWrites, readStoredRecords } from '../support/testServices';

async function openSettings(records = {}) {
  const services = await renderApp(records);
  await pressControl('Settings');
  return services;
}

it('shows the disclaimer', async () => {
  await openSettings();

  await pressControl(/Disclaimer/);

  expect(screen.getByText(/follow your local authorities/)).toBeOnTheScreen();
});

it('stores the chosen unit system', async () => {
  const services = await openSettings();

  await pressControl(/Units/);
  await pressControl(/US units/, 'radio');

  expect((await readStoredRecords(services)).preferences.unitSystem).toBe('us');
});

it('reports a failed write', async () => {
  const services = await openSettings();
  failWrites(services);

  await pressControl(/Units/);
  await pressControl(/US units/, 'radio');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

it('closes only the sheet on Android Back', async () => {
  await openSettings();
  await pressControl(/Disclaimer/);

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('returns to the Dashboard on Android Back', async () => {
  await openSettings();

  await pressSystemBack();

  expect(screen.getByText('Your household could last')).toBeOnTheScreen();
});

describe('household', () => {
  const packWater = buildWaterItem({
    quantity: 0,
    targetQty: 168,
    fromPack: true,
    catalogKey: 'drinking-water',
  });

  it('recomputes pack targets on save', async () => {
    const services = await openSettings({ supplyItems: [packWater] });
    await pressControl(/^Household/);

    await pressControl('More adults');
    await pressControl('Save');

    expect((await readStoredRecords(services)).supplyItems).toMatchObject([{ targetQty: 224 }]);
  });

  it('keeps the exact weight of a pet that is shown in pounds', async () => {
    const household = buildHousehold({ pets: [{ type: 'cat', weightKg: 4 }] });
    const services = await openSettings({
      household,
      preferences: buildPreferences({ unitSystem: 'us' }),
    });
    await pressControl(/^Household/);

    await pressControl('Save');

    expect((await readStoredRecords(services)).household.pets).toEqual(household.pets);
  });

  it('offers the lines for a new pet', async () => {
    const services = await openSettings();
    await pressControl(/^Household/);
    await pressControl('Add cat');
    await pressControl('Save');

    await pressControl(/^Add \d+ targets/);

    expect((await readStoredRecords(services)).supplyItems).toHaveLength(
      MEMBER_PACK_LINES.cat.length,
    );
  });

  it('asks before Android Back discards changes', async () => {
    await openSettings();
    await pressControl(/^Household/);
    await pressControl('More adults');

    await pressSystemBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('forgets discarded changes on the next visit', async () => {
    await openSettings();
    await pressControl(/^Household/);
    await pressControl('More adults');
    await pressControl('Back');
    await pressControl('Discard');

    await pressControl(/^Household/);

    expect(screen.getByText('5,400 kcal')).toBeOnTheScreen();
  });
});

it('stores a new region and offers its pack without adding it', async () => {
  const services = await openSettings();
  await pressControl(/^Region/);

  await pressControl('Japan', 'radio');

  expect(screen.getByRole('heading', { name: 'Japan pack' })).toBeOnTheScreen();
  expect(await readStoredRecords(services)).toMatchObject({
    household: { region: 'japan' },
    supplyItems: [],
  });
});
