import type { Appliance, FoodGuidance, SafetyNote } from '@/types/content';

import foodSafetyJson from './foodSafety.json';

/** In display order. `foodSafety.test.ts` validates the cast. */
export const FOOD_GUIDANCE = foodSafetyJson.foods as readonly FoodGuidance[];

/** The time and temperature at which each appliance's `FOOD_GUIDANCE` rows apply. */
export const FOOD_GUIDANCE_CONDITIONS: Readonly<Record<Appliance, string>> =
  foodSafetyJson.conditions;

/** Applies to every `FOOD_GUIDANCE` row and to food that the list omits. */
export const FOOD_GENERAL_ADVICE: string = foodSafetyJson.generalAdvice;

export const FOOD_GUIDANCE_SOURCE: string = foodSafetyJson.source;

export const SAFETY_NOTES: readonly SafetyNote[] = foodSafetyJson.notes;
