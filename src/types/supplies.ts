import type { CalendarDate, Timestamp } from './primitives';

/** In display order, which also breaks ties between suggestions. */
export const SUPPLY_CATEGORIES = ['water', 'food', 'medical', 'light', 'hygiene', 'other'] as const;
export type SupplyCategory = (typeof SUPPLY_CATEGORIES)[number];

/** One batch. Batches with the same category, name, unit and per-unit factors form one line. */
export interface SupplyItem {
  id: number;
  name: string;
  category: SupplyCategory;
  quantity: number;
  unit: string;
  litersPerUnit: number | null;
  kcalPerUnit: number | null;
  expiresOn: CalendarDate | null;
  targetQty: number | null;
  /** True when the user typed or cleared `targetQty`; a household change then leaves it as is. */
  hasCustomTarget: boolean;
  fromPack: boolean;
  catalogKey: string | null;
  dailyUse: number | null;
  storageLocation: string | null;
  note: string | null;
  updatedAt: Timestamp;
}

/** The fields of a `SupplyItem` that do not come from the database or the clock. */
export type SupplyFields = Omit<SupplyItem, 'id' | 'updatedAt'>;

/** The fields that the user enters in the supply editor. */
export type SupplyInput = Omit<SupplyFields, 'fromPack' | 'catalogKey' | 'hasCustomTarget'>;

export type LineFilter = 'all' | 'expiring' | 'belowTarget';
