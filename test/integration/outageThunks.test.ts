import { selectOpenOutage } from '@/redux/selectors/outageSelectors';
import {
  endOutage,
  logFridgeOpening,
  moveOutageStartEarlier,
  reopenOutage,
  setFreezerFull,
  setOutageStart,
  startOutage,
  undoFridgeOpening,
} from '@/redux/thunks/outageThunks';

import { buildOutage } from '../support/builders';
import { createSeededServices, launchStore, readStoredRecords } from '../support/testServices';

const toTimestamp = (time) => new Date(`2027-01-11T${time}`).toISOString();

/** The clock reads 10:00. */
async function launchWithOutages(...outages) {
  const services = await createSeededServices({ outages });
  const { dispatch, getState } = await launchStore(services);
  return { services, dispatch, getOpenOutage: () => selectOpenOutage(getState()) };
}

it('starts one outage on concurrent calls', async () => {
  const { services, dispatch } = await launchWithOutages();

  await Promise.all([dispatch(startOutage()), dispatch(startOutage())]);

  expect((await readStoredRecords(services)).outages).toHaveLength(1);
});

it('counts each of two concurrent openings', async () => {
  const { dispatch, getOpenOutage } = await launchWithOutages(buildOutage());

  await Promise.all([dispatch(logFridgeOpening()), dispatch(logFridgeOpening())]);

  expect(getOpenOutage().fridgeOpenedCount).toBe(2);
});

it('keeps the opening count at zero or above', async () => {
  const { dispatch, getOpenOutage } = await launchWithOutages(buildOutage());

  await dispatch(undoFridgeOpening());

  expect(getOpenOutage().fridgeOpenedCount).toBe(0);
});

it('starts the next outage with a full freezer', async () => {
  const { dispatch, getOpenOutage } = await launchWithOutages(buildOutage());
  await dispatch(setFreezerFull(false));
  await dispatch(endOutage());

  await dispatch(startOutage());

  expect(getOpenOutage().isFreezerFull).toBe(true);
});

it('stores a future start as the current time', async () => {
  const outage = buildOutage({ startedAt: toTimestamp('09:00') });
  const { dispatch, getOpenOutage } = await launchWithOutages(outage);

  await dispatch(setOutageStart(new Date(toTimestamp('11:00'))));

  expect(getOpenOutage().startedAt).toBe(toTimestamp('10:00'));
});

it('moves the start from the current time when the clock is before the start', async () => {
  const outage = buildOutage({ startedAt: toTimestamp('15:00') });
  const { dispatch, getOpenOutage } = await launchWithOutages(outage);

  await dispatch(moveOutageStartEarlier(30));

  expect(getOpenOutage().startedAt).toBe(toTimestamp('09:30'));
});

it('ends a newer outage when an earlier one is reopened', async () => {
  const endedOutage = buildOutage({ endedAt: toTimestamp('10:00') });
  const { services, dispatch } = await launchWithOutages(endedOutage, buildOutage());

  await dispatch(reopenOutage(endedOutage.id));

  const { outages } = await readStoredRecords(services);
  expect(outages.filter(({ endedAt }) => endedAt === null)).toEqual([
    { ...endedOutage, endedAt: null },
  ]);
});

it('does not reopen a deleted outage', async () => {
  const { dispatch, getOpenOutage } = await launchWithOutages();

  await dispatch(reopenOutage(1));

  expect(getOpenOutage()).toBeUndefined();
});
