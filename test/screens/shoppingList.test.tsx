import { screen } from '@testing-library/react-native';

import { buildFoodItem, buildSupplyItem, buildWaterItem } from '../support/builders';
import {
  advanceTimers,
  openTab,
  pressControl,
  pressSystemBack,
  renderApp,
} from '../support/renderApp';
import { failWrites, readStoredRecords } from '../support/testServices';

const WEEK_OF_FOOD = buildFoodItem({ quantity: 100 });
const WEEK_OF_WATER = buildWaterItem({ quantity: 77 });
const THREE_DAYS_OF_WATER = buildWaterItem({ quantity: 33 });
const EXPIRING_WATER = buildWaterItem({ quantity: 77, expiresOn: '2027-01-23' });

async function openShoppingList(supplyItems) {
  const services = await renderApp({ supplyItems });
  await openTab('Supplies');
  await pressControl('Shopping list');
  return services;
}

async function readWater(services) {
  return (await readStoredRecords(services)).supplyItems.filter(({ name }) => name === 'Water');
}

describe('purchases', () => {
  it('logs the listed quantity', async () => {
    const services = await openShoppingList([THREE_DAYS_OF_WATER]);

    await pressControl('Got it: Water, 44 L');

    expect(await readWater(services)).toMatchObject([{ quantity: 77 }]);
  });

  it('undoes a purchase', async () => {
    const services = await openShoppingList([THREE_DAYS_OF_WATER]);
    await pressControl('Got it: Water, 44 L');

    await pressControl('Undo');

    expect(await readWater(services)).toMatchObject([{ quantity: 33 }]);
  });

  it('ignores the second tap of a double tap, which lands on the next row', async () => {
    await openShoppingList([THREE_DAYS_OF_WATER]);

    await pressControl(/Got it: Water/);
    await pressControl(/Got it: Baked beans/);

    expect(screen.getByRole('button', { name: /Got it: Baked beans/ })).toBeOnTheScreen();
  });

  it('says that the goal is reached after the last row', async () => {
    await openShoppingList([THREE_DAYS_OF_WATER, WEEK_OF_FOOD, buildSupplyItem({ targetQty: 2 })]);

    await pressControl(/Got it: Water/);
    await advanceTimers(500);
    await pressControl(/Got it: Flashlight/);

    expect(screen.getByText('You are set for 7 days')).toBeOnTheScreen();
  });

  it('follows the chosen goal', async () => {
    await openShoppingList([THREE_DAYS_OF_WATER]);

    await pressControl('14 days', 'radio');

    expect(screen.getByRole('button', { name: 'Got it: Water, 121 L' })).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const services = await openShoppingList([THREE_DAYS_OF_WATER]);
    failWrites(services);

    await pressControl(/Got it: Water/);

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it('mounts under 100 rows of 5,000', async () => {
    await openShoppingList(
      Array.from({ length: 5000 }, (_, index) =>
        buildSupplyItem({ name: `Item ${index}`, targetQty: 2 }),
      ),
    );

    expect(screen.getAllByText('Got it').length).toBeLessThan(100);
  });
});

describe('replacements', () => {
  it('stores the new expiry date', async () => {
    const services = await openShoppingList([EXPIRING_WATER, WEEK_OF_FOOD]);

    await pressControl('Got it: Water, 77 L · expires in 12 days');
    await pressControl(/1 year/);

    expect(await readWater(services)).toMatchObject([{ quantity: 77, expiresOn: '2028-01-11' }]);
  });

  it('undoes a replacement', async () => {
    const services = await openShoppingList([EXPIRING_WATER, WEEK_OF_FOOD]);
    await pressControl(/Got it: Water/);
    await pressControl(/1 year/);

    await pressControl('Undo');

    expect(await readWater(services)).toMatchObject([{ expiresOn: '2027-01-23' }]);
  });

  it('closes only the sheet on Android Back', async () => {
    await openShoppingList([EXPIRING_WATER, WEEK_OF_FOOD]);
    await pressControl(/Got it: Water/);

    await pressSystemBack();

    expect(screen.getByRole('button', { name: /Got it: Water/ })).toBeOnTheScreen();
  });

  it('does not call the goal reached while it depends on expired stock', async () => {
    await openShoppingList([
      buildWaterItem({ quantity: 77, expiresOn: '2027-01-01' }),
      WEEK_OF_FOOD,
    ]);

    expect(screen.getByText(/Once what has expired is replaced/)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('shares the list as text', async () => {
    const services = await openShoppingList([
      EXPIRING_WATER,
      WEEK_OF_FOOD,
      buildSupplyItem({ targetQty: 2 }),
    ]);

    await pressControl('Share the list');

    expect(services.sharing.sharedTexts).toEqual([
      'Shopping list for 7 days\n\nTo buy\n- Flashlight: 1 item\n\nUse up and replace\n- Water: 77 L · expires in 12 days',
    ]);
  });

  it('reports a failure', async () => {
    const services = await openShoppingList([]);
    jest.spyOn(services.sharing, 'shareText').mockRejectedValue(new Error('No activity'));

    await pressControl('Share the list');

    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  });
});

describe('forecast', () => {
  it('names the first drop', async () => {
    await openShoppingList([THREE_DAYS_OF_WATER, EXPIRING_WATER]);

    expect(screen.getByText('Water drops to 3.0 days after January 23.')).toBeOnTheScreen();
  });

  it('gives the chart a text equivalent', async () => {
    await openShoppingList([THREE_DAYS_OF_WATER, EXPIRING_WATER]);

    expect(
      screen.getByLabelText(/^Now: 10.0 days of water.*In 12 months: 3.0 days of water/),
    ).toBeOnTheScreen();
  });
});

describe('milestones', () => {
  it('labels the goals that the runway reaches', async () => {
    await openShoppingList([THREE_DAYS_OF_WATER, WEEK_OF_FOOD]);

    expect(screen.getByRole('radio', { name: /reached/ })).toHaveAccessibleName('3 days, reached');
  });

  it('acknowledges the highest milestone reached', async () => {
    await renderApp({ supplyItems: [WEEK_OF_WATER, WEEK_OF_FOOD] });

    expect(screen.getByText('You have reached 7 days')).toBeOnTheScreen();
  });

  it('stores a dismissal', async () => {
    const services = await renderApp({ supplyItems: [WEEK_OF_WATER, WEEK_OF_FOOD] });

    await pressControl('Dismiss');

    expect((await readStoredRecords(services)).preferences.acknowledgedMilestoneDays).toBe(7);
  });

  it('opens the shopping list for the next goal', async () => {
    await renderApp({ supplyItems: [WEEK_OF_WATER, WEEK_OF_FOOD] });

    await pressControl('Aim for 14 days');

    expect(screen.getByRole('radio', { name: '14 days' })).toBeChecked();
  });
});
