import * as fc from 'fast-check';

import { buildBagItem, buildContact, buildPlan } from '../../test/support/builders';

import { calculatePowerHours } from './power';
import {
  apportionReadinessPoints,
  calculateInfoCompleteness,
  calculatePackedShare,
  calculateReadinessScore,
  findLargestShortfall,
  getInfoStatus,
  MAX_READINESS_POINTS,
  READINESS_PARTS,
} from './readiness';

const EMPTY_INPUTS = { overallDays: 0, packedShare: 0, powerHours: null, infoCompleteness: 0 };
const EMPTY_INFO = { contacts: [], medicalCards: [], routes: [], plan: null };

function buildBagItems(count, overrides) {
  return Array.from({ length: count }, () => buildBagItem(overrides));
}

const positiveNumberUpTo = (max) => fc.double({ min: 0, minExcluded: true, max, noNaN: true });

const inputsArbitrary = fc.record({
  overallDays: fc.nat().map((tenths) => tenths / 10),
  packedShare: fc.array(fc.record({ packed: fc.boolean() })).map(calculatePackedShare),
  powerHours: fc
    .tuple(
      fc.array(fc.record({ capacityWh: positiveNumberUpTo(100_000), chargePct: fc.nat(100) })),
      fc.array(
        fc.record({
          watts: positiveNumberUpTo(1_000_000),
          hoursPerDay: positiveNumberUpTo(24),
          essential: fc.boolean(),
        }),
      ),
    )
    .map(([sources, loads]) => calculatePowerHours(sources, loads)),
  infoCompleteness: fc.constantFrom(0, 0.25, 0.5, 0.75, 1),
});

describe('calculateReadinessScore', () => {
  it.each([
    ['nothing', {}, 0],
    ['4.0 days and 15 of 28 packed', { overallDays: 4, packedShare: 15 / 28 }, 28],
    ['a runway above 14 days', { overallDays: 30 }, 40],
    ['power above 24 hours', { powerHours: 100 }, 15],
    ['7.5 points, rounded half up', { powerHours: 12 }, 8],
    ['unrounded power hours', { powerHours: 0.79, overallDays: 0.7, packedShare: 1 / 3000 }, 3],
    ['everything', { overallDays: 14, packedShare: 1, powerHours: 24, infoCompleteness: 1 }, 100],
  ])('scores %s', (_title, inputs, expected) => {
    expect(calculateReadinessScore({ ...EMPTY_INPUTS, ...inputs })).toBe(expected);
  });

  it('is an integer from 0 to 100 for any valid records', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const score = calculateReadinessScore(inputs);
        return Number.isInteger(score) && score >= 0 && score <= 100;
      }),
    );
  });
});

describe('calculatePackedShare', () => {
  it('pools the rows of all bags, so 10 of 10 and 0 of 20 give 10 points', () => {
    const packedShare = calculatePackedShare([
      ...buildBagItems(10, { bagId: 1, packed: true }),
      ...buildBagItems(20, { bagId: 2 }),
    ]);

    expect(calculateReadinessScore({ ...EMPTY_INPUTS, packedShare })).toBe(10);
  });

  it('counts rows, not quantities', () => {
    expect(calculatePackedShare([buildBagItem({ qty: 9, packed: true }), buildBagItem({})])).toBe(
      0.5,
    );
  });

  it('is 0 without items', () => {
    expect(calculatePackedShare([])).toBe(0);
  });
});

describe('info completeness', () => {
  it('counts each kind of record once', () => {
    const status = getInfoStatus({ ...EMPTY_INFO, contacts: [buildContact(), buildContact()] });

    expect(calculateInfoCompleteness(status)).toBe(0.25);
  });

  it('treats a whitespace-only plan as empty', () => {
    expect(getInfoStatus({ ...EMPTY_INFO, plan: buildPlan({ body: ' \n\t' }) }).hasPlan).toBe(
      false,
    );
  });
});

describe('apportionReadinessPoints', () => {
  it('adds up to the score', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const { supplies, bags, power, info } = apportionReadinessPoints(inputs);
        return supplies + bags + power + info === calculateReadinessScore(inputs);
      }),
    );
  });

  it('keeps each part within its maximum', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const points = apportionReadinessPoints(inputs);
        return READINESS_PARTS.every((part) => points[part] <= MAX_READINESS_POINTS[part]);
      }),
    );
  });

  it('rounds up the part with the largest remainder', () => {
    const points = apportionReadinessPoints({
      ...EMPTY_INPUTS,
      overallDays: 4,
      packedShare: 15 / 28,
    });

    expect(points).toEqual({ supplies: 12, bags: 16, power: 0, info: 0 });
  });
});

describe('findLargestShortfall', () => {
  it('returns the part with the most missing points', () => {
    expect(findLargestShortfall({ supplies: 30, bags: 25, power: 0, info: 4 })).toEqual({
      part: 'power',
      missingPoints: 15,
    });
  });

  it('returns null at 100 points', () => {
    expect(findLargestShortfall(MAX_READINESS_POINTS)).toBeNull();
  });
});
