import { z } from 'zod';

import type { Formatter } from '@/domain/formatter';
import { MAX_CAPACITY_WH } from '@/domain/limits';
import { convertCapacityToWh, HOURS_PER_DAY, type Capacity } from '@/domain/power';
import type { PowerLoad, PowerSource } from '@/types/power';

import { createNumberField, nameSchema, positiveAmountSchema } from './fields';

const DEFAULT_VOLTS = 12;

const CHARGE_MESSAGE = 'Enter a whole number from 0 to 100.';
const HOURS_MESSAGE = 'Enter more than 0 and up to 24 hours.';
const LARGE_CAPACITY_MESSAGE = `Enter a capacity of up to ${MAX_CAPACITY_WH.toLocaleString('en-US')} Wh.`;

export type PowerSourceFields = Omit<PowerSource, 'id'>;
export type PowerLoadFields = Omit<PowerLoad, 'id'>;

/** Validates stored values, as in a backup. */
export const powerSourceSchema = z.object({
  name: nameSchema,
  capacityWh: positiveAmountSchema.max(MAX_CAPACITY_WH, LARGE_CAPACITY_MESSAGE),
  chargePct: z.int(CHARGE_MESSAGE).min(0, CHARGE_MESSAGE).max(100, CHARGE_MESSAGE),
}) satisfies z.ZodType<PowerSourceFields>;

/** Validates stored values, as in a backup. */
export const powerLoadSchema = z.object({
  name: nameSchema,
  watts: positiveAmountSchema,
  hoursPerDay: z.number(HOURS_MESSAGE).positive(HOURS_MESSAGE).max(HOURS_PER_DAY, HOURS_MESSAGE),
  essential: z.boolean(),
}) satisfies z.ZodType<PowerLoadFields>;

interface CapacityFormValues {
  unit: Capacity['unit'];
  amount: string;
  volts: string;
}

export interface SourceFormValues {
  name: string;
  capacity: CapacityFormValues;
  chargePct: string;
}

export interface LoadFormValues {
  name: string;
  watts: string;
  hoursPerDay: string;
  essential: boolean;
}

/** `volts` is validated only for Ah, so that its hidden text cannot block a save. */
export function createCapacitySchema(languageTag: string): z.ZodType<Capacity, CapacityFormValues> {
  const numberField = createNumberField(languageTag, positiveAmountSchema);
  return z.discriminatedUnion('unit', [
    z.object({ unit: z.enum(['Wh', 'mAh']), amount: numberField, volts: z.string() }),
    z.object({ unit: z.literal('Ah'), amount: numberField, volts: numberField }),
  ]);
}

export function createChargeFormSchema(
  languageTag: string,
): z.ZodObject<{ chargePct: z.ZodType<number, string> }> {
  return z.object({ chargePct: createNumberField(languageTag, powerSourceSchema.shape.chargePct) });
}

export function createSourceFormSchema(
  languageTag: string,
): z.ZodType<PowerSourceFields, SourceFormValues> {
  const capacityField = createCapacitySchema(languageTag)
    // The key `amount` reports a limit of the converted value at the field that was typed in.
    .transform((capacity) => ({ amount: convertCapacityToWh(capacity) }))
    .pipe(z.object({ amount: powerSourceSchema.shape.capacityWh }));

  return createChargeFormSchema(languageTag)
    .extend({ name: nameSchema, capacity: capacityField })
    .transform(({ name, capacity, chargePct }) => ({
      name,
      capacityWh: capacity.amount,
      chargePct,
    }));
}

export function createLoadFormSchema(
  languageTag: string,
): z.ZodType<PowerLoadFields, LoadFormValues> {
  return powerLoadSchema.extend({
    watts: createNumberField(languageTag, powerLoadSchema.shape.watts),
    hoursPerDay: createNumberField(languageTag, powerLoadSchema.shape.hoursPerDay),
  });
}

export function toSourceFormValues(
  source: PowerSource | undefined,
  { formatInput }: Formatter,
): SourceFormValues {
  return {
    name: source?.name ?? '',
    capacity: {
      unit: 'Wh',
      amount: formatInput(source?.capacityWh ?? null),
      volts: formatInput(DEFAULT_VOLTS),
    },
    chargePct: formatInput(source?.chargePct ?? 100),
  };
}

export function toLoadFormValues(
  load: PowerLoad | undefined,
  { formatInput }: Formatter,
): LoadFormValues {
  return {
    name: load?.name ?? '',
    watts: formatInput(load?.watts ?? null),
    hoursPerDay: formatInput(load?.hoursPerDay ?? null),
    essential: load?.essential ?? true,
  };
}
