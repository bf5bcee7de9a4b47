import type { PowerLoad, PowerSource } from '@/types/power';

import { roundTo } from './rounding';

export const POWER_GOAL_HOURS = 24;
/** A source below this charge is worth charging. */
export const LOW_CHARGE_PCT = 30;
export const HOURS_PER_DAY = 24;
/** The nominal voltage of a lithium cell, at which power banks state their mAh. */
export const CELL_VOLTS = 3.7;
export const CONVERSION_EFFICIENCY = 0.85;

/** From this value up, a capacity typed as Wh is more likely a power bank's mAh. */
const LIKELY_MAH_THRESHOLD = 5000;

type StoredEnergy = Pick<PowerSource, 'capacityWh' | 'chargePct'>;
type PowerDraw = Pick<PowerLoad, 'watts' | 'hoursPerDay' | 'essential'>;

export type Capacity =
  { unit: 'Wh' | 'mAh'; amount: number } | { unit: 'Ah'; amount: number; volts: number };

export interface LargestLoad {
  load: PowerLoad;
  /** Its share of the daily energy of all essential loads, from 0 to 1. */
  share: number;
  /** The runway of the other essential loads. */
  hoursWithout: number;
}

export function convertCapacityToWh(capacity: Capacity): number {
  switch (capacity.unit) {
    case 'Wh':
      return capacity.amount;
    case 'mAh':
      return roundTo((capacity.amount / 1000) * CELL_VOLTS, 6);
    case 'Ah':
      return roundTo(capacity.amount * capacity.volts, 6);
  }
}

export function isLikelyMah({ unit, amount }: Capacity): boolean {
  return unit === 'Wh' && amount >= LIKELY_MAH_THRESHOLD;
}

function calculateUsableWh(sources: readonly StoredEnergy[]): number {
  return sources.reduce(
    (total, { capacityWh, chargePct }) =>
      total + capacityWh * (chargePct / 100) * CONVERSION_EFFICIENCY,
    0,
  );
}

/** The energy that the essential loads among `loads` use in a day. */
function calculateDailyWh(loads: readonly PowerDraw[]): number {
  return loads
    .filter((load) => load.essential)
    .reduce((total, load) => total + load.watts * load.hoursPerDay, 0);
}

/** Hours at the average draw over a day, not rounded. Null without an essential load. */
export function calculatePowerHours(
  sources: readonly StoredEnergy[],
  loads: readonly PowerDraw[],
): number | null {
  const dailyWh = calculateDailyWh(loads);
  return dailyWh === 0 ? null : (calculateUsableWh(sources) / dailyWh) * HOURS_PER_DAY;
}

/** Hours with every essential load on at once, not rounded. Null without an essential load. */
export function calculatePeakLoadHours(
  sources: readonly StoredEnergy[],
  loads: readonly PowerDraw[],
): number | null {
  const continuousLoads = loads.map((load) => ({ ...load, hoursPerDay: HOURS_PER_DAY }));
  return calculatePowerHours(sources, continuousLoads);
}

/** The essential load with the most daily energy. Null when there is no other to compare with. */
export function findLargestLoad(
  sources: readonly StoredEnergy[],
  loads: readonly PowerLoad[],
): LargestLoad | null {
  const [load, ...otherLoads] = [...loads].sort(
    (first, second) => calculateDailyWh([second]) - calculateDailyWh([first]),
  );
  const hoursWithout = calculatePowerHours(sources, otherLoads);
  if (!load || hoursWithout === null) return null;
  return { load, share: calculateDailyWh([load]) / calculateDailyWh(loads), hoursWithout };
}
