import { createSelector } from '@reduxjs/toolkit';

import { getRegion } from '@/content/regions';
import { createFormatter } from '@/domain/formatter';
import type { Region } from '@/types/content';
import type { Household } from '@/types/household';
import type { Preferences, UnitSystem } from '@/types/preferences';
import type { CalendarDate } from '@/types/primitives';

import type { StoreState } from '../store';

/** The household that selectors see before onboarding and right after "Delete all data". */
const DEFAULT_HOUSEHOLD: Household = {
  id: 0,
  adults: 1,
  children: 0,
  pets: [],
  region: 'general',
  createdAt: new Date(0).toISOString(),
};

export const selectIsOnboarded = (state: StoreState): boolean => state.records.household !== null;

export const selectHousehold = (state: StoreState): Household =>
  state.records.household ?? DEFAULT_HOUSEHOLD;

export const selectRegion = (state: StoreState): Region => getRegion(selectHousehold(state).region);

export const selectPreferences = (state: StoreState): Preferences => state.records.preferences;

export const selectToday = (state: StoreState): CalendarDate => state.environment.today;

export const selectLanguageTag = (state: StoreState): string => state.environment.languageTag;

export const selectUnitSystem = (state: StoreState): UnitSystem =>
  selectPreferences(state).unitSystem;

export const selectFormatter = createSelector(
  [selectLanguageTag, selectUnitSystem],
  createFormatter,
);
