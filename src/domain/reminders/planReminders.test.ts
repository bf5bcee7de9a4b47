import * as fc from 'fast-check';

import { buildFoodItem, TODAY } from '../../../test/support/builders';
import { addCalendarDays, countDaysBetween, toCalendarDate } from '../calendar';
import { planReminders } from './planReminders';

/** 11:00 on Monday 2027-01-11, after that day's reminder time. */
const NOW = new Date(2027, 0, 11, 11);
const HOUR_MS = 3_600_000;
const SUNDAY_DIGEST = { weekday: 0, lastPromptedOn: null };

function buildPlan(overrides = {}) {
  return planReminders({
    now: NOW,
    previousPlan: { delivered: [], scheduled: [] },
    supplies: [],
    isPermitted: true,
    isWeeklyNudgeEnabled: false,
    isExpiryReminderEnabled: true,
    digest: null,
    ...overrides,
  });
}

function buildItems(...expiryDates) {
  return expiryDates.map((expiresOn) => buildFoodItem({ expiresOn }));
}

function buildDeliveredPlan(date) {
  return { delivered: [{ kind: 'nudge', date, expiries: [] }], scheduled: [] };
}

const listDates = (plan) => plan.scheduled.map(({ date }) => date);
const listExpiryDates = (reminder) => reminder.expiries.map(({ expiresOn }) => expiresOn);

describe('expiry reminders', () => {
  it('come exactly 30 days before the expiry', () => {
    expect(listDates(buildPlan({ supplies: buildItems('2027-03-31') }))).toEqual(['2027-03-01']);
  });

  it('combine 30 March, 31 March and 2 April into one on 28 February', () => {
    const plan = buildPlan({ supplies: buildItems('2027-04-02', '2027-03-30', '2027-03-31') });

    expect(listDates(plan)).toEqual(['2027-02-28']);
    expect(listExpiryDates(plan.scheduled[0])).toEqual(['2027-03-30', '2027-03-31', '2027-04-02']);
  });

  it.each([
    { secondExpiry: '2027-04-05', expected: ['2027-02-28'] },
    { secondExpiry: '2027-04-06', expected: ['2027-02-28', '2027-03-07'] },
  ])('cover 6 more days: 30 March and $secondExpiry', ({ secondExpiry, expected }) => {
    const plan = buildPlan({ supplies: buildItems('2027-03-30', secondExpiry) });

    expect(listDates(plan)).toEqual(expected);
  });

  it.each([
    { hour: 9, expected: '2027-01-11' },
    { hour: 10, expected: '2027-01-12' },
  ])('use the next 10:00 for an item entered late at $hour:00', ({ hour, expected }) => {
    const now = new Date(2027, 0, 11, hour);

    expect(listDates(buildPlan({ now, supplies: buildItems('2027-01-25') }))).toEqual([expected]);
  });

  it('wait until 7 days after the last delivery', () => {
    const previousPlan = buildDeliveredPlan('2027-01-10');

    const plan = buildPlan({ previousPlan, supplies: buildItems('2027-02-12') });

    expect(listDates(plan)).toEqual(['2027-01-17']);
  });

  it.each([
    ['used up', { quantity: 0, expiresOn: '2027-03-31' }],
    ['expired', { expiresOn: '2027-01-10' }],
    ['undated', { expiresOn: null }],
  ])('skip an item that is %s', (_description, fields) => {
    expect(buildPlan({ supplies: [buildFoodItem(fields)] }).scheduled).toEqual([]);
  });

  it('are not planned while turned off', () => {
    const supplies = buildItems('2027-03-31');

    expect(buildPlan({ supplies, isExpiryReminderEnabled: false }).scheduled).toEqual([]);
  });

  describe('after a delivery', () => {
    const [item] = buildItems('2027-03-31');
    const delivered = { previousPlan: buildPlan({ supplies: [item] }), now: new Date(2027, 2, 2) };

    it('do not announce the item again', () => {
      expect(buildPlan({ ...delivered, supplies: [item] }).scheduled).toEqual([]);
    });

    it('announce a new item with the same date', () => {
      const supplies = [item, ...buildItems('2027-03-31')];

      expect(listDates(buildPlan({ ...delivered, supplies }))).toEqual(['2027-03-08']);
    });

    it('announce the item again when its date changes', () => {
      const supplies = [{ ...item, expiresOn: '2028-03-31' }];

      expect(listDates(buildPlan({ ...delivered, supplies }))).toEqual(['2028-03-01']);
    });
  });
});

describe('nudges', () => {
  const isWeeklyNudgeEnabled = true;

  it('come weekly, starting in a week', () => {
    const plan = buildPlan({ isWeeklyNudgeEnabled });

    expect(listDates(plan).slice(0, 3)).toEqual(['2027-01-18', '2027-01-25', '2027-02-01']);
  });

  it('keep their dates when planned again on a later day', () => {
    const previousPlan = buildPlan({ isWeeklyNudgeEnabled });

    const plan = buildPlan({ isWeeklyNudgeEnabled, previousPlan, now: new Date(2027, 0, 15) });

    expect(plan).toEqual(previousPlan);
  });

  it('are replaced by an expiry reminder within 7 days', () => {
    const plan = buildPlan({ isWeeklyNudgeEnabled, supplies: buildItems('2027-02-26') });

    expect(plan.scheduled.slice(0, 3)).toMatchObject([
      { kind: 'nudge', date: '2027-01-18' },
      { kind: 'expiry', date: '2027-01-27' },
      { kind: 'nudge', date: '2027-02-03' },
    ]);
  });

  it('do not displace an expiry reminder that is years ahead', () => {
    const plan = buildPlan({ isWeeklyNudgeEnabled, supplies: buildItems('2030-03-31') });

    expect(plan.scheduled.at(-1)).toMatchObject({ kind: 'expiry', date: '2030-03-01' });
  });
});

describe('digest prompts', () => {
  it('come on the chosen weekday', () => {
    const plan = buildPlan({ digest: SUNDAY_DIGEST });

    expect(listDates(plan).slice(0, 2)).toEqual(['2027-01-17', '2027-01-24']);
  });

  it('are the only notifications', () => {
    const supplies = buildItems('2027-03-31');

    const plan = buildPlan({ digest: SUNDAY_DIGEST, isWeeklyNudgeEnabled: true, supplies });

    expect(new Set(plan.scheduled.map(({ kind }) => kind))).toEqual(new Set(['digest']));
  });

  it('announce what expires 30 to 36 days ahead', () => {
    const supplies = buildItems('2027-02-22', '2027-02-23', '2027-03-01', '2027-03-02');

    const [, secondPrompt] = buildPlan({ digest: SUNDAY_DIGEST, supplies }).scheduled;

    expect(listExpiryDates(secondPrompt)).toEqual(['2027-02-23', '2027-03-01']);
  });

  it('skip a weekday that is under 7 days after the last delivery', () => {
    const plan = buildPlan({ digest: SUNDAY_DIGEST, previousPlan: buildDeliveredPlan(TODAY) });

    expect(listDates(plan)[0]).toBe('2027-01-24');
  });

  it('skip today when the app has already shown the prompt', () => {
    const digest = { weekday: 1, lastPromptedOn: TODAY };

    expect(listDates(buildPlan({ digest, now: new Date(2027, 0, 11, 8) }))[0]).toBe('2027-01-18');
  });
});

it('schedules nothing without permission', () => {
  expect(buildPlan({ isWeeklyNudgeEnabled: true, isPermitted: false }).scheduled).toEqual([]);
});

it('ignores a delivery that was recorded under a wrong clock', () => {
  const previousPlan = buildDeliveredPlan('2037-01-11');

  expect(listDates(buildPlan({ isWeeklyNudgeEnabled: true, previousPlan }))[0]).toBe('2027-01-18');
});

it('keeps only the last of the delivered nudges', () => {
  const previousPlan = buildPlan({ isWeeklyNudgeEnabled: true });

  const plan = buildPlan({ previousPlan, now: new Date(2027, 1, 2) });

  expect(plan.delivered).toEqual([{ kind: 'nudge', date: '2027-02-01', expiries: [] }]);
});

describe('for any inputs', () => {
  const suppliesArbitrary = fc
    .array(fc.integer({ min: -10, max: 700 }), { maxLength: 120, size: 'max' })
    .map((offsets) =>
      offsets.map((offset, id) => buildFoodItem({ id, expiresOn: addCalendarDays(TODAY, offset) })),
    );
  const inputsArbitrary = fc.record({
    supplies: suppliesArbitrary,
    isPermitted: fc.constantFrom(true, true, true, false),
    isWeeklyNudgeEnabled: fc.boolean(),
    isExpiryReminderEnabled: fc.boolean(),
    digest: fc.option(
      fc.record({ weekday: fc.integer({ min: 0, max: 6 }), lastPromptedOn: fc.constant(null) }),
      { freq: 2 },
    ),
  });
  const stepArbitrary = fc.record({ elapsedHours: fc.nat(24 * 12), inputs: inputsArbitrary });

  /** The dates of all notifications that fire when the plan is rebuilt at each step. */
  function listFiredDates(steps) {
    const firedDates = [];
    let now = NOW;
    let plan = { delivered: [], scheduled: [] };
    for (const { elapsedHours, inputs } of steps) {
      now = new Date(now.getTime() + elapsedHours * HOUR_MS);
      const lastFiredDate = toCalendarDate(new Date(now.getTime() - 10 * HOUR_MS));
      firedDates.push(...listDates(plan).filter((date) => date <= lastFiredDate));
      plan = buildPlan({ ...inputs, now, previousPlan: plan });
    }
    return [...firedDates, ...listDates(plan)];
  }

  it('keeps notifications at least 7 days apart across rescheduling', () => {
    fc.assert(
      fc.property(fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }), (steps) => {
        const dates = listFiredDates(steps);
        const gaps = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));

        expect(gaps.filter((gap) => gap < 7)).toEqual([]);
      }),
    );
  });

  it('schedules at most 40 notifications', () => {
    fc.assert(fc.property(inputsArbitrary, (inputs) => buildPlan(inputs).scheduled.length <= 40));
  });

  it('returns the same plan when nothing has changed', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const previousPlan = buildPlan(inputs);

        expect(buildPlan({ ...inputs, previousPlan })).toEqual(previousPlan);
      }),
    );
  });
});
