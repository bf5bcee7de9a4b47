import type { BagTemplateKey } from './bags';
import type { PetType } from './household';
import type { UnitSystem } from './preferences';
import type { SupplyCategory } from './supplies';

export interface CatalogEntry {
  key: string;
  name: string;
  category: SupplyCategory;
  /** A plural noun from `COUNT_UNITS`, or a measure such as `L`. */
  unit: string;
  litersPerUnit: number | null;
  kcalPerUnit: number | null;
  /** The number of units in the usual retail package. */
  packageQty: number;
  aliases: string[];
  /** Shown on the first page of Quick add. */
  isCommon: boolean;
  /** The source of `kcalPerUnit`: a USDA SR Legacy row and the weight of one unit on its basis. */
  usda?: { ndbNumber: string; kcalPer100g: number; gramsPerUnit: number; basis: string };
}

/** A given `catalogKey` has the same `perPersonPerDay` in every pack. */
export type PackLine = { catalogKey: string } & (
  { perPersonPerDay: number } | { fixedQty: number }
);

export interface StarterPack {
  key: string;
  name: string;
  description: string;
  items: PackLine[];
}

/** Lines offered in addition to any pack when the household has such a member. */
export type MemberPackLines = Record<'children' | PetType, PackLine[]>;

export interface EmergencyNumber {
  label: string;
  phone: string;
}

export interface Region {
  key: string;
  name: string;
  /** The heading that the region is listed under. */
  group: string;
  /** ISO 3166-1 alpha-2 codes of the phone locales that suggest this region. */
  countryCodes: string[];
  packKey: string;
  unitSystem: UnitSystem;
  emergencyNumbers: EmergencyNumber[];
}

export interface BagTemplate {
  template: Exclude<BagTemplateKey, 'blank'>;
  name: string;
  description: string;
  items: { name: string; qty: number }[];
}

export interface SourcePreset {
  name: string;
  capacityWh: number;
}

export interface LoadPreset {
  name: string;
  /** Running watts, without start-up surge. */
  watts: number;
  hoursPerDay: number;
  /** True when the editor must tell the user to check the device's label. */
  isMedical: boolean;
}

export type Appliance = 'fridge' | 'freezer';

export type FoodAdvice = 'keep' | 'discard' | 'depends';

/** `name` is unique per `appliance`; the same name can occur under both appliances. */
export interface FoodGuidance {
  name: string;
  aliases: string[];
  appliance: Appliance;
  /** Applies under the appliance's entry in `FOOD_GUIDANCE_CONDITIONS`. */
  advice: FoodAdvice;
  detail: string;
}

export interface SafetyNote {
  key: string;
  title: string;
  body: string;
  /** The name of the organization whose advice `body` summarizes. */
  source: string;
}
