import { subDays } from 'date-fns/subDays';

import { EMPTY_SNAPSHOT } from '@/database/snapshot';
import type { Household } from '@/types/household';
import type { Snapshot } from '@/types/snapshot';

/** 2 adults, 1 child and 1 dog, who need 12 L and 5,400 kcal a day. */
export function buildHousehold(now: Date): Household {
  return {
    id: 1,
    adults: 2,
    children: 1,
    pets: [{ type: 'dog', weightKg: null }],
    region: 'us-general',
    createdAt: subDays(now, 40).toISOString(),
  };
}

/** A household that finished onboarding and skipped the starter pack. */
export function buildEmptySnapshot(now: Date): Snapshot {
  return {
    ...EMPTY_SNAPSHOT,
    household: buildHousehold(now),
    preferences: { ...EMPTY_SNAPSHOT.preferences, unitSystem: 'metric' },
  };
}
