import { createSelector } from '@reduxjs/toolkit';

import { countExpiries } from '@/domain/expiry';
import { calculateDailyNeeds } from '@/domain/needs';
import { calculateRunway, sumStock } from '@/domain/runway';
import { findLimitingSupply } from '@/domain/supplies/limitingSupply';
import { findSuggestedSupply } from '@/domain/supplies/suggestedSupply';
import { listTrackedLines } from '@/domain/supplies/trackedLines';
import type { SupplyItem } from '@/types/supplies';

import type { StoreState } from '../store';
import { selectHousehold, selectToday, selectUnitSystem } from './recordSelectors';

export const selectSupplyItems = (state: StoreState): SupplyItem[] => state.records.supplyItems;

export const selectHasStock = createSelector([selectSupplyItems], (items) =>
  items.some((item) => item.quantity > 0),
);

export const selectDailyNeeds = createSelector([selectHousehold], calculateDailyNeeds);

export const selectStock = createSelector([selectSupplyItems, selectToday], sumStock);

export const selectRunway = createSelector(
  [selectHousehold, selectSupplyItems, selectToday],
  calculateRunway,
);

export const selectExpiryCounts = createSelector([selectSupplyItems, selectToday], countExpiries);

const selectTrackedLines = createSelector(
  [selectHousehold, selectSupplyItems, selectToday],
  listTrackedLines,
);

export const selectLimitingSupply = createSelector(
  [selectStock, selectDailyNeeds, selectTrackedLines],
  findLimitingSupply,
);

export const selectSuggestedSupply = createSelector(
  [
    selectSupplyItems,
    selectTrackedLines,
    selectStock,
    selectDailyNeeds,
    selectToday,
    selectUnitSystem,
  ],
  (supplies, trackedLines, stock, dailyNeeds, today, unitSystem) =>
    findSuggestedSupply({ supplies, trackedLines, stock, dailyNeeds, today, unitSystem }),
);
