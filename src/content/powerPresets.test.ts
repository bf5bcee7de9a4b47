import { z } from 'zod';

import { MAX_CAPACITY_WH, MAX_NAME_LENGTH } from '@/domain/limits';

import { LOAD_PRESETS, SOURCE_PRESETS } from './powerPresets';
import powerPresetsJson from './powerPresets.json';

const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

const fileSchema = z.strictObject({
  sources: z
    .array(
      z.strictObject({ name: nameSchema, capacityWh: z.number().positive().max(MAX_CAPACITY_WH) }),
    )
    .min(1),
  loads: z.array(
    z.strictObject({
      name: nameSchema,
      watts: z.number().positive(),
      hoursPerDay: z.number().positive().max(24),
      isMedical: z.boolean(),
    }),
  ),
});

describe('power presets', () => {
  it('match the schema', () => {
    expect(fileSchema.safeParse(powerPresetsJson).error).toBeUndefined();
  });

  it('have unique names', () => {
    const names = [...SOURCE_PRESETS, ...LOAD_PRESETS].map((preset) => preset.name);

    expect(names).toEqual([...new Set(names)]);
  });

  it('include at least 24 loads', () => {
    expect(LOAD_PRESETS.length).toBeGreaterThanOrEqual(24);
  });

  it('set isMedical on exactly the medical devices', () => {
    expect(LOAD_PRESETS.filter((load) => load.isMedical)).toEqual(
      LOAD_PRESETS.filter((load) => /CPAP|oxygen|Nebulizer|Mobility/.test(load.name)),
    );
  });

  it('use the compressor running time for the fridge', () => {
    expect(LOAD_PRESETS.find((load) => load.name === 'Fridge')?.hoursPerDay).toBe(8);
  });
});
