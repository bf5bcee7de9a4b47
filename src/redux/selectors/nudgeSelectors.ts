import { createSelector } from '@reduxjs/toolkit';

import { findNudge } from '@/domain/nudge';

import type { StoreState } from '../store';
import { selectFormatter, selectToday } from './recordSelectors';
import { selectExpiryCounts } from './supplySelectors';

export const selectNudge = createSelector(
  [(state: StoreState) => state.records, selectExpiryCounts, selectToday, selectFormatter],
  (records, expiryCounts, today, formatter) =>
    findNudge({ records, expiryCounts, today, formatter }),
);
