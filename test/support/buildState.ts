import { EMPTY_SNAPSHOT } from '@/database/snapshot';

import { buildHousehold, TODAY } from './builders';

/** A store state for selector tests, by default with 2 adults and 1 child. */
export function buildState(records = {}) {
  return {
    records: { ...EMPTY_SNAPSHOT, household: buildHousehold(), ...records },
    environment: { today: TODAY, languageTag: 'en-US' },
  };
}
