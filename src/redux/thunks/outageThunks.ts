import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';

import type { Outage } from '@/types/outage';
import type { Timestamp } from '@/types/primitives';

import { commitChanges } from '../commitChanges';
import { findOpenOutage } from '../selectors/outageSelectors';
import type { AsyncThunk } from '../store';

/** Does nothing without an open outage. */
function updateOpenOutage(
  getChanges: (outage: Outage, now: Timestamp) => Partial<Outage>,
): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    const outage = findOpenOutage(unitOfWork.records.outages);
    if (outage)
      await unitOfWork.saveRow('outages', { ...outage, ...getChanges(outage, unitOfWork.now) });
  });
}

/** Does nothing while an outage is open. */
export function startOutage(): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    if (findOpenOutage(unitOfWork.records.outages)) return;
    await unitOfWork.saveRow('outages', {
      startedAt: unitOfWork.now,
      endedAt: null,
      fridgeOpenedCount: 0,
      isFreezerFull: true,
    });
  });
}

export function endOutage(): AsyncThunk {
  return updateOpenOutage((_outage, now) => ({ endedAt: now }));
}

/** Undoes `endOutage`. An outage that was started since then ends, so that only one is open. */
export function reopenOutage(outageId: number): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    const outage = unitOfWork.records.outages.find(({ id }) => id === outageId);
    if (!outage || outage.endedAt === null) return;

    const openOutage = findOpenOutage(unitOfWork.records.outages);
    if (openOutage) await unitOfWork.saveRow('outages', { ...openOutage, endedAt: unitOfWork.now });
    await unitOfWork.saveRow('outages', { ...outage, endedAt: null });
  });
}

export function logFridgeOpening(): AsyncThunk {
  return updateOpenOutage((outage) => ({ fridgeOpenedCount: outage.fridgeOpenedCount + 1 }));
}

export function undoFridgeOpening(): AsyncThunk {
  return updateOpenOutage((outage) => ({
    fridgeOpenedCount: Math.max(0, outage.fridgeOpenedCount - 1),
  }));
}

export function setFreezerFull(isFreezerFull: boolean): AsyncThunk {
  return updateOpenOutage(() => ({ isFreezerFull }));
}

/** A `start` in the future is stored as the current time. */
export function setOutageStart(start: Date): AsyncThunk {
  return updateOpenOutage((_outage, now) => ({ startedAt: min([start, now]).toISOString() }));
}

export function moveOutageStartEarlier(minuteCount: number): AsyncThunk {
  return updateOpenOutage((outage, now) => ({
    startedAt: subMinutes(min([outage.startedAt, now]), minuteCount).toISOString(),
  }));
}
