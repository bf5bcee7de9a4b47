import { createSelector } from '@reduxjs/toolkit';

import { calculateForecast } from '@/domain/forecast';
import { findNewMilestone } from '@/domain/milestones';
import { buildShoppingList } from '@/domain/shopping/shoppingList';
import type { GoalDays } from '@/types/preferences';

import type { StoreState } from '../store';
import {
  selectHousehold,
  selectPreferences,
  selectToday,
  selectUnitSystem,
} from './recordSelectors';
import { selectDailyNeeds, selectRunway, selectSupplyItems } from './supplySelectors';

export const selectGoalDays = (state: StoreState): GoalDays =>
  selectPreferences(state).shoppingGoalDays;

export const selectShoppingList = createSelector(
  [selectHousehold, selectSupplyItems, selectToday, selectGoalDays, selectUnitSystem],
  (household, supplies, today, goalDays, unitSystem) =>
    buildShoppingList({ household, supplies, today, goalDays, unitSystem }),
);

export const selectForecast = createSelector(
  [selectDailyNeeds, selectSupplyItems, selectToday],
  calculateForecast,
);

export const selectNewMilestone = (state: StoreState): GoalDays | null =>
  findNewMilestone(
    selectRunway(state).overallDays,
    selectPreferences(state).acknowledgedMilestoneDays,
  );
