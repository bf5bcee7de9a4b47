/** Countable units, from plural to singular. Items store the plural. */
export const COUNT_UNITS: Readonly<Record<string, string>> = {
  items: 'item',
  bottles: 'bottle',
  cans: 'can',
  jars: 'jar',
  boxes: 'box',
  bags: 'bag',
  packs: 'pack',
  cartons: 'carton',
  pouches: 'pouch',
  jugs: 'jug',
  containers: 'container',
  cases: 'case',
  bars: 'bar',
  loaves: 'loaf',
  servings: 'serving',
  tablets: 'tablet',
  doses: 'dose',
  kits: 'kit',
  rolls: 'roll',
  tubes: 'tube',
  pairs: 'pair',
  sets: 'set',
  canisters: 'canister',
};

export const DEFAULT_UNIT = 'items';

export const LITERS_PER_US_GALLON = 3.785411784;
export const KILOGRAMS_PER_POUND = 0.45359237;

/** Liters in one of each volume unit, by its displayed symbol. All are US measures or metric. */
export const VOLUME_UNITS = {
  L: 1,
  mL: 0.001,
  gal: LITERS_PER_US_GALLON,
  qt: LITERS_PER_US_GALLON / 4,
  'fl oz': LITERS_PER_US_GALLON / 128,
} as const;

/** Grams in one of each weight unit, by its displayed symbol. */
export const WEIGHT_UNITS = {
  g: 1,
  kg: 1000,
  oz: (KILOGRAMS_PER_POUND * 1000) / 16,
  lb: KILOGRAMS_PER_POUND * 1000,
} as const;
