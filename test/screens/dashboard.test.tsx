import { screen } from '@testing-library/react-native';

import {
  buildFoodItem,
  buildPowerLoad,
  buildPowerSource,
  buildSupplyItem,
  buildWaterItem,
} from '../support/builders';
import { advanceTime, pressControl, renderApp, setAppStatus } from '../support/renderApp';

const MINUTE_MS = 60_000;

function buildStock(liters, cans) {
  return [buildWaterItem({ quantity: liters }), buildFoodItem({ quantity: cans })];
}

it('keeps the score, power and Outage Mode in the empty state', async () => {
  await renderApp();

  for (const name of [/^Readiness/, /^Power/, /^Outage Mode/]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('shows the power runway', async () => {
  await renderApp({ powerSources: [buildPowerSource()], powerLoads: [buildPowerLoad()] });

  expect(screen.getByRole('button', { name: '17.0 h, Backup power' })).toBeOnTheScreen();
});

it('names what runs out first', async () => {
  const tablets = buildSupplyItem({
    name: 'Tablets',
    category: 'medical',
    quantity: 5,
    dailyUse: 1,
  });
  await renderApp({ supplyItems: [...buildStock(110, 162), tablets] });

  expect(screen.getByText('Runs out first: Tablets, 5.0 days')).toBeOnTheScreen();
});

it('adds the suggested step from the prefilled editor', async () => {
  await renderApp({ supplyItems: buildStock(44, 162) });

  await pressControl('Add 11 L of water');
  await pressControl('Save');

  expect(screen.getByLabelText('Water: 5.0 days')).toBeOnTheScreen();
});

it('says when all targets are met', async () => {
  await renderApp({ supplyItems: buildStock(154, 189) });

  expect(screen.getByText('All targets are met')).toBeOnTheScreen();
});

it('opens the Expiring filter from the nudge', async () => {
  await renderApp({ supplyItems: [buildFoodItem({ expiresOn: '2027-01-20' })] });

  await pressControl(/A small step this week/);

  expect(screen.getByRole('radio', { name: 'Expiring · 1' })).toBeChecked();
});

it('drops expired stock at midnight', async () => {
  const services = await renderApp({
    supplyItems: [buildWaterItem({ quantity: 44, expiresOn: '2027-01-11' })],
  });
  services.clock.setNow(new Date(2027, 0, 11, 23, 59));

  await advanceTime(services, MINUTE_MS);

  expect(screen.getByLabelText('Water: 0.0 days')).toBeOnTheScreen();
});

it('drops expired stock on resume', async () => {
  const services = await renderApp({
    supplyItems: [buildWaterItem({ quantity: 44, expiresOn: '2027-01-11' })],
  });
  await setAppStatus(services, 'background');
  services.clock.setNow(new Date(2027, 0, 12, 8));

  await setAppStatus(services, 'active');

  expect(screen.getByLabelText('Water: 0.0 days')).toBeOnTheScreen();
});
