import { buildPlan, TODAY } from '../../test/support/builders';
import { createFormatter } from './formatter';
import { describePlanAge } from './planStatus';

const buildPlanUpdatedAt = (localTime: string) =>
  buildPlan({ updatedAt: new Date(localTime).toISOString() });

it.each([
  ['no plan', null, 'Not written yet'],
  ['a whitespace-only plan', buildPlan({ body: ' \n' }), 'Not written yet'],
  ['a plan from today', buildPlanUpdatedAt('2027-01-11T23:59'), 'Updated today'],
  ['a plan from this year', buildPlanUpdatedAt('2027-01-03T10:00'), 'Updated January 3'],
  ['an older plan', buildPlanUpdatedAt('2026-01-03T10:00'), 'Updated January 3, 2026'],
])('describes %s', (_title, plan, expected) => {
  expect(describePlanAge(plan, TODAY, createFormatter('en-US', 'metric'))).toBe(expected);
});
