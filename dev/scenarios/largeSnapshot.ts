import { toCalendarDate } from '@/domain/calendar';
import type { Snapshot } from '@/types/snapshot';

import { buildFamilySnapshot } from './familySnapshot';
import { buildLargeSupplies } from './largeSupplies';

const ITEM_COUNT = 5000;

export function buildLargeSnapshot(now: Date): Snapshot {
  return {
    ...buildFamilySnapshot(now),
    supplyItems: buildLargeSupplies(ITEM_COUNT, toCalendarDate(now)),
  };
}
