import type { Appliance } from '@/types/content';
import type { Outage } from '@/types/outage';

export const FRIDGE_HOURS = 4;
export const FULL_FREEZER_HOURS = 48;
export const HALF_FULL_FREEZER_HOURS = 24;
export const MINUTES_PER_FRIDGE_OPENING = 15;

const SECONDS_PER_HOUR = 3600;

export function getTimerLengthSeconds(outage: Outage, appliance: Appliance): number {
  if (appliance === 'fridge') return FRIDGE_HOURS * SECONDS_PER_HOUR;
  return (outage.isFreezerFull ? FULL_FREEZER_HOURS : HALF_FULL_FREEZER_HOURS) * SECONDS_PER_HOUR;
}

/** The instant at which the timer reaches zero. Each fridge opening moves the fridge's earlier. */
export function calculateDeadline(outage: Outage, appliance: Appliance): Date {
  const openingCount = appliance === 'fridge' ? outage.fridgeOpenedCount : 0;
  const durationSeconds =
    getTimerLengthSeconds(outage, appliance) - openingCount * MINUTES_PER_FRIDGE_OPENING * 60;
  return new Date(Date.parse(outage.startedAt) + durationSeconds * 1000);
}

/** Rounded up, and never negative. A `now` before `startedAt` counts as `startedAt`. */
export function calculateRemainingSeconds(outage: Outage, appliance: Appliance, now: Date): number {
  const nowMs = Math.max(now.getTime(), Date.parse(outage.startedAt));
  const remainingMs = calculateDeadline(outage, appliance).getTime() - nowMs;
  return Math.max(0, Math.ceil(remainingMs / 1000));
}

/** The time from `now` to the next whole second since `startedAt`, from 1 to 1,000 ms. */
export function calculateTickDelayMs(outage: Outage, now: Date): number {
  const elapsedMs = Math.max(0, now.getTime() - Date.parse(outage.startedAt));
  return 1000 - (elapsedMs % 1000);
}
