import type { Timestamp } from './primitives';

export interface Outage {
  id: number;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  fridgeOpenedCount: number;
  isFreezerFull: boolean;
}
