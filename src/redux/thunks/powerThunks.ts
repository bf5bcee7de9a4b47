import type { PowerLoad, PowerSource } from '@/types/power';
import type { Draft } from '@/types/primitives';

import { commitChanges } from '../commitChanges';
import type { AsyncThunk } from '../store';

export function savePowerSource(draft: Draft<PowerSource>): AsyncThunk<PowerSource> {
  return commitChanges((unit) => unit.saveRow('powerSources', draft));
}

export function setSourceCharge(id: number, chargePct: number): AsyncThunk {
  return commitChanges(async (unit) => {
    const source = unit.records.powerSources.find((row) => row.id === id);
    if (source) await unit.saveRow('powerSources', { ...source, chargePct });
  });
}

export function deletePowerSource(id: number): AsyncThunk {
  return commitChanges((unit) => unit.deleteRows('powerSources', [id]));
}

export function savePowerLoad(draft: Draft<PowerLoad>): AsyncThunk<PowerLoad> {
  return commitChanges((unit) => unit.saveRow('powerLoads', draft));
}

export function toggleLoadEssential(id: number): AsyncThunk {
  return commitChanges(async (unit) => {
    const load = unit.records.powerLoads.find((row) => row.id === id);
    if (load) await unit.saveRow('powerLoads', { ...load, essential: !load.essential });
  });
}

export function deletePowerLoad(id: number): AsyncThunk {
  return commitChanges((unit) => unit.deleteRows('powerLoads', [id]));
}
