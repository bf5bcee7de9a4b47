import { createSelector } from '@reduxjs/toolkit';

import { findNudge } from '@/domain/nudge';

import type { StoreState } from '../store';
import { selectToday } from './recordSelectors';
import { selectExpiryCounts } from './supplySelectors';

export const selectNudge = createSelector(
  [(state: StoreState) => state.records, selectExpiryCounts, selectToday],
  (records, expiryCounts, today) => findNudge({ records, expiryCounts, today }),
);
