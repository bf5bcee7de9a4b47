import type { HouseholdMembers } from '@/types/household';

export const TARGET_DAYS = 14;

const ADULT_LITERS = 4;
const CHILD_LITERS = 3;
const PET_LITERS_PER_KG = 0.05;
const UNWEIGHED_PET_LITERS = 1;
const ADULT_KCAL = 2000;
const CHILD_KCAL = 1400;

export interface WaterAndEnergy {
  liters: number;
  kcal: number;
}

export function calculateDailyNeeds({ adults, children, pets }: HouseholdMembers): WaterAndEnergy {
  const petLiters = pets.reduce(
    (total, { weightKg }) =>
      total + (weightKg ? weightKg * PET_LITERS_PER_KG : UNWEIGHED_PET_LITERS),
    0,
  );
  return {
    liters: adults * ADULT_LITERS + children * CHILD_LITERS + petLiters,
    kcal: adults * ADULT_KCAL + children * CHILD_KCAL,
  };
}
