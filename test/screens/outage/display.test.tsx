import { screen } from '@testing-library/react-native';

import { lightTokens, outageTokens } from '@/theme';

import { pressControl, renderApp } from '../../support/renderApp';
import { renderOutage, tapOnce } from './renderOutage';

async function visitOtherOutageScreens() {
  await pressControl(/^Fridge:/);
  await pressControl('Back');
  await tapOnce('Flashlight');
  await tapOnce('Turn off the flashlight');
}

it('hides the tab bar', async () => {
  await renderOutage();

  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

describe('keep-awake', () => {
  it('is active in Outage Mode', async () => {
    const { keepAwake } = await renderOutage();

    expect(keepAwake.isActive).toBe(true);
  });

  it.each(['Leave without ending the outage', 'End outage'])('ends on "%s"', async (label) => {
    const { keepAwake } = await renderOutage();

    await pressControl(label);

    expect(keepAwake.isActive).toBe(false);
  });

  it('is not released between the outage screens', async () => {
    const { keepAwake } = await renderOutage();
    const deactivateKeepAwake = jest.spyOn(keepAwake, 'deactivateKeepAwake');

    await visitOtherOutageScreens();

    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  it('ends on "Let the screen sleep"', async () => {
    const { keepAwake } = await renderOutage();

    await pressControl(/Let the screen sleep/, 'switch');

    expect(keepAwake.isActive).toBe(false);
  });

  it('is active for the flashlight even when sleep is allowed', async () => {
    const { keepAwake } = await renderOutage();
    await pressControl(/Let the screen sleep/, 'switch');

    await pressControl('Flashlight');

    expect(keepAwake.isActive).toBe(true);
  });

  it('reports a failure', async () => {
    const { keepAwake } = await renderApp();
    jest.spyOn(keepAwake, 'activateKeepAwake').mockRejectedValue(new Error('No activity'));

    await pressControl(/^Outage Mode/);

    expect(screen.getByText(/The screen may turn off/)).toBeOnTheScreen();
  });
});

describe('the root background', () => {
  it('is dark in Outage Mode', async () => {
    const { systemUi } = await renderOutage();

    expect(systemUi.rootBackground).toBe(outageTokens.colors.background);
  });

  it('does not change between the outage screens', async () => {
    const { systemUi } = await renderOutage();
    const setRootBackground = jest.spyOn(systemUi, 'setRootBackground');

    await visitOtherOutageScreens();

    expect(setRootBackground).not.toHaveBeenCalled();
  });

  it('returns to the system theme on leaving', async () => {
    const { systemUi } = await renderOutage();

    await pressControl('Leave without ending the outage');

    expect(systemUi.rootBackground).toBe(lightTokens.colors.background);
  });
});
