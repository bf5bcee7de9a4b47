import { z } from 'zod';

import { MAX_CAPACITY_WH } from '@/domain/limits';
import type { PowerLoad, PowerSource } from '@/types/power';

import { nameSchema, positiveAmountSchema } from './fields';

const CHARGE_MESSAGE = 'Enter a whole number from 0 to 100.';
const HOURS_MESSAGE = 'Enter more than 0 and up to 24 hours.';
const LARGE_CAPACITY_MESSAGE = `Enter up to ${MAX_CAPACITY_WH.toLocaleString('en-US')} Wh.`;

/** Validates stored values, as in a backup. */
export const powerSourceSchema = z.object({
  name: nameSchema,
  capacityWh: positiveAmountSchema.max(MAX_CAPACITY_WH, LARGE_CAPACITY_MESSAGE),
  chargePct: z.int(CHARGE_MESSAGE).min(0, CHARGE_MESSAGE).max(100, CHARGE_MESSAGE),
}) satisfies z.ZodType<Omit<PowerSource, 'id'>>;

/** Validates stored values, as in a backup. */
export const powerLoadSchema = z.object({
  name: nameSchema,
  watts: positiveAmountSchema,
  hoursPerDay: z.number(HOURS_MESSAGE).positive(HOURS_MESSAGE).max(24, HOURS_MESSAGE),
  essential: z.boolean(),
}) satisfies z.ZodType<Omit<PowerLoad, 'id'>>;
