import { screen } from '@testing-library/react-native';

import { TimerCards } from '@/components/outage/TimerCards';

import {
  advanceTime,
  advanceTimers,
  pressControl,
  relaunchApp,
  renderApp,
  setAppStatus,
} from '../../support/renderApp';
import { failWrites } from '../../support/testServices';
import { HOUR_MS, renderOutage, tapOnce } from './renderOutage';

describe('the countdown', () => {
  it('ticks every second', async () => {
    const services = await renderOutage();

    await advanceTime(services, 1000);
    await advanceTime(services, 1000);

    expect(screen.getByText('3:59:58')).toBeOnTheScreen();
  });

  it('does not re-render its parent on a tick', async () => {
    const services = await renderOutage();
    const getCardProps = () => screen.UNSAFE_getByType(TimerCards).children[0].props;
    const propsBeforeTick = getCardProps();

    await advanceTime(services, 1000);

    expect(getCardProps()).toBe(propsBeforeTick);
  });

  it('stops ticking while the screen has no focus', async () => {
    const services = await renderOutage();
    await pressControl('Flashlight');

    await advanceTime(services, 5000);

    expect(screen.getByText('4:00:00', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('is current when the screen regains focus', async () => {
    const services = await renderOutage();
    await tapOnce('Flashlight');
    services.clock.advanceBy(HOUR_MS);

    await tapOnce('Turn off the flashlight');

    expect(screen.getByText('3:00:00')).toBeOnTheScreen();
  });

  it('is current on resume', async () => {
    const services = await renderOutage();
    await setAppStatus(services, 'background');
    services.clock.advanceBy(HOUR_MS);

    await setAppStatus(services, 'active');

    expect(screen.getByText('3:00:00')).toBeOnTheScreen();
  });

  it('continues after a relaunch', async () => {
    const services = await renderApp();
    await pressControl(/^Outage Mode/);
    await pressControl('I opened the fridge');
    await pressControl('I opened the fridge');
    services.clock.advanceBy(HOUR_MS);

    await relaunchApp(services);

    expect(screen.getByText('2:30:00')).toBeOnTheScreen();
    expect(screen.getByText('47:00:00')).toBeOnTheScreen();
  });

  it('shows its full length when the clock is set before the start', async () => {
    const services = await renderOutage({ start: '09:00' });

    services.clock.setNow(new Date('2027-01-11T06:00'));
    await advanceTimers(1000);

    expect(screen.getByText('4:00:00')).toBeOnTheScreen();
  });

  it('says that the freezer counts as full', async () => {
    await renderOutage();

    expect(screen.getByRole('button', { name: 'Freezer, full: 48 hours left' })).toBeOnTheScreen();
  });
});

describe('a fridge opening', () => {
  it('can be undone', async () => {
    await renderOutage({ outageFields: { fridgeOpenedCount: 2 } });

    await pressControl('Undo the last fridge opening');

    expect(screen.getByText('3:45:00')).toBeOnTheScreen();
  });

  it('is labeled as an estimate', async () => {
    await renderOutage({ outageFields: { fridgeOpenedCount: 1 } });

    expect(screen.getByText('Our estimate: 15 min each')).toBeOnTheScreen();
  });

  it('reports a failed write and leaves the timer unchanged', async () => {
    failWrites(await renderOutage());

    await pressControl('I opened the fridge');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByText('4:00:00')).toBeOnTheScreen();
  });
});
