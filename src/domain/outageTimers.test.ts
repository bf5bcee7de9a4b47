import * as fc from 'fast-check';

import { buildOutage, TIMESTAMP } from '../../test/support/builders';
import {
  calculateRemainingSeconds,
  calculateTickDelayMs,
  getTimerLengthSeconds,
} from './outageTimers';

const HOUR_SECONDS = 3600;
const HOUR_MS = 3_600_000;

const addToStart = (elapsedMs) => new Date(Date.parse(TIMESTAMP) + elapsedMs);

describe('calculateRemainingSeconds', () => {
  it.each([
    ['fridge', {}, 0, 4],
    ['freezer', {}, 0, 48],
    ['freezer', { isFreezerFull: false }, 0, 24],
    ['fridge', { fridgeOpenedCount: 2 }, 1, 2.5],
    ['freezer', { fridgeOpenedCount: 2 }, 1, 47],
    ['fridge', {}, 6, 0],
    ['freezer', {}, 6, 42],
  ])('for the %s with %j after %d h is %d h', (appliance, fields, elapsedHours, expectedHours) => {
    const now = addToStart(elapsedHours * HOUR_MS);

    const remainingSeconds = calculateRemainingSeconds(buildOutage(fields), appliance, now);

    expect(remainingSeconds).toBe(expectedHours * HOUR_SECONDS);
  });

  it('rounds up', () => {
    expect(calculateRemainingSeconds(buildOutage(), 'fridge', addToStart(999))).toBe(
      4 * HOUR_SECONDS,
    );
  });

  it('subtracts openings while the clock is before the start', () => {
    const outage = buildOutage({ fridgeOpenedCount: 2 });

    expect(calculateRemainingSeconds(outage, 'fridge', addToStart(-HOUR_MS))).toBe(
      3.5 * HOUR_SECONDS,
    );
  });

  it('counts elapsed time across a daylight-saving change', () => {
    const outage = buildOutage({ startedAt: new Date('2027-03-14T01:30-05:00').toISOString() });

    expect(calculateRemainingSeconds(outage, 'fridge', new Date('2027-03-14T03:30-04:00'))).toBe(
      3 * HOUR_SECONDS,
    );
  });

  it('stays between zero and the full length', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('fridge', 'freezer'),
        fc.record({ fridgeOpenedCount: fc.nat(40), isFreezerFull: fc.boolean() }),
        fc.integer({ min: -100 * HOUR_MS, max: 100 * HOUR_MS }),
        (appliance, fields, elapsedMs) => {
          const outage = buildOutage(fields);

          const seconds = calculateRemainingSeconds(outage, appliance, addToStart(elapsedMs));

          expect(seconds).toBeGreaterThanOrEqual(0);
          expect(seconds).toBeLessThanOrEqual(getTimerLengthSeconds(outage, appliance));
        },
      ),
    );
  });
});

describe('calculateTickDelayMs', () => {
  it.each([
    [0, 1000],
    [5250, 750],
    [-250, 1000],
  ])('after %d ms is %d ms', (elapsedMs, expectedDelayMs) => {
    expect(calculateTickDelayMs(buildOutage(), addToStart(elapsedMs))).toBe(expectedDelayMs);
  });
});
