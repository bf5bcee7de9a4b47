import { screen } from '@testing-library/react-native';

import { createFakeDigestSender } from '../../dev/fakes/digestSender';
import { openDigestSettings, sendTestDigest, setConnected } from '../support/digestActions';
import { buildDigestSettings, buildQueuedDigest } from '../support/digestBuilders';
import { advanceTime, renderApp, setAppStatus } from '../support/renderApp';

const TIMEOUT_MS = 15_000;
const FIRST_RETRY_MS = 30_000;
const SECOND_RETRY_MS = 120_000;

/** The launch makes the first attempt. */
function launchWithQueue(mode) {
  return renderApp(
    { digestSettings: buildDigestSettings(), queuedDigest: buildQueuedDigest() },
    { digestSender: createFakeDigestSender(mode) },
  );
}

async function reconnectFiveTimes(services) {
  for (let count = 0; count < 5; count += 1) {
    await setConnected(services, false);
    await setConnected(services, true);
  }
}

it('sends a stored digest at launch', async () => {
  const { digestSender } = await launchWithQueue('succeed');

  expect(digestSender.deliveredMessages).toHaveLength(1);
});

it('sends one email for five reconnections', async () => {
  const services = await openDigestSettings();
  await setConnected(services, false);
  await sendTestDigest();

  await reconnectFiveTimes(services);

  expect(services.digestSender.requests).toHaveLength(1);
});

it('keeps one request in flight at a time', async () => {
  const services = await launchWithQueue('hang');

  await reconnectFiveTimes(services);
  await setAppStatus(services, 'active');

  expect(services.digestSender.requests).toHaveLength(1);
});

it('uses no attempt for a repeated connected event', async () => {
  const services = await launchWithQueue('refuse');

  await setConnected(services, true);

  expect(services.digestSender.requests).toHaveLength(1);
});

it('retries on resume', async () => {
  const services = await launchWithQueue('offline');
  await setAppStatus(services, 'background');

  await setAppStatus(services, 'active');

  expect(services.digestSender.requests).toHaveLength(2);
});

it.each([
  { elapsedMs: FIRST_RETRY_MS - 1, expectedCount: 1 },
  { elapsedMs: FIRST_RETRY_MS, expectedCount: 2 },
  { elapsedMs: FIRST_RETRY_MS + SECOND_RETRY_MS - 1, expectedCount: 2 },
  { elapsedMs: FIRST_RETRY_MS + SECOND_RETRY_MS, expectedCount: 3 },
])('has made $expectedCount attempts after $elapsedMs ms', async ({ elapsedMs, expectedCount }) => {
  const services = await launchWithQueue('refuse');

  await advanceTime(services, elapsedMs);

  expect(services.digestSender.requests).toHaveLength(expectedCount);
});

it('stops after 3 attempts and says so', async () => {
  const services = await launchWithQueue('offline');

  await reconnectFiveTimes(services);

  expect(services.digestSender.requests).toHaveLength(3);
  expect(screen.getByText(/^The digest was not sent\./)).toBeOnTheScreen();
});

it('sends one email with two requests when the first reply is lost', async () => {
  const services = await launchWithQueue('deliverThenHang');
  services.digestSender.mode = 'succeed';

  await advanceTime(services, TIMEOUT_MS + FIRST_RETRY_MS);

  expect(services.digestSender.requests).toHaveLength(2);
  expect(services.digestSender.deliveredMessages).toHaveLength(1);
});

it('sends a digest that was approved during a request once that request ends', async () => {
  const services = await openDigestSettings(
    { queuedDigest: buildQueuedDigest() },
    { digestSender: createFakeDigestSender('hang') },
  );
  services.digestSender.mode = 'succeed';
  await sendTestDigest();

  await advanceTime(services, TIMEOUT_MS);

  expect(services.digestSender.deliveredMessages).toHaveLength(1);
});
