import type { Timestamp } from './primitives';

export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const GOAL_DAYS = [3, 7, 14] as const;
export type GoalDays = (typeof GOAL_DAYS)[number];

export interface Preferences {
  id: number;
  unitSystem: UnitSystem;
  isWeeklyNudgeEnabled: boolean;
  isExpiryReminderEnabled: boolean;
  hasOfferedReminders: boolean;
  lastBackupAt: Timestamp | null;
  shoppingGoalDays: GoalDays;
  /** The highest runway milestone that the user has dismissed; 0 before the first. */
  acknowledgedMilestoneDays: number;
}
