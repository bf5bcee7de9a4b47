import { fireEvent, screen } from '@testing-library/react-native';

import { buildWaterItem } from '../support/builders';
import {
  advanceTimers,
  openTab,
  pressControl,
  pressSystemBack,
  renderApp,
  typeText,
} from '../support/renderApp';
import { buildPreferences, failWrites, readStoredRecords } from '../support/testServices';

async function openQuickAdd(records = {}) {
  const services = await renderApp(records);
  await openTab('Supplies');
  await pressControl('Quick add');
  return services;
}

async function readSupplies(services) {
  return (await readStoredRecords(services)).supplyItems;
}

it('saves one usual package for each tap', async () => {
  const services = await openQuickAdd();

  await pressControl('Add Bottled water');
  await pressControl('Add Bottled water');
  await pressControl('Add White rice');
  await pressControl('Save 2 supplies');

  expect(await readSupplies(services)).toMatchObject([
    { name: 'Bottled water', quantity: 12, litersPerUnit: 1.5 },
    { name: 'White rice', quantity: 1, kcalPerUnit: 3650 },
  ]);
});

it('shows the runway with the selection before saving', async () => {
  await openQuickAdd({ supplyItems: [buildWaterItem({ quantity: 13 })] });

  await pressControl('Add Bottled water');

  expect(screen.getByText('Water 2.0 days')).toBeOnTheScreen();
});

it('disables Save when the last package is removed', async () => {
  await openQuickAdd();
  await pressControl('Add Pasta');

  await pressControl('Remove Pasta');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('saves a typed quantity in gallons with US units', async () => {
  const services = await openQuickAdd({ preferences: buildPreferences({ unitSystem: 'us' }) });

  await pressControl(/^Drinking water/);
  await typeText('Quantity', '2,5');
  await pressControl('Done');
  await pressControl('Save 1 supply');

  expect(await readSupplies(services)).toMatchObject([{ quantity: 2.5, unit: 'gal' }]);
});

it('refuses a negative quantity', async () => {
  await openQuickAdd();

  await pressControl(/^Pasta/);
  await typeText('Quantity', '-1');
  await pressControl('Done');

  expect(screen.getByText('Enter 0 or more.')).toBeOnTheScreen();
});

it('finds an entry by its alias', async () => {
  await openQuickAdd();

  await typeText('Search the catalog', 'nappies');

  expect(screen.getByRole('button', { name: 'Add Diapers' })).toBeOnTheScreen();
});

it('says when a search finds nothing', async () => {
  await openQuickAdd();

  await typeText('Search the catalog', 'zzz');

  expect(screen.getByText('Not in the catalog')).toBeOnTheScreen();
});

it('opens the editor for a name that is not in the catalog', async () => {
  await openQuickAdd();
  await typeText('Search the catalog', 'Kayak');

  await pressControl('Add it yourself');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kayak');
});

it('lists the selection from every category under Selected', async () => {
  await openQuickAdd();
  await pressControl('Add Pasta');
  await pressControl('Water', 'radio');
  await pressControl('Add Sparkling water');

  await pressControl('Selected · 2', 'radio');

  expect(screen.getAllByRole('button', { name: /^Remove / })).toHaveLength(2);
});

it('saves once on a double tap', async () => {
  const services = await openQuickAdd();
  await pressControl('Add Pasta');
  const saveButton = screen.getByRole('button', { name: 'Save 1 supply' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTimers();

  expect(await readSupplies(services)).toMatchObject([{ quantity: 1 }]);
});

it('undoes a save', async () => {
  const services = await openQuickAdd();
  await pressControl('Add Pasta');
  await pressControl('Save 1 supply');

  await pressControl('Undo');

  expect(await readSupplies(services)).toEqual([]);
});

it('keeps the selection when the write fails', async () => {
  const services = await openQuickAdd();
  await pressControl('Add Pasta');
  failWrites(services);

  await pressControl('Save 1 supply');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save 1 supply' })).toBeEnabled();
});

it('asks before Android Back discards a selection', async () => {
  await openQuickAdd();
  await pressControl('Add Pasta');

  await pressSystemBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
