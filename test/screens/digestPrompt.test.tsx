import { screen } from '@testing-library/react-native';

import { buildOutage } from '../support/builders';
import { buildDigestSettings } from '../support/digestBuilders';
import {
  advanceTime,
  pressControl,
  pressSystemBack,
  relaunchApp,
  renderApp,
  setAppStatus,
} from '../support/renderApp';

const DAY_MS = 86_400_000;
const DUE_TODAY = { digestSettings: buildDigestSettings({ weekday: 1 }) };
const DUE_TOMORROW = { digestSettings: buildDigestSettings({ weekday: 2 }) };
const MISSED = { digestSettings: buildDigestSettings({ lastPromptedOn: '2026-12-13' }) };

const queryPrompt = () => screen.queryByRole('heading', { name: 'Your weekly digest is ready' });

it('shows the text on the chosen weekday and sends nothing by itself', async () => {
  const services = await renderApp(DUE_TODAY);

  expect(screen.getByText(/^Runway: 0\.0 days/)).toBeOnTheScreen();
  expect(services.digestSender.requests).toEqual([]);
});

it('sends after approval', async () => {
  const services = await renderApp(DUE_TODAY);

  await pressControl('Send');

  expect(services.digestSender.deliveredMessages).toHaveLength(1);
});

it('sends nothing when skipped', async () => {
  const services = await renderApp(DUE_TODAY);

  await pressControl('Skip');

  expect(queryPrompt()).toBeNull();
  expect(services.digestSender.requests).toEqual([]);
});

it('closes on Android Back', async () => {
  await renderApp(DUE_TODAY);

  await pressSystemBack();

  expect(queryPrompt()).toBeNull();
});

it('does not appear before the chosen weekday', async () => {
  await renderApp(DUE_TOMORROW);

  expect(queryPrompt()).toBeNull();
});

it('appears on resume on the chosen weekday', async () => {
  const services = await renderApp(DUE_TOMORROW);
  await setAppStatus(services, 'background');
  services.clock.advanceBy(DAY_MS);

  await setAppStatus(services, 'active');

  expect(queryPrompt()).toBeOnTheScreen();
});

it('does not open in the background', async () => {
  const services = await renderApp(DUE_TOMORROW);
  await setAppStatus(services, 'background');
  services.clock.advanceBy(DAY_MS);

  await advanceTime(services, 60_000);

  expect(queryPrompt()).toBeNull();
});

it('appears at the launch after missed weeks', async () => {
  await renderApp(MISSED);

  expect(queryPrompt()).toBeOnTheScreen();
});

it('appears only once for missed weeks', async () => {
  const services = await renderApp(MISSED);

  await relaunchApp(services);

  expect(queryPrompt()).toBeNull();
});

it('does not interrupt an open outage', async () => {
  await renderApp({ ...DUE_TODAY, outages: [buildOutage()] });

  expect(queryPrompt()).toBeNull();
});

it('does not interrupt the flashlight when the weekday begins', async () => {
  const services = await renderApp({ ...DUE_TOMORROW, outages: [buildOutage()] });
  await pressControl('Flashlight');
  services.clock.advanceBy(DAY_MS);

  await advanceTime(services, 60_000);

  expect(queryPrompt()).toBeNull();
});

it('appears after the outage has ended', async () => {
  await renderApp({ ...DUE_TODAY, outages: [buildOutage()] });

  await pressControl('End outage');

  expect(queryPrompt()).toBeOnTheScreen();
});

it('does not appear in a build without a relay URL', async () => {
  await renderApp(DUE_TODAY, { digestSender: null });

  expect(queryPrompt()).toBeNull();
});
