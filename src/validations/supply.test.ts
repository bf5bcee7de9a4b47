import { buildFoodItem } from '../../test/support/builders';

import { createSupplyFormSchema, supplyFieldsSchema, type SupplyFormValues } from './supply';

const schema = createSupplyFormSchema('en-US');

function buildFormValues(overrides: Partial<SupplyFormValues> = {}): SupplyFormValues {
  return {
    name: 'Juice',
    category: 'food',
    quantity: '6',
    unit: 'cartons',
    litersPerUnit: '',
    kcalPerUnit: '',
    expiresOn: '',
    targetQty: '',
    dailyUse: '',
    storageLocation: '',
    note: '',
    ...overrides,
  };
}

it('converts blank optional fields to their defaults', () => {
  expect(schema.parse(buildFormValues({ unit: ' ', storageLocation: ' ', note: '\n' }))).toEqual({
    name: 'Juice',
    category: 'food',
    quantity: 6,
    unit: 'items',
    litersPerUnit: null,
    kcalPerUnit: null,
    expiresOn: null,
    targetQty: null,
    dailyUse: null,
    storageLocation: null,
    note: null,
  });
});

it('replaces no-break spaces in the name', () => {
  expect(schema.parse(buildFormValues({ name: 'Apple\u00a0juice' })).name).toBe('Apple juice');
});

it('keeps both factors for food', () => {
  const input = schema.parse(buildFormValues({ litersPerUnit: '1', kcalPerUnit: '450' }));

  expect(input).toMatchObject({ litersPerUnit: 1, kcalPerUnit: 450 });
});

it('clears both factors of another category without validating them', () => {
  const values = buildFormValues({ category: 'hygiene', litersPerUnit: '1', kcalPerUnit: 'x' });

  expect(schema.parse(values)).toMatchObject({ litersPerUnit: null, kcalPerUnit: null });
});

it('takes the liters of water from a volume unit', () => {
  const values = buildFormValues({ category: 'water', unit: 'gallons', litersPerUnit: 'x' });

  expect(schema.parse(values)).toMatchObject({ unit: 'gal', litersPerUnit: 3.785411784 });
});

it('does not count food in a volume unit as water', () => {
  expect(schema.parse(buildFormValues({ name: 'Oil', unit: 'L' })).litersPerUnit).toBeNull();
});

it('reports every invalid field at its path', () => {
  const values = buildFormValues({ name: '', quantity: '-1', expiresOn: '2/28', dailyUse: '0' });

  const paths = schema.safeParse(values).error?.issues.map((issue) => issue.path);

  expect(paths).toEqual([['name'], ['quantity'], ['expiresOn'], ['dailyUse']]);
});

it('accepts the fields of a stored item', () => {
  expect(supplyFieldsSchema.safeParse(buildFoodItem()).success).toBe(true);
});
