import { findNewMilestone } from './milestones';

it.each([
  [2.9, 0, null],
  [3, 0, 3],
  [8, 0, 7],
  [6.9, 3, null],
  [3, 7, null],
  [14, 7, 14],
  [30, 14, null],
])('%d days with %d acknowledged gives %s', (overallDays, acknowledgedDays, expected) => {
  expect(findNewMilestone(overallDays, acknowledgedDays)).toBe(expected);
});
