import { act, screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../dev/fakes/messaging';
import { buildFoodItem } from '../support/builders';
import { buildDigestSettings } from '../support/digestBuilders';
import { advanceTimers, openTab, pressControl, renderApp } from '../support/renderApp';

const EXPIRING_STOCK = { supplyItems: [buildFoodItem({ expiresOn: '2027-02-10' })] };

async function tapNotification({ notifications }, kind) {
  act(() => notifications.pressNotification(kind));
  await advanceTimers();
}

function launchByTap(kind, records) {
  const notifications = createFakeNotifications();
  notifications.pressNotification(kind);
  return renderApp(records, { notifications });
}

it('opens the Dashboard for a nudge', async () => {
  const services = await renderApp();
  await openTab('Power');

  await tapNotification(services, 'nudge');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens the expiring supplies for an expiry reminder', async () => {
  const services = await renderApp(EXPIRING_STOCK);

  await tapNotification(services, 'expiry');

  expect(screen.getByRole('radio', { name: /Expiring/ })).toBeChecked();
});

it('opens the expiring supplies from a cold start', async () => {
  await launchByTap('expiry', EXPIRING_STOCK);

  expect(screen.getByRole('radio', { name: /Expiring/ })).toBeChecked();
});

it('opens the digest prompt above its settings from a cold start', async () => {
  await launchByTap('digest', { digestSettings: buildDigestSettings({ weekday: 1 }) });

  await pressControl('Send');

  expect(screen.getByText('Last sent')).toBeOnTheScreen();
});
