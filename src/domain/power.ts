import type { PowerLoad, PowerSource } from '@/types/power';

export const POWER_GOAL_HOURS = 24;
/** A source below this charge is worth charging. */
export const LOW_CHARGE_PCT = 30;

const HOURS_PER_DAY = 24;
const CONVERSION_EFFICIENCY = 0.85;

export function calculateUsableWh(sources: readonly PowerSource[]): number {
  return sources.reduce(
    (total, { capacityWh, chargePct }) =>
      total + capacityWh * (chargePct / 100) * CONVERSION_EFFICIENCY,
    0,
  );
}

/** Hours at the average draw over a day, not rounded. Null without an essential load. */
export function calculatePowerHours(
  sources: readonly PowerSource[],
  loads: readonly PowerLoad[],
): number | null {
  const dailyWh = loads
    .filter((load) => load.essential)
    .reduce((total, load) => total + load.watts * load.hoursPerDay, 0);
  return dailyWh === 0 ? null : calculateUsableWh(sources) / (dailyWh / HOURS_PER_DAY);
}
