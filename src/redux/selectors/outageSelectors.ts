import type { Outage } from '@/types/outage';

import type { StoreState } from '../store';

export const selectOpenOutage = (state: StoreState): Outage | undefined =>
  state.records.outages.find((outage) => outage.endedAt === null);
