import { createSelector } from '@reduxjs/toolkit';

import { groupByCategory, listStorageLocations } from '@/domain/supplies/lineSearch';
import { summarizeLines } from '@/domain/supplies/lineSummaries';
import { describeCategoryTotal } from '@/domain/supplies/supplyText';

import { selectFormatter, selectHousehold, selectToday } from './recordSelectors';
import { selectRunway, selectStock, selectSupplyItems } from './supplySelectors';

const selectLineSummaries = createSelector(
  [selectHousehold, selectSupplyItems, selectToday],
  summarizeLines,
);

export const selectLineSections = createSelector([selectLineSummaries], groupByCategory);

export const selectFilterCounts = createSelector([selectLineSummaries], (lines) => ({
  expiring: lines.filter((line) => line.isExpiring).length,
  belowTarget: lines.filter((line) => line.isBelowTarget).length,
}));

export const selectStorageLocations = createSelector([selectSupplyItems], listStorageLocations);

export const selectCategoryTotals = createSelector(
  [selectLineSections, selectStock, selectRunway, selectFormatter],
  (sections, stock, runway, formatter) =>
    new Map(
      sections.map((section) => [
        section.category,
        describeCategoryTotal(section, stock, runway, formatter),
      ]),
    ),
);
