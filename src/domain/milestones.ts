import { GOAL_DAYS, type GoalDays } from '@/types/preferences';

/** The highest milestone that `overallDays` reaches; null when it has been acknowledged. */
export function findNewMilestone(overallDays: number, acknowledgedDays: number): GoalDays | null {
  return GOAL_DAYS.filter((days) => days > acknowledgedDays && days <= overallDays).at(-1) ?? null;
}

/** Null for the last goal. */
export function findNextGoal(goalDays: GoalDays): GoalDays | null {
  return GOAL_DAYS.find((days) => days > goalDays) ?? null;
}
