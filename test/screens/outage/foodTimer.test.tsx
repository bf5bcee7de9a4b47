import { screen } from '@testing-library/react-native';

import { FOOD_GUIDANCE_CONDITIONS } from '@/content/foodSafety';

import {
  openTab,
  pressControl,
  pressSystemBack,
  relaunchApp,
  typeText,
} from '../../support/renderApp';
import { failWrites } from '../../support/testServices';
import { renderOutage } from './renderOutage';

async function openFoodTimer(tabName = 'Timers') {
  const services = await renderOutage();
  await pressControl(/^Fridge:/);
  await openTab(tabName);
  return services;
}

it('shows when each timer reaches zero', async () => {
  await openFoodTimer();

  expect(screen.getByText('Until 2:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Until 10:00 AM on January 13')).toBeOnTheScreen();
});

it('counts 24 hours for a half-full freezer', async () => {
  await openFoodTimer();

  await pressControl('Half full', 'radio');

  expect(screen.getByText('24:00:00')).toBeOnTheScreen();
});

it('keeps the freezer choice across a relaunch', async () => {
  const services = await openFoodTimer();
  await pressControl('Half full', 'radio');

  await relaunchApp(services);

  expect(screen.getByText('Freezer, half full')).toBeOnTheScreen();
});

it('reports a failed write of the freezer choice', async () => {
  failWrites(await openFoodTimer());

  await pressControl('Half full', 'radio');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

it('opens on the food guide from a timer at zero', async () => {
  await renderOutage({ start: '01:00' });

  await pressControl('Fridge: Check food safety guidance');

  expect(screen.getByRole('tab', { name: 'Food guide' })).toBeSelected();
});

it('returns to Outage Mode on Android Back', async () => {
  await openFoodTimer();

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'Outage Mode' })).toBeOnTheScreen();
});

it.each(['Timers', 'Food guide', 'Safety'])('defers to local authorities on %s', async (tab) => {
  await openFoodTimer(tab);

  expect(screen.getByText(/follow your local authorities/)).toBeOnTheScreen();
});

it.each(['Timers', 'Food guide'])('does not call food "safe" on %s', async (tab) => {
  await openFoodTimer(tab);

  expect(screen.queryByText(/\bsafe\b/i)).toBeNull();
});

it('has notes on generators, carbon monoxide and boiling water', async () => {
  await openFoodTimer('Safety');

  expect(screen.getByRole('heading', { name: 'Generators' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Carbon monoxide' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Boiling water' })).toBeOnTheScreen();
});

describe('the food guide', () => {
  it('names its source', async () => {
    await openFoodTimer('Food guide');

    expect(screen.getByText('Source: FoodSafety.gov')).toBeOnTheScreen();
  });

  it('lists the chosen appliance with its condition', async () => {
    await openFoodTimer('Food guide');

    await pressControl('Freezer', 'radio');

    expect(screen.getByText(FOOD_GUIDANCE_CONDITIONS.freezer)).toBeOnTheScreen();
    expect(screen.getByText('Ice cream')).toBeOnTheScreen();
  });

  it('searches both appliances', async () => {
    await openFoodTimer('Food guide');

    await typeText('Search for a food', 'cheddar');

    expect(screen.getAllByText('Hard cheese')).toHaveLength(2);
  });

  it('shows the advice for a match', async () => {
    await openFoodTimer('Food guide');

    await typeText('Search for a food', 'brie');

    expect(screen.getByText('Discard')).toBeOnTheScreen();
  });

  it('gives general advice when nothing matches', async () => {
    await openFoodTimer('Food guide');

    await typeText('Search for a food', 'kimchi');

    expect(screen.getByText('Not on the list')).toBeOnTheScreen();
    expect(screen.getByText(/If you are unsure, throw it out/)).toBeOnTheScreen();
  });
});

it('opens the timers from a running freezer timer after the fridge has reached zero', async () => {
  await renderOutage({ start: '01:00' });

  await pressControl(/^Freezer/);

  expect(screen.getByRole('tab', { name: 'Timers' })).toBeSelected();
});
