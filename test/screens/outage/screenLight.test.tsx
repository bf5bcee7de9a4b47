import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { fixedColors } from '@/theme';

import {
  advanceTimers,
  pressControl,
  pressSystemBack,
  setAppStatus,
} from '../../support/renderApp';
import { failWrites } from '../../support/testServices';
import { renderOutage, tapOnce } from './renderOutage';

const CLOSE_LABEL = 'Turn off the flashlight';

async function turnOnFlashlight() {
  const services = await renderOutage();
  await tapOnce('Flashlight');
  return services;
}

async function doubleTapLight() {
  await pressControl(CLOSE_LABEL);
  await tapOnce(CLOSE_LABEL);
}

describe.each([
  ['a tap', () => tapOnce(CLOSE_LABEL)],
  ['a double tap', doubleTapLight],
  ['Android Back', pressSystemBack],
])('closing the flashlight with %s', (_description, closeFlashlight) => {
  it('restores the brightness', async () => {
    const { brightness } = await turnOnFlashlight();

    await closeFlashlight();

    expect(brightness.level).toBeNull();
  });

  it('returns to Outage Mode', async () => {
    await turnOnFlashlight();

    await closeFlashlight();

    expect(screen.getByRole('heading', { name: 'Outage Mode' })).toBeOnTheScreen();
  });
});

describe('the second tap of a double tap', () => {
  const TAP_INTERVAL_MS = 150;

  it('does not close the light that the first tap opened', async () => {
    const { brightness } = await renderOutage();

    await pressControl('Flashlight');
    await advanceTimers(TAP_INTERVAL_MS);
    await tapOnce(CLOSE_LABEL);

    expect(brightness.level).toBe(1);
  });

  it('cannot press "End outage" below the light that the first tap closed', async () => {
    await turnOnFlashlight();

    await pressControl(CLOSE_LABEL);
    await advanceTimers(TAP_INTERVAL_MS);

    expect(screen.queryByRole('button', { name: 'End outage' })).toBeNull();
  });
});

it.each(['inactive', 'background'])('restores the brightness while %s', async (status) => {
  const services = await turnOnFlashlight();

  await setAppStatus(services, status);

  expect(services.brightness.level).toBeNull();
});

it('reapplies the brightness on resume', async () => {
  const services = await turnOnFlashlight();
  await setAppStatus(services, 'background');

  await setAppStatus(services, 'active');

  expect(services.brightness.level).toBe(1);
});

it('hides the status bar', async () => {
  await turnOnFlashlight();

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.hidden).toBe(true);
});

it('hides a toast that was showing', async () => {
  failWrites(await renderOutage());
  await pressControl('I opened the fridge');

  await pressControl('Flashlight');

  expect(screen.queryByText(/out of storage/)).toBeNull();
});

it('reports a brightness failure and stays white', async () => {
  const { brightness } = await renderOutage();
  jest.spyOn(brightness, 'setBrightness').mockRejectedValue(new Error('No activity'));

  await pressControl('Flashlight');

  expect(screen.getByText(/The brightness did not change/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: CLOSE_LABEL })).toHaveStyle({
    backgroundColor: fixedColors.white,
  });
});

it('reports a failure to restore the brightness', async () => {
  const { brightness } = await turnOnFlashlight();
  jest.spyOn(brightness, 'restoreBrightness').mockRejectedValue(new Error('No activity'));

  await tapOnce(CLOSE_LABEL);

  expect(screen.getByText(/The brightness did not go back/)).toBeOnTheScreen();
});

it('shows the night light as dim red', async () => {
  const { brightness } = await renderOutage();

  await pressControl('Night light');

  expect(screen.getByRole('button', { name: 'Turn off the night light' })).toHaveStyle({
    backgroundColor: fixedColors.nightLight,
  });
  expect(brightness.level).toBe(0.2);
});
