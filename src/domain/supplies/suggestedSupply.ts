import { findCatalogEntry } from '@/content/catalog';
import type { CatalogEntry } from '@/types/content';
import type { UnitSystem } from '@/types/preferences';
import type { CalendarDate } from '@/types/primitives';
import {
  SUPPLY_CATEGORIES,
  type SupplyCategory,
  type SupplyFields,
  type SupplyItem,
} from '@/types/supplies';

import { TARGET_DAYS, type WaterAndEnergy } from '../needs';
import { ceilTo } from '../rounding';
import { convertStockToRunway, sumStock } from '../runway';
import { createCatalogFields, DRINKING_WATER_KEY, getCatalogEntry } from './catalogItems';
import { createBatchFields } from './lines';
import { calculateShortfall } from './targets';
import type { TrackedLine } from './trackedLines';

/** Below this runway, only water and food are suggested. */
const ESSENTIALS_FIRST_DAYS = 3;
/** The step that is suggested for a line that is used daily. */
const DAILY_USE_STEP_DAYS = 7;

/** Inexpensive, energy-dense catalog foods. Those that need no cooking come first. */
const STAPLE_FOOD_KEYS = ['peanut-butter', 'crackers', 'rolled-oats', 'pasta', 'white-rice'];

export interface SuggestionInputs {
  supplies: readonly SupplyItem[];
  trackedLines: readonly TrackedLine[];
  stock: WaterAndEnergy;
  dailyNeeds: WaterAndEnergy;
  today: CalendarDate;
  unitSystem: UnitSystem;
}

export interface SuggestedSupply {
  /** A batch to add, whose quantity is one small step in whole units. */
  fields: SupplyFields;
  /** Null when the suggestion is for water or food as a whole. */
  line: TrackedLine | null;
  /** True when adding `fields` meets the target. */
  isLastStep: boolean;
}

interface Candidate {
  category: SupplyCategory;
  line: TrackedLine | null;
  shortfall: number;
}

function hasLargerShortfall(candidate: Candidate, other: Candidate): boolean {
  if (candidate.shortfall !== other.shortfall) return candidate.shortfall > other.shortfall;
  return SUPPLY_CATEGORIES.indexOf(candidate.category) < SUPPLY_CATEGORIES.indexOf(other.category);
}

function findLargestShortfall({ stock, dailyNeeds, trackedLines }: SuggestionInputs): Candidate {
  const water: Candidate = {
    category: 'water',
    line: null,
    shortfall: calculateShortfall(stock.liters, dailyNeeds.liters * TARGET_DAYS),
  };
  const food: Candidate = {
    category: 'food',
    line: null,
    shortfall: calculateShortfall(stock.kcal, dailyNeeds.kcal * TARGET_DAYS),
  };
  let largest = hasLargerShortfall(food, water) ? food : water;
  if (convertStockToRunway(stock, dailyNeeds).overallDays < ESSENTIALS_FIRST_DAYS) return largest;

  for (const line of trackedLines) {
    const candidate = {
      category: line.head.category,
      line,
      shortfall: calculateShortfall(line.quantity, line.target ?? 0),
    };
    if (hasLargerShortfall(candidate, largest)) largest = candidate;
  }
  return largest;
}

/** Repeated suggestions rotate through the staples instead of naming one food each time. */
function findLeastStockedStaple({ supplies, today }: SuggestionInputs): CatalogEntry {
  const foods = supplies.filter((item) => item.kcalPerUnit !== null);
  const staples = STAPLE_FOOD_KEYS.map((key) => ({
    key,
    kcal: sumStock(
      foods.filter((item) => item.catalogKey === key),
      today,
    ).kcal,
  }));
  return getCatalogEntry(
    staples.reduce((least, staple) => (staple.kcal < least.kcal ? staple : least)).key,
  );
}

/** One day of water or food, or the rest of the 14 days when less is missing. */
function createDailyStep(category: SupplyCategory, inputs: SuggestionInputs): SupplyFields {
  const isWater = category === 'water';
  const entry = isWater ? getCatalogEntry(DRINKING_WATER_KEY) : findLeastStockedStaple(inputs);
  const oneUnit = createCatalogFields(entry, 1, inputs.unitSystem);
  const measure = isWater ? 'liters' : 'kcal';
  const dailyNeed = inputs.dailyNeeds[measure];
  const step = Math.min(dailyNeed, dailyNeed * TARGET_DAYS - inputs.stock[measure]);
  return { ...oneUnit, quantity: ceilTo(step / sumStock([oneUnit], inputs.today)[measure]) };
}

/** The number of units in which `line` is usually bought. */
export function getPackageQty({
  catalogKey,
  unit,
}: Pick<SupplyFields, 'catalogKey' | 'unit'>): number {
  const entry = findCatalogEntry(catalogKey);
  return entry?.unit === unit ? entry.packageQty : 1;
}

function createLineStep({ head, quantity, target, usePerDay }: TrackedLine): SupplyFields {
  const step = Math.max(getPackageQty(head), (usePerDay ?? 0) * DAILY_USE_STEP_DAYS);
  return createBatchFields(head, ceilTo(Math.min(step, (target ?? 0) - quantity)));
}

/** What to add next. Null when every target is met. */
export function findSuggestedSupply(inputs: SuggestionInputs): SuggestedSupply | null {
  const { category, line, shortfall } = findLargestShortfall(inputs);
  if (shortfall <= 0) return null;
  if (!line)
    return {
      line,
      fields: createDailyStep(category, inputs),
      isLastStep: shortfall * TARGET_DAYS <= 1,
    };

  const fields = createLineStep(line);
  return { line, fields, isLastStep: line.quantity + fields.quantity >= (line.target ?? 0) };
}
