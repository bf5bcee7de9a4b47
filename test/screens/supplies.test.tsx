import { screen } from '@testing-library/react-native';

import * as supplyText from '@/domain/supplies/supplyText';

import { buildLargeSupplies } from '../../dev/scenarios/largeSupplies';
import { buildFoodItem, buildSupplyItem, buildWaterItem, TODAY } from '../support/builders';
import { advanceTimers, openTab, pressControl, renderApp, typeText } from '../support/renderApp';
import { failWrites, readStoredRecords } from '../support/testServices';

const SUPPLIES = [
  buildWaterItem({ name: 'Tap water', quantity: 22, storageLocation: 'Garage' }),
  buildFoodItem({ name: 'Beans', quantity: 4, expiresOn: '2027-01-23' }),
  buildFoodItem({ name: 'Beans', quantity: 8, expiresOn: '2028-06-30' }),
  buildFoodItem({ name: 'Crackers', quantity: 2, expiresOn: '2027-01-02' }),
  buildSupplyItem({ name: 'Flashlight', quantity: 1, targetQty: 2 }),
];

async function openSupplies(supplyItems = SUPPLIES) {
  const services = await renderApp({ supplyItems });
  await openTab('Supplies');
  return services;
}

function listLineNames() {
  return screen
    .queryAllByLabelText(/^Add more /)
    .map((button) => button.props.accessibilityLabel.replace('Add more ', ''));
}

it('offers a way to start when there are no supplies', async () => {
  await openSupplies([]);

  expect(screen.getByRole('button', { name: 'Pick from a list' })).toBeOnTheScreen();
});

it('shows a line once, with its total and earliest expiry', async () => {
  await openSupplies();

  expect(screen.getByRole('button', { name: /^Beans/ })).toHaveTextContent(
    /Expires in 12 days.*12 cans · 0.8 days/,
  );
});

it('expands a line to its batches', async () => {
  await openSupplies();

  await pressControl(/^Beans/);

  expect(screen.getByRole('button', { name: /^8 cans/ })).toHaveTextContent(/June 30, 2028/);
});

it('marks a line with expired and unexpired batches as partly expired', async () => {
  await openSupplies([buildFoodItem({ expiresOn: '2027-01-01' }), buildFoodItem()]);

  expect(screen.getByText('Partly expired')).toBeOnTheScreen();
});

it('marks food without calories as not counted yet', async () => {
  await openSupplies([buildFoodItem({ kcalPerUnit: null })]);

  expect(screen.getByText('Not counted yet')).toBeOnTheScreen();
});

describe('search and filters', () => {
  it('searches by name', async () => {
    await openSupplies();

    await typeText('Search supplies', 'FLASH');

    expect(listLineNames()).toEqual(['Flashlight']);
  });

  it.each([
    [/^Expiring/, ['Beans', 'Crackers']],
    [/^Below target/, ['Flashlight']],
  ])('filters by %s', async (filterName, expected) => {
    await openSupplies();

    await pressControl(filterName, 'radio');

    expect(listLineNames()).toEqual(expected);
  });

  it('filters by storage location', async () => {
    await openSupplies();

    await pressControl('Location');
    await pressControl('Garage');

    expect(listLineNames()).toEqual(['Tap water']);
  });

  it('returns to the whole list from no results', async () => {
    await openSupplies();
    await typeText('Search supplies', 'piano');

    await pressControl('Show all supplies');

    expect(listLineNames()).toHaveLength(4);
  });

  it('shows a new supply that the search would hide', async () => {
    await openSupplies();
    await typeText('Search supplies', 'piano');

    await pressControl('Add a supply');
    await typeText('Name', 'Plum jam');
    await typeText('Quantity', '2');
    await pressControl('Save');

    expect(listLineNames()).toContain('Plum jam');
  });

  it('keeps the search after an edit', async () => {
    await openSupplies();
    await typeText('Search supplies', 'flash');

    await pressControl(/^Flashlight/);
    await pressControl('Save');

    expect(listLineNames()).toEqual(['Flashlight']);
  });
});

describe('changing quantities', () => {
  it('adds one with +', async () => {
    await openSupplies();

    await pressControl('Add more Tap water');

    expect(screen.getByRole('button', { name: /^Tap water/ })).toHaveTextContent(/23 L/);
  });

  it('undoes −', async () => {
    await openSupplies();
    await pressControl('Use some Tap water');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: /^Tap water/ })).toHaveTextContent(/22 L/);
  });

  it('reports a failed write', async () => {
    failWrites(await openSupplies());

    await pressControl('Add more Tap water');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it('clears expired stock', async () => {
    await openSupplies();
    await pressControl(/^Expiring/, 'radio');

    await pressControl('Clear expired Crackers');

    expect(listLineNames()).toEqual(['Beans']);
  });

  it('clears all expired stock at once', async () => {
    await openSupplies([...SUPPLIES, buildFoodItem({ name: 'Soup', expiresOn: '2026-05-01' })]);
    await pressControl(/^Expiring/, 'radio');

    await pressControl('Clear all 2 expired');

    expect(listLineNames()).toEqual(['Beans']);
  });

  it('clears only the filtered location', async () => {
    const batches = ['Garage', 'Kitchen'].map((storageLocation) =>
      buildFoodItem({ expiresOn: '2027-01-01', storageLocation }),
    );
    const services = await openSupplies(batches);
    await pressControl(/^Expiring/, 'radio');
    await pressControl('Location');
    await pressControl('Garage');

    await pressControl('Clear expired Beans');

    expect((await readStoredRecords(services)).supplyItems).toMatchObject([
      { storageLocation: 'Kitchen' },
    ]);
  });

  it('replaces expired stock with a new date', async () => {
    const services = await openSupplies();
    await pressControl(/^Expiring/, 'radio');

    await pressControl('Replace expired Crackers');
    await pressControl(/^1 year/);

    expect((await readStoredRecords(services)).supplyItems[3]).toMatchObject({
      quantity: 2,
      expiresOn: '2028-01-11',
    });
  });
});

describe('rendering', () => {
  it('mounts under 100 rows of 5,000 items', async () => {
    await openSupplies(buildLargeSupplies(5000, TODAY));

    await advanceTimers(2000);

    expect(listLineNames().length).toBeLessThan(100);
  });

  it('renders only the changed row after +', async () => {
    await openSupplies();
    const describeLine = jest.spyOn(supplyText, 'describeLine');

    await pressControl('Add more Beans');

    expect(describeLine.mock.calls.map(([summary]) => summary.head.name)).toEqual(['Beans']);
  });
});
