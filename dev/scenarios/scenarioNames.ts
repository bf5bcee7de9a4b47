export const SCENARIO_NAMES = [
  'fresh',
  'empty',
  'family',
  'outage',
  'longNames',
  'large',
  'corruptDatabase',
  'newerDatabase',
] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];
