import { createSelector } from '@reduxjs/toolkit';

import { calculatePackingProgress, filterItemsByBag } from '@/domain/bags';
import { orderBySort } from '@/domain/ordering';
import type { BagItem, GoBag } from '@/types/bags';

import type { StoreState } from '../store';

export const selectAllBagItems = (state: StoreState): BagItem[] => state.records.bagItems;

const selectBagItemsById = createSelector(
  [selectAllBagItems],
  (items) => new Map(items.map((item) => [item.id, item])),
);

export const selectGoBags = (state: StoreState): GoBag[] => state.records.goBags;

export const selectGoBag = (state: StoreState, bagId: number): GoBag | undefined =>
  selectGoBags(state).find((bag) => bag.id === bagId);

export const selectBagItem = (state: StoreState, itemId: number): BagItem | undefined =>
  selectBagItemsById(state).get(itemId);

/** The items of one bag, in display order. */
export const selectBagItems = createSelector(
  [selectAllBagItems, (_state: StoreState, bagId: number) => bagId],
  (items, bagId) => orderBySort(filterItemsByBag(items, bagId)),
);

export const selectBagItemIds = createSelector([selectBagItems], (items) =>
  items.map((item) => item.id),
);

export const selectBagProgress = createSelector([selectBagItems], calculatePackingProgress);

export const selectOverallProgress = createSelector([selectAllBagItems], calculatePackingProgress);
