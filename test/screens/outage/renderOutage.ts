import { createFakeClock } from '../../../dev/fakes/system';
import { buildOutage } from '../../support/builders';
import { renderApp } from '../../support/renderApp';

export const HOUR_MS = 3_600_000;

/** Launches the app in Outage Mode. `start` and `now` are local times on 2027-01-11. */
export function renderOutage({
  start = '10:00',
  now = '10:00',
  outageFields = {},
  records = {},
  overrides = {},
} = {}) {
  const startedAt = new Date(`2027-01-11T${start}`).toISOString();
  return renderApp(
    { outages: [buildOutage({ startedAt, ...outageFields })], ...records },
    { clock: createFakeClock(new Date(`2027-01-11T${now}`)), ...overrides },
  );
}
