import { SUPPLY_CATEGORIES } from '@/types/supplies';

import { buildLargeSupplies } from './largeSupplies';

const TODAY = '2027-01-11';

describe('buildLargeSupplies', () => {
  it.each([50, 500, 5000])('builds exactly %i items', (itemCount) => {
    expect(buildLargeSupplies(itemCount, TODAY)).toHaveLength(itemCount);
  });

  it('builds the same items on every call', () => {
    expect(buildLargeSupplies(500, TODAY)).toEqual(buildLargeSupplies(500, TODAY));
  });

  it('includes every category', () => {
    const categories = buildLargeSupplies(50, TODAY).map((item) => item.category);

    expect(new Set(categories)).toEqual(new Set(SUPPLY_CATEGORIES));
  });
});
