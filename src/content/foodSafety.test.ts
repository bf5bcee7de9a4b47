import { z } from 'zod';

import { FOOD_GUIDANCE, SAFETY_NOTES } from './foodSafety';
import foodSafetyJson from './foodSafety.json';

const textSchema = z.string().min(1);
const applianceSchema = z.enum(['fridge', 'freezer']);

const fileSchema = z.strictObject({
  source: textSchema,
  conditions: z.record(applianceSchema, textSchema),
  generalAdvice: textSchema,
  foods: z.array(
    z.strictObject({
      name: textSchema,
      aliases: z.array(textSchema),
      appliance: applianceSchema,
      advice: z.enum(['keep', 'discard', 'depends']),
      detail: textSchema,
    }),
  ),
  notes: z.array(
    z.strictObject({ key: textSchema, title: textSchema, body: textSchema, source: textSchema }),
  ),
});

describe('foodSafety.json', () => {
  const fileText = JSON.stringify(foodSafetyJson);

  it('matches the schema', () => {
    expect(fileSchema.safeParse(foodSafetyJson).error).toBeUndefined();
  });

  it('does not contain the word "safe"', () => {
    expect(fileText).not.toMatch(/\bsafe(ly)?\b/i);
  });

  it('gives no bleach dose', () => {
    expect(fileText).not.toMatch(/bleach/i);
  });

  it('gives every temperature in both unit systems', () => {
    expect(fileText.replace(/\d+ °F \(-?\d+ °C\)/g, '')).not.toContain('°');
  });

  it('gives every distance in both unit systems', () => {
    expect(fileText.replace(/[\d,]+ ft \([\d,]+ m\)/g, '')).not.toMatch(/\d (ft|feet|m|meters)\b/);
  });
});

describe('FOOD_GUIDANCE', () => {
  it('has unique names per appliance', () => {
    const rowKeys = FOOD_GUIDANCE.map((row) => `${row.appliance}:${row.name}`);

    expect(rowKeys).toEqual([...new Set(rowKeys)]);
  });

  it.each([
    ['fridge', 'Milk', 'discard'],
    ['fridge', 'Eggs', 'discard'],
    ['fridge', 'Leftovers', 'discard'],
    ['fridge', 'Soft cheese', 'discard'],
    ['fridge', 'Hard cheese', 'keep'],
    ['fridge', 'Opened mayonnaise', 'depends'],
    ['freezer', 'Meat and poultry', 'discard'],
    ['freezer', 'Ice cream', 'discard'],
    ['freezer', 'Vegetables', 'depends'],
    ['freezer', 'Bread and plain cake', 'keep'],
  ])('gives the %s row "%s" the advice %s', (appliance, name, advice) => {
    expect(FOOD_GUIDANCE).toContainEqual(expect.objectContaining({ appliance, name, advice }));
  });
});

describe('SAFETY_NOTES', () => {
  it('covers generators, carbon monoxide and boiling water', () => {
    expect(SAFETY_NOTES.map((note) => note.key)).toEqual([
      'generators',
      'carbon-monoxide',
      'boiling-water',
    ]);
  });
});
