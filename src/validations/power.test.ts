import { createLoadFormSchema, createSourceFormSchema } from './power';

function parseSource({ name = 'Battery', chargePct = '100', ...capacity }) {
  return createSourceFormSchema('en-US').safeParse({
    name,
    chargePct,
    capacity: { unit: 'Wh', amount: '500', volts: '12', ...capacity },
  });
}

function parseLoad(overrides) {
  return createLoadFormSchema('en-US').safeParse({
    name: 'Fridge',
    watts: '50',
    hoursPerDay: '8',
    essential: true,
    ...overrides,
  });
}

function listErrorPaths({ error }) {
  return error?.issues.map((issue) => issue.path.join('.'));
}

it.each([
  [{ amount: '100000' }, 100_000],
  [{ amount: '18,5' }, 18.5],
  [{ unit: 'mAh', amount: '200000' }, 740],
  [{ unit: 'Ah', amount: '100' }, 1200],
  [{ volts: 'unused' }, 500],
])('reads the capacity %j as %d Wh', (values, capacityWh) => {
  expect(parseSource(values).data).toEqual({ name: 'Battery', capacityWh, chargePct: 100 });
});

it.each([
  [{ name: ' ' }, 'name'],
  [{ amount: '' }, 'capacity.amount'],
  [{ amount: '0' }, 'capacity.amount'],
  [{ amount: '100001' }, 'capacity.amount'],
  [{ unit: 'Ah', amount: '9000' }, 'capacity.amount'],
  [{ unit: 'Ah', volts: '0' }, 'capacity.volts'],
  [{ chargePct: '101' }, 'chargePct'],
  [{ chargePct: '50.5' }, 'chargePct'],
  [{ chargePct: '-1' }, 'chargePct'],
])('refuses the source values %j at %s', (values, path) => {
  expect(listErrorPaths(parseSource(values))).toEqual([path]);
});

it('accepts a load that runs all day', () => {
  expect(parseLoad({ hoursPerDay: '24' }).data).toMatchObject({ watts: 50, hoursPerDay: 24 });
});

it.each([
  [{ name: 'a'.repeat(81) }, 'name'],
  [{ watts: '0' }, 'watts'],
  [{ watts: '12abc' }, 'watts'],
  [{ hoursPerDay: '0' }, 'hoursPerDay'],
  [{ hoursPerDay: '24.1' }, 'hoursPerDay'],
])('refuses the load values %j at %s', (values, path) => {
  expect(listErrorPaths(parseLoad(values))).toEqual([path]);
});
