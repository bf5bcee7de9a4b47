import type { Outage } from '@/types/outage';

import type { StoreState } from '../store';

export function findOpenOutage(outages: readonly Outage[]): Outage | undefined {
  return outages.find((outage) => outage.endedAt === null);
}

export const selectOpenOutage = (state: StoreState): Outage | undefined =>
  findOpenOutage(state.records.outages);
