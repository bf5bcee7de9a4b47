import { COUNT_UNITS, DEFAULT_UNIT, VOLUME_UNITS, WEIGHT_UNITS } from '@/content/units';

/** Lowercase spellings of each stored unit, besides the unit itself and its singular. */
const UNIT_SYNONYMS: Record<string, string[]> = {
  L: ['liter', 'liters', 'litre', 'litres', 'ltr', 'ltrs', 'lt'],
  mL: ['milliliter', 'milliliters', 'millilitre', 'millilitres'],
  gal: ['gallon', 'gallons', 'gals'],
  qt: ['quart', 'quarts', 'qts'],
  'fl oz': ['floz', 'fluid ounce', 'fluid ounces'],
  g: ['gram', 'grams', 'gramme', 'grammes'],
  kg: ['kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'],
  oz: ['ounce', 'ounces'],
  lb: ['lbs', 'pound', 'pounds'],
  cans: ['tin', 'tins'],
  items: ['each', 'ea', 'pc', 'pcs'],
};

const STORED_UNITS = [COUNT_UNITS, VOLUME_UNITS, WEIGHT_UNITS].flatMap(Object.keys);
const UNITS_BY_SPELLING = new Map(
  STORED_UNITS.flatMap((unit) =>
    [unit.toLowerCase(), COUNT_UNITS[unit], ...(UNIT_SYNONYMS[unit] ?? [])].map(
      (spelling) => [spelling, unit] as const,
    ),
  ),
);
const LITERS_BY_UNIT = new Map<string, number>(Object.entries(VOLUME_UNITS));
const GRAMS_BY_UNIT = new Map<string, number>(Object.entries(WEIGHT_UNITS));

/** The stored form of a known unit, such as "L" for "litres". Null for any other text. */
export function findKnownUnit(typed: string): string | null {
  const spelling = typed
    .toLowerCase()
    .replace(/[.\s]+/g, ' ')
    .trim();
  return UNITS_BY_SPELLING.get(spelling) ?? null;
}

/** The stored form of a known unit. Other units are only trimmed. */
export function normalizeUnit(typed: string): string {
  return findKnownUnit(typed) ?? typed.trim();
}

/** Accepts any known spelling. Null when `unit` is not a volume. */
export function getLitersPerVolumeUnit(unit: string): number | null {
  return LITERS_BY_UNIT.get(normalizeUnit(unit)) ?? null;
}

/** Accepts any known spelling. Null when `unit` is not a weight. */
export function getGramsPerWeightUnit(unit: string): number | null {
  return GRAMS_BY_UNIT.get(normalizeUnit(unit)) ?? null;
}

/** True for a stored unit of volume or weight. */
export function isMeasureUnit(unit: string): boolean {
  return LITERS_BY_UNIT.has(unit) || GRAMS_BY_UNIT.has(unit);
}

/**
 * Whether the liters and calories in one `unit` also hold for one `newUnit`. They do when the new
 * unit only names what the default unit counted; the calories in a bag are not those in a gram.
 */
export function canKeepFactors(unit: string, newUnit: string): boolean {
  return newUnit === unit || (unit === DEFAULT_UNIT && !isMeasureUnit(newUnit));
}
