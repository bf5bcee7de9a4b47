import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressControl,
  pressSystemBack,
  relaunchApp,
  renderApp,
} from '../../support/renderApp';
import { failWrites } from '../../support/testServices';
import { renderOutage } from './renderOutage';

const LEAVE_LABEL = 'Leave without ending the outage';

describe('leaving an open outage', () => {
  it('shows a running fridge timer on the Dashboard', async () => {
    const services = await renderOutage({ start: '09:00' });

    await pressControl(LEAVE_LABEL);
    await advanceTime(services, 1000);

    expect(screen.getByText('Fridge: 2:59:59 left')).toBeOnTheScreen();
  });

  it('refers to the guidance on the Dashboard when the fridge timer is at zero', async () => {
    await renderOutage({ start: '01:00' });

    await pressControl(LEAVE_LABEL);

    expect(screen.getByText('Fridge: Check food safety guidance')).toBeOnTheScreen();
  });

  it('keeps the outage open on Android Back', async () => {
    await renderOutage();

    await pressSystemBack();

    expect(screen.getByText('Outage Mode is on')).toBeOnTheScreen();
  });

  it('resumes the same outage from the Dashboard', async () => {
    await renderOutage({ start: '09:00' });
    await pressControl(LEAVE_LABEL);

    await pressControl(/^Outage Mode/);

    expect(screen.getByText('3:00:00')).toBeOnTheScreen();
  });
});

describe('"End outage"', () => {
  it('returns to the Dashboard', async () => {
    await renderOutage();

    await pressControl('End outage');

    expect(screen.getByText('Food timers, light and your plan')).toBeOnTheScreen();
  });

  it('suggests updating supplies and recharging', async () => {
    await renderOutage();

    await pressControl('End outage');

    expect(screen.getByText(/update your supplies and recharge/)).toBeOnTheScreen();
  });

  it('leaves Android Back to the OS', async () => {
    await renderOutage();
    await pressControl('End outage');

    expect(await pressSystemBack()).toBe(false);
  });

  it('makes a relaunch open the Dashboard', async () => {
    const services = await renderOutage();
    await pressControl('End outage');

    await relaunchApp(services);

    expect(screen.getByText('Food timers, light and your plan')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await renderOutage({ start: '09:00' });
    await pressControl('End outage');

    await pressControl('Undo');

    expect(screen.getByText('3:00:00')).toBeOnTheScreen();
  });

  it('can be undone after another outage has started', async () => {
    await renderOutage({ start: '09:00' });
    await pressControl('End outage');
    await pressControl(/^Outage Mode/);

    await pressControl('Undo');

    expect(screen.getByText('3:00:00')).toBeOnTheScreen();
  });

  it('reports a failed write and stays in Outage Mode', async () => {
    failWrites(await renderOutage());

    await pressControl('End outage');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByText('4:00:00')).toBeOnTheScreen();
  });
});

describe('when the write that starts the outage fails', () => {
  async function startWithFullDisk() {
    const services = await renderApp();
    failWrites(services);
    await pressControl(/^Outage Mode/);
    return services;
  }

  it('says that the timers are not running, and why', async () => {
    await startWithFullDisk();

    expect(screen.getByText('The timers are not running')).toBeOnTheScreen();
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it('still offers the flashlight', async () => {
    const services = await startWithFullDisk();

    await pressControl('Flashlight');

    expect(services.brightness.level).toBe(1);
  });

  it('still offers the food guide', async () => {
    await startWithFullDisk();

    await pressControl('Food safety guidance');

    expect(screen.getByRole('tab', { name: 'Food guide' })).toBeSelected();
  });

  it('starts the timers on a retry', async () => {
    const services = await startWithFullDisk();
    services.database.clearFailure();

    await pressControl('Start the timers');

    expect(screen.getByText('4:00:00')).toBeOnTheScreen();
  });
});
