import type { Timestamp } from './primitives';

export const PET_TYPES = ['dog', 'cat', 'other'] as const;
export type PetType = (typeof PET_TYPES)[number];

export interface Pet {
  type: PetType;
  weightKg: number | null;
}

export interface HouseholdMembers {
  adults: number;
  children: number;
  pets: Pet[];
}

export interface Household extends HouseholdMembers {
  id: number;
  /** The `key` of a bundled `Region`. */
  region: string;
  createdAt: Timestamp;
}
