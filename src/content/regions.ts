import type { Region } from '@/types/content';

import regionsJson from './regions.json';

/**
 * In display order. Where regions share a country code, the first is that country's default.
 * `regions.test.ts` validates the cast.
 */
export const REGIONS = regionsJson as readonly Region[];

export function getRegion(key: string): Region {
  const region = REGIONS.find((candidate) => candidate.key === key);
  if (!region) {
    throw new Error(`Unknown region key "${key}"`);
  }
  return region;
}

/** The region to preselect for the country in the phone's language settings. */
export function findDefaultRegion(countryCode: string | null): Region {
  return (
    REGIONS.find((region) => region.countryCodes.includes(countryCode ?? '')) ??
    getRegion('general')
  );
}
