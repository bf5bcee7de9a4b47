import { buildPowerLoad, buildPowerSource } from '../../test/support/builders';

import {
  calculatePeakLoadHours,
  calculatePowerHours,
  convertCapacityToWh,
  findLargestLoad,
  isLikelyMah,
} from './power';
import { floorTo } from './rounding';

describe('calculatePowerHours', () => {
  it.each([
    { capacityWh: 1000, chargePct: 100, watts: 50, hoursPerDay: 24, expected: 17 },
    { capacityWh: 1000, chargePct: 50, watts: 50, hoursPerDay: 24, expected: 8.5 },
    { capacityWh: 500, chargePct: 100, watts: 50, hoursPerDay: 8, expected: 25.5 },
    { capacityWh: 74, chargePct: 100, watts: 40, hoursPerDay: 8, expected: 4.7 },
  ])(
    'gives $expected h for $capacityWh Wh at $chargePct percent and $watts W for $hoursPerDay h a day',
    ({ capacityWh, chargePct, watts, hoursPerDay, expected }) => {
      const hours = calculatePowerHours(
        [{ capacityWh, chargePct }],
        [buildPowerLoad({ watts, hoursPerDay })],
      );

      expect(floorTo(hours, 1)).toBe(expected);
    },
  );

  it('sums all sources', () => {
    expect(
      calculatePowerHours([buildPowerSource(), buildPowerSource()], [buildPowerLoad()]),
    ).toBeCloseTo(34);
  });

  it('ignores a load that is not essential', () => {
    const loads = [buildPowerLoad(), buildPowerLoad({ essential: false })];

    expect(calculatePowerHours([buildPowerSource()], loads)).toBeCloseTo(17);
  });

  it('returns null without an essential load', () => {
    expect(
      calculatePowerHours([buildPowerSource()], [buildPowerLoad({ essential: false })]),
    ).toBeNull();
  });

  it('returns 0 without a source', () => {
    expect(calculatePowerHours([], [buildPowerLoad()])).toBe(0);
  });
});

describe('calculatePeakLoadHours', () => {
  it('gives 1.5 h for 74 Wh and 40 W, whatever the hours a day', () => {
    const hours = calculatePeakLoadHours(
      [buildPowerSource({ capacityWh: 74 })],
      [buildPowerLoad({ watts: 40, hoursPerDay: 8 })],
    );

    expect(floorTo(hours, 1)).toBe(1.5);
  });
});

describe('findLargestLoad', () => {
  const sources = [buildPowerSource()];
  const kettle = buildPowerLoad({ name: 'Kettle', watts: 2000, hoursPerDay: 0.2 });
  const fridge = buildPowerLoad({ name: 'Fridge', watts: 150, hoursPerDay: 8 });

  it('compares daily energy, not watts', () => {
    expect(findLargestLoad(sources, [kettle, fridge])).toMatchObject({ load: fridge, share: 0.75 });
  });

  it('gives the runway of the other loads', () => {
    expect(findLargestLoad(sources, [kettle, fridge]).hoursWithout).toBeCloseTo(51);
  });

  it('returns null for a single essential load', () => {
    expect(findLargestLoad(sources, [kettle, { ...fridge, essential: false }])).toBeNull();
  });
});

it.each([
  [{ unit: 'Wh', amount: 500 }, 500],
  [{ unit: 'mAh', amount: 20_000 }, 74],
  [{ unit: 'Ah', amount: 100, volts: 12.8 }, 1280],
])('converts %j to %d Wh', (capacity, expected) => {
  expect(convertCapacityToWh(capacity)).toBe(expected);
});

it.each([
  [{ unit: 'Wh', amount: 4999 }, false],
  [{ unit: 'Wh', amount: 5000 }, true],
  [{ unit: 'mAh', amount: 5000 }, false],
])('isLikelyMah(%j) is %s', (capacity, expected) => {
  expect(isLikelyMah(capacity)).toBe(expected);
});
