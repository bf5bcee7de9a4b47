import { findCatalogEntry } from '@/content/catalog';
import { MEMBER_PACK_LINES, STARTER_PACKS } from '@/content/starterPacks';
import type { HouseholdMembers } from '@/types/household';

import { TARGET_DAYS } from '../needs';
import { roundTo } from '../rounding';
import { DRINKING_WATER_KEY } from './catalogItems';
import type { LineFields } from './lines';

/** Keyed by catalog key, so that a line keeps its rate after a region change. */
const PER_PERSON_RATES = new Map(
  [
    ...STARTER_PACKS.flatMap((pack) => pack.items),
    ...Object.values(MEMBER_PACK_LINES).flat(),
  ].flatMap((line) =>
    'perPersonPerDay' in line ? [[line.catalogKey, line.perPersonPerDay] as const] : [],
  ),
);

/** The pack's water line, whose target all unexpired water counts toward. */
export function isPackWaterLine(line: LineFields): boolean {
  return line.fromPack && line.catalogKey === DRINKING_WATER_KEY;
}

/** The units a day that a per-person pack line assumes. Null for any other line. */
function getPackUsePerDay(line: LineFields, household: HouseholdMembers): number | null {
  const rate = line.fromPack && PER_PERSON_RATES.get(line.catalogKey ?? '');
  if (!rate) return null;

  const householdRate = rate * (household.adults + household.children);
  if (isPackWaterLine(line)) return line.litersPerUnit ? householdRate / line.litersPerUnit : null;
  // The rate is in the catalog's unit and cannot be converted to another one.
  return line.unit === findCatalogEntry(line.catalogKey)?.unit ? householdRate : null;
}

/** Null for equipment and other lines that are not used daily. */
export function getUsePerDay(line: LineFields, household: HouseholdMembers): number | null {
  return line.dailyUse ?? getPackUsePerDay(line, household);
}

/** A typed daily use replaces a pack's general target, but not a target that was typed too. */
export function isTargetFromDailyUse(line: LineFields): boolean {
  return line.dailyUse !== null && line.fromPack && !line.hasCustomTarget;
}

/** The value to store in `targetQty`: recomputed for a per-person pack line, unless it was typed. */
export function calculateStoredTarget(
  line: LineFields,
  household: HouseholdMembers,
): number | null {
  if (line.hasCustomTarget) return line.targetQty;
  if (isTargetFromDailyUse(line)) return null;
  const usePerDay = getPackUsePerDay(line, household);
  if (usePerDay !== null) return roundTo(usePerDay * TARGET_DAYS, 2);
  // A pack's target of 1 bag does not become 1 lb.
  const packUnit = line.fromPack ? findCatalogEntry(line.catalogKey)?.unit : undefined;
  return packUnit === undefined || packUnit === line.unit ? line.targetQty : null;
}

/** The stored target, or 14 days of the daily use. */
export function getTarget({ targetQty, dailyUse }: LineFields): number | null {
  return targetQty ?? (dailyUse === null ? null : dailyUse * TARGET_DAYS);
}

/** 1 − held ÷ target, without floating-point error; 0 or less when the target is met. */
export function calculateShortfall(held: number, target: number): number {
  return target > 0 ? roundTo(1 - held / target, 9) : 0;
}
