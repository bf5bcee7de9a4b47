import { SECOND_TAP_TIMEOUT_MS } from '@/hooks/useTapToClose';

import { createFakeClock } from '../../../dev/fakes/system';
import { buildOutage } from '../../support/builders';
import { advanceTimers, pressControl, renderApp } from '../../support/renderApp';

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

/** Presses the button `name`, then waits until a tap no longer counts as part of a double tap. */
export async function tapOnce(name) {
  await pressControl(name);
  await advanceTimers(SECOND_TAP_TIMEOUT_MS);
}
