import { z } from 'zod';

import { UNIT_SYSTEMS } from '@/types/preferences';

import { getRegion, REGIONS } from './regions';
import regionsJson from './regions.json';
import { STARTER_PACKS } from './starterPacks';

const packKeys = STARTER_PACKS.map((pack) => pack.key);

const regionSchema = z.strictObject({
  key: z.string().min(1),
  name: z.string().min(1),
  group: z.string().min(1),
  countryCodes: z.array(z.string().regex(/^[A-Z]{2}$/)),
  packKey: z.enum(packKeys),
  unitSystem: z.enum(UNIT_SYSTEMS),
  emergencyNumbers: z.array(
    z.strictObject({ label: z.string().min(1), phone: z.string().regex(/^\d[\d ]+\d$/) }),
  ),
});

describe('REGIONS', () => {
  it('matches the schema', () => {
    expect(z.array(regionSchema).safeParse(regionsJson).error).toBeUndefined();
  });

  it.each(['key', 'name'] as const)('has a unique %s for each region', (field) => {
    const values = REGIONS.map((region) => region[field]);

    expect(values).toEqual([...new Set(values)]);
  });

  it('references every starter pack', () => {
    expect(new Set(REGIONS.map((region) => region.packKey))).toEqual(new Set(packKeys));
  });

  it.each(['general', 'us-general', 'ireland', 'europe'])('gives %s the General pack', (key) => {
    expect(getRegion(key).packKey).toBe('general');
  });

  it('uses US units in exactly the US regions', () => {
    expect(REGIONS.filter((region) => region.unitSystem === 'us')).toEqual(
      REGIONS.filter((region) => region.countryCodes.includes('US')),
    );
  });

  it('lists us-general first among the US regions', () => {
    expect(REGIONS.find((region) => region.countryCodes.includes('US'))?.key).toBe('us-general');
  });

  it('omits emergency numbers only for the General region', () => {
    expect(REGIONS.filter((region) => region.emergencyNumbers.length === 0)).toEqual([
      getRegion('general'),
    ]);
  });

  it.each([
    ['us-general', '911'],
    ['us-hurricane', '911'],
    ['canada', '911'],
    ['uk', '999'],
    ['ireland', '112'],
    ['germany', '112'],
    ['europe', '112'],
    ['australia', '000'],
    ['new-zealand', '111'],
    ['japan', '119'],
  ])('starts the emergency numbers of %s with %s', (key, phone) => {
    expect(getRegion(key).emergencyNumbers[0]?.phone).toBe(phone);
  });
});

describe('getRegion', () => {
  it('throws for an unknown key', () => {
    expect(() => getRegion('unknown-key')).toThrow('Unknown region key "unknown-key"');
  });
});
