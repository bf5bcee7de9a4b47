import type { PowerLoad, PowerSource } from '@/types/power';
import type { Draft } from '@/types/primitives';

import { commitChanges } from '../commitChanges';
import type { AsyncThunk } from '../store';

export function savePowerSource(draft: Draft<PowerSource>): AsyncThunk<PowerSource> {
  return commitChanges((unitOfWork) => unitOfWork.saveRow('powerSources', draft));
}

export function setSourceCharge(id: number, chargePct: number): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    const source = unitOfWork.records.powerSources.find((row) => row.id === id);
    if (source) await unitOfWork.saveRow('powerSources', { ...source, chargePct });
  });
}

export function deletePowerSource(id: number): AsyncThunk {
  return commitChanges((unitOfWork) => unitOfWork.deleteRows('powerSources', [id]));
}

export function savePowerLoad(draft: Draft<PowerLoad>): AsyncThunk<PowerLoad> {
  return commitChanges((unitOfWork) => unitOfWork.saveRow('powerLoads', draft));
}

export function toggleLoadEssential(id: number): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    const load = unitOfWork.records.powerLoads.find((row) => row.id === id);
    if (load) await unitOfWork.saveRow('powerLoads', { ...load, essential: !load.essential });
  });
}

export function deletePowerLoad(id: number): AsyncThunk {
  return commitChanges((unitOfWork) => unitOfWork.deleteRows('powerLoads', [id]));
}
