import { EMPTY_SNAPSHOT } from '@/database/snapshot';
import { selectIsPromptDue } from '@/redux/selectors/digestSelectors';
import { restoreBackup } from '@/redux/thunks/backupThunks';
import { deleteAllData } from '@/redux/thunks/deletionThunks';
import {
  deliverQueuedDigest,
  disableDigest,
  enableDigest,
  queueDigest,
} from '@/redux/thunks/digestThunks';
import { DigestSendError } from '@/services/digestSender';

import { buildHousehold } from '../support/builders';
import { buildDigestSettings, buildQueuedDigest, DIGEST_BODY } from '../support/digestBuilders';
import {
  createSeededServices,
  failWrites,
  launchStore,
  readStoredRecords,
} from '../support/testServices';

const WEEK_MS = 7 * 86_400_000;

async function launchWithQueue(records = {}, overrides = {}) {
  const services = await createSeededServices(
    { digestSettings: buildDigestSettings(), queuedDigest: buildQueuedDigest(), ...records },
    overrides,
  );
  return { services, store: await launchStore(services) };
}

/** Resolves once the request is in flight, to a function that completes it successfully. */
function startRequest(services, store) {
  return new Promise((resolveStarted) => {
    services.digestSender.send = () =>
      new Promise((resolveSend) =>
        resolveStarted(() => {
          resolveSend();
          return delivery;
        }),
      );
    const delivery = store.dispatch(deliverQueuedDigest());
  });
}

describe('approval', () => {
  it('persists the recipient, text, key and attempt count', async () => {
    const { services, store } = await launchWithQueue({ queuedDigest: null });

    await store.dispatch(queueDigest(DIGEST_BODY));

    expect((await readStoredRecords(services)).queuedDigest).toMatchObject({
      recipient: 'sam@example.com',
      body: DIGEST_BODY,
      idempotencyKey: expect.stringMatching(/^[\da-f-]{36}$/),
      attemptCount: 0,
    });
  });

  it('is refused in a build without a relay URL', async () => {
    const { store } = await launchWithQueue({ queuedDigest: null }, { digestSender: null });

    await expect(store.dispatch(queueDigest(DIGEST_BODY))).rejects.toThrow('Email is not set up');
  });

  it('is refused while the digest is off', async () => {
    const { store } = await launchWithQueue({ digestSettings: EMPTY_SNAPSHOT.digestSettings });

    await expect(store.dispatch(queueDigest(DIGEST_BODY))).rejects.toThrow('Turn on');
  });
});

describe('an attempt', () => {
  it('sends the stored text and key with the fixed subject', async () => {
    const { services, store } = await launchWithQueue();

    await store.dispatch(deliverQueuedDigest());

    expect(services.digestSender.requests).toEqual([
      {
        to: 'sam@example.com',
        subject: 'Your weekly Tideover summary',
        body: DIGEST_BODY,
        idempotencyKey: buildQueuedDigest().idempotencyKey,
      },
    ]);
  });

  it('sets lastSentAt and clears the queue and lastError on success', async () => {
    const digestSettings = buildDigestSettings({ lastError: 'Earlier error' });
    const { services, store } = await launchWithQueue({ digestSettings });

    await store.dispatch(deliverQueuedDigest());

    expect(await readStoredRecords(services)).toMatchObject({
      queuedDigest: null,
      digestSettings: { lastSentAt: services.clock.getNow().toISOString(), lastError: null },
    });
  });

  it('makes no request and is not counted while offline', async () => {
    const { services, store } = await launchWithQueue();
    services.network.setConnected(false);

    await store.dispatch(deliverQueuedDigest());

    expect(services.digestSender.requests).toEqual([]);
    expect(store.getState().records.queuedDigest.attemptCount).toBe(0);
  });

  it('is made when the network status cannot be read', async () => {
    const { services, store } = await launchWithQueue();
    services.network.isConnected = () => Promise.reject(new Error('NetInfo.fetch failed'));

    expect(await store.dispatch(deliverQueuedDigest())).toEqual({ type: 'sent' });
  });

  it.each([
    ['timeout', 'No reply within 15000 ms', 'The email service did not answer in time.'],
    ['network', 'The connection failed', 'The email service could not be reached.'],
    ['refused', 'The mail server refused the email.', 'The mail server refused the email.'],
    ['refused', 'HTTP 500', 'The email service turned it down (HTTP 500).'],
    ['rateLimited', 'Too many emails.', 'Too many emails.'],
  ])('is counted and explained after %s: %s', async (code, message, lastError) => {
    const { services, store } = await launchWithQueue();
    services.digestSender.send = () => Promise.reject(new DigestSendError(code, message));

    await store.dispatch(deliverQueuedDigest());

    expect(await readStoredRecords(services)).toMatchObject({
      queuedDigest: { attemptCount: 1 },
      digestSettings: { lastSentAt: null, lastError },
    });
  });

  it('is stored before its request completes', async () => {
    const { services, store } = await launchWithQueue();

    await startRequest(services, store);

    expect((await readStoredRecords(services)).queuedDigest.attemptCount).toBe(1);
  });

  it('is not made when it cannot be stored', async () => {
    const { services, store } = await launchWithQueue();
    failWrites(services);

    await expect(store.dispatch(deliverQueuedDigest())).rejects.toThrow();

    expect(services.digestSender.requests).toEqual([]);
  });

  it('is not made after a kill during the third', async () => {
    const queuedDigest = buildQueuedDigest({ attemptCount: 3 });
    const { services, store } = await launchWithQueue({ queuedDigest });

    await store.dispatch(deliverQueuedDigest());

    expect(services.digestSender.requests).toEqual([]);
    expect(store.getState().records.digestSettings.lastError).toMatch(/interrupted/);
  });
});

describe('the queued digest', () => {
  it.each([
    ['disabling', disableDigest()],
    ['a new address', enableDigest({ email: 'kim@example.com', weekday: 0 })],
    ['"Delete all data"', deleteAllData()],
  ])('is dropped by %s', async (_cause, thunk) => {
    const { services, store } = await launchWithQueue();

    await store.dispatch(thunk);

    expect((await readStoredRecords(services)).queuedDigest).toBeNull();
  });

  it('is kept when only the weekday changes', async () => {
    const { services, store } = await launchWithQueue();

    await store.dispatch(enableDigest({ email: 'sam@example.com', weekday: 3 }));

    expect((await readStoredRecords(services)).queuedDigest).toEqual(buildQueuedDigest());
  });

  it.each([
    { ageMs: WEEK_MS - 1, expected: buildQueuedDigest() },
    { ageMs: WEEK_MS, expected: null },
  ])('lasts under 7 days while offline: $ageMs ms', async ({ ageMs, expected }) => {
    const { services, store } = await launchWithQueue();
    services.network.setConnected(false);
    services.clock.setNow(new Date(Date.parse(buildQueuedDigest().queuedAt) + ageMs));

    await store.dispatch(deliverQueuedDigest());

    expect((await readStoredRecords(services)).queuedDigest).toEqual(expected);
  });
});

it.each([
  ['disabling', disableDigest()],
  ['a new approval', queueDigest(DIGEST_BODY)],
  ['"Delete all data"', deleteAllData()],
  ['a restore', restoreBackup({ tables: { ...EMPTY_SNAPSHOT, household: buildHousehold() } })],
])('a request that completes after %s writes nothing', async (_cause, thunk) => {
  const { services, store } = await launchWithQueue();
  const completeRequest = await startRequest(services, store);
  await store.dispatch(thunk);
  const expectedRecords = await readStoredRecords(services);

  await completeRequest();

  expect(await readStoredRecords(services)).toEqual(expectedRecords);
});

it('does not treat the weeks while the digest was off as missed', async () => {
  const digestSettings = buildDigestSettings({ enabled: false, lastPromptedOn: '2026-11-01' });
  const { store } = await launchWithQueue({ digestSettings, queuedDigest: null });

  await store.dispatch(enableDigest({ email: 'sam@example.com', weekday: 0 }));

  expect(selectIsPromptDue(store.getState())).toBe(false);
});
