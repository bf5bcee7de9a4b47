import { z } from 'zod';

import type { PackLine } from '@/types/content';

import { CATALOG, findCatalogEntry } from './catalog';
import { getStarterPack, MEMBER_PACK_LINES, STARTER_PACKS } from './starterPacks';
import starterPacksJson from './starterPacks.json';

const SINGLE_SENTENCE_PATTERN = /^[A-Z][^.]+\.$/;

const catalogKeySchema = z.enum(CATALOG.map((entry) => entry.key));
const fixedLineSchema = z.strictObject({
  catalogKey: catalogKeySchema,
  fixedQty: z.int().positive(),
});
const perPersonLineSchema = z.strictObject({
  catalogKey: catalogKeySchema,
  perPersonPerDay: z.number().positive(),
});
const linesSchema = z.array(z.union([fixedLineSchema, perPersonLineSchema])).min(1);

const fileSchema = z.strictObject({
  groups: z.record(z.string(), linesSchema),
  packs: z.array(
    z.strictObject({
      key: z.string().min(1),
      name: z.string().min(1),
      description: z.string().regex(SINGLE_SENTENCE_PATTERN),
      groupKeys: z.array(z.enum(Object.keys(starterPacksJson.groups))),
      items: linesSchema,
    }),
  ),
  memberLines: z.record(
    z.enum(['children', 'dog', 'cat', 'other']),
    z.array(fixedLineSchema).min(1),
  ),
});

const packLines = STARTER_PACKS.flatMap((pack) => pack.items);

function getCatalogKeys(lines: PackLine[]): string[] {
  return lines.map((line) => line.catalogKey);
}

function getDailyRate(line: PackLine): number {
  return 'perPersonPerDay' in line ? line.perPersonPerDay : 0;
}

function calculateDailyKcal(line: PackLine): number {
  return getDailyRate(line) * (findCatalogEntry(line.catalogKey)?.kcalPerUnit ?? 0);
}

describe('STARTER_PACKS', () => {
  it('matches the schema', () => {
    expect(fileSchema.safeParse(starterPacksJson).error).toBeUndefined();
  });

  it('has 16 unique keys', () => {
    expect(new Set(STARTER_PACKS.map((pack) => pack.key)).size).toBe(16);
  });

  it('uses one daily rate for a catalogKey in every pack', () => {
    const ratesByKey = new Map(packLines.map((line) => [line.catalogKey, getDailyRate(line)]));

    const conflictingLines = packLines.filter(
      (line) => getDailyRate(line) !== ratesByKey.get(line.catalogKey),
    );

    expect(conflictingLines).toEqual([]);
  });

  it('uses perPersonPerDay only for consumables', () => {
    const nonFoodLines = packLines.filter(
      (line) => getDailyRate(line) > 0 && findCatalogEntry(line.catalogKey)?.category !== 'food',
    );

    expect(new Set(getCatalogKeys(nonFoodLines))).toEqual(
      new Set(['drinking-water', 'cassette-gas', 'emergency-toilet-bags']),
    );
  });
});

describe.each(STARTER_PACKS)('starter pack $key', (pack) => {
  const catalogKeys = getCatalogKeys(pack.items);

  it('has 14 to 22 lines', () => {
    expect(pack.items.length).toBeGreaterThanOrEqual(14);
    expect(pack.items.length).toBeLessThanOrEqual(22);
  });

  it('has no duplicate catalogKey', () => {
    expect(catalogKeys).toEqual([...new Set(catalogKeys)]);
  });

  it('has 4 L of water per person per day', () => {
    expect(pack.items).toContainEqual({ catalogKey: 'drinking-water', perPersonPerDay: 4 });
  });

  it('has at most 2,000 kcal per person per day', () => {
    const dailyKcal = pack.items.reduce((sum, line) => sum + calculateDailyKcal(line), 0);

    expect(dailyKcal).toBeLessThanOrEqual(2000);
  });

  it('differs from every other pack by at least 3 of its lines', () => {
    const similarPacks = STARTER_PACKS.filter((otherPack) => {
      const otherKeys = getCatalogKeys(otherPack.items);
      return otherPack !== pack && catalogKeys.filter((key) => !otherKeys.includes(key)).length < 3;
    });

    expect(similarPacks.map((similarPack) => similarPack.key)).toEqual([]);
  });
});

describe('MEMBER_PACK_LINES', () => {
  const memberKeys = getCatalogKeys(Object.values(MEMBER_PACK_LINES).flat());

  it('has no duplicate catalogKey', () => {
    expect(memberKeys).toEqual([...new Set(memberKeys)]);
  });

  it('shares no catalogKey with a pack', () => {
    expect(packLines.filter((line) => memberKeys.includes(line.catalogKey))).toEqual([]);
  });
});

describe('getStarterPack', () => {
  it('returns the pack for a key', () => {
    expect(getStarterPack('uk').name).toBe('United Kingdom');
  });

  it('throws for an unknown key', () => {
    expect(() => getStarterPack('unknown-key')).toThrow('Unknown starter pack key "unknown-key"');
  });
});
