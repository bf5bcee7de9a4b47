import type { ScreenState } from '../screenStates';

export const states: ScreenState[] = [
  { name: 'startup-corrupt-database', scenario: 'corruptDatabase' },
  { name: 'startup-newer-database', scenario: 'newerDatabase' },
];
