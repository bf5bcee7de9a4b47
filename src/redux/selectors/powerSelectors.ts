import { createSelector } from '@reduxjs/toolkit';

import { calculatePeakLoadHours, calculatePowerHours, findLargestLoad } from '@/domain/power';
import type { PowerLoad, PowerSource } from '@/types/power';

import type { StoreState } from '../store';

export const selectPowerSources = (state: StoreState): PowerSource[] => state.records.powerSources;

export const selectPowerLoads = (state: StoreState): PowerLoad[] => state.records.powerLoads;

export const selectPowerHours = createSelector(
  [selectPowerSources, selectPowerLoads],
  calculatePowerHours,
);

export const selectPeakLoadHours = createSelector(
  [selectPowerSources, selectPowerLoads],
  calculatePeakLoadHours,
);

export const selectLargestLoad = createSelector(
  [selectPowerSources, selectPowerLoads],
  findLargestLoad,
);
