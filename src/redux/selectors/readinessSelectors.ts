import { createSelector } from '@reduxjs/toolkit';

import {
  calculateInfoCompleteness,
  calculatePackedShare,
  calculateReadinessScore,
  getInfoStatus,
  type ReadinessInputs,
} from '@/domain/readiness';
import type { Snapshot } from '@/types/snapshot';

import type { StoreState } from '../store';
import { selectAllBagItems } from './bagSelectors';
import { selectPowerHours } from './powerSelectors';
import { selectRunway } from './supplySelectors';

const selectRecords = (state: StoreState): Snapshot => state.records;

export const selectInfoStatus = createSelector([selectRecords], getInfoStatus);

export const selectReadinessInputs = createSelector(
  [selectRunway, selectAllBagItems, selectPowerHours, selectInfoStatus],
  ({ overallDays }, bagItems, powerHours, infoStatus): ReadinessInputs => ({
    overallDays,
    packedShare: calculatePackedShare(bagItems),
    powerHours,
    infoCompleteness: calculateInfoCompleteness(infoStatus),
  }),
);

export const selectReadinessScore = createSelector(
  [selectReadinessInputs],
  calculateReadinessScore,
);
