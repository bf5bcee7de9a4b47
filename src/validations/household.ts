import { z } from 'zod';

import { REGIONS } from '@/content/regions';
import { KILOGRAMS_PER_POUND } from '@/content/units';
import type { Formatter } from '@/domain/formatter';
import { MAX_MEMBER_COUNT } from '@/domain/limits';
import { roundTo } from '@/domain/rounding';
import { PET_TYPES, type Household, type HouseholdMembers, type Pet } from '@/types/household';
import type { UnitSystem } from '@/types/preferences';

import { createOptionalNumberField, positiveAmountSchema, timestampSchema } from './fields';

const memberCountSchema = z.int().min(0).max(MAX_MEMBER_COUNT);

const membersShape = { adults: memberCountSchema.min(1), children: memberCountSchema };

function hasAllowedPetCounts(pets: readonly Pick<Pet, 'type'>[]): boolean {
  return PET_TYPES.every(
    (type) => pets.filter((pet) => pet.type === type).length <= MAX_MEMBER_COUNT,
  );
}

/** Validates stored values, as in a backup. */
export const householdSchema = z.object({
  ...membersShape,
  pets: z
    .array(z.object({ type: z.enum(PET_TYPES), weightKg: positiveAmountSchema.nullable() }))
    .refine(hasAllowedPetCounts, `A household can have up to ${MAX_MEMBER_COUNT} pets of a kind.`),
  region: z
    .string()
    .refine((key) => REGIONS.some((region) => region.key === key), 'This region is not known.'),
  createdAt: timestampSchema,
}) satisfies z.ZodType<Omit<Household, 'id'>>;

export interface HouseholdFormValues {
  adults: number;
  children: number;
  /** `weight` is in pounds with US units, and in kilograms otherwise. */
  pets: { type: Pet['type']; weight: string }[];
}

function getKilogramsPerUnit(unitSystem: UnitSystem): number {
  return unitSystem === 'us' ? KILOGRAMS_PER_POUND : 1;
}

function convertToShownWeight(weightKg: number | null, unitSystem: UnitSystem): number | null {
  return weightKg === null ? null : roundTo(weightKg / getKilogramsPerUnit(unitSystem), 2);
}

/** A weight that is shown rounded and left as it is keeps its exact value from `storedPets`. */
export function createHouseholdFormSchema(
  { languageTag, unitSystem }: Formatter,
  storedPets: readonly Pet[] = [],
): z.ZodType<HouseholdMembers, HouseholdFormValues> {
  const petSchema = z
    .object({
      type: z.enum(PET_TYPES),
      weight: createOptionalNumberField(languageTag, positiveAmountSchema),
    })
    .transform(({ type, weight }) => {
      if (weight === null) return { type, weightKg: null };
      const storedPet = storedPets.find(
        (pet) => convertToShownWeight(pet.weightKg, unitSystem) === weight,
      );
      return { type, weightKg: storedPet?.weightKg ?? weight * getKilogramsPerUnit(unitSystem) };
    });
  return z.object({ ...membersShape, pets: z.array(petSchema) });
}

export function toHouseholdFormValues(
  { adults, children, pets }: HouseholdMembers,
  formatter: Formatter,
): HouseholdFormValues {
  return {
    adults,
    children,
    pets: pets.map(({ type, weightKg }) => ({
      type,
      weight: formatter.formatInput(convertToShownWeight(weightKg, formatter.unitSystem)),
    })),
  };
}
