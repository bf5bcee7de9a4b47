import { createSelector } from '@reduxjs/toolkit';

import { hasUpcomingExpiry } from '@/domain/reminders/pendingExpiries';
import type { Reminder } from '@/types/reminders';

import type { StoreState } from '../store';
import { selectDigestSettings } from './digestSelectors';
import { selectPreferences, selectToday } from './recordSelectors';
import { selectSupplyItems } from './supplySelectors';

export const selectScheduledReminders = (state: StoreState): Reminder[] =>
  state.records.reminderLog.scheduled;

export const selectIsAnyReminderEnabled = (state: StoreState): boolean =>
  selectPreferences(state).isWeeklyNudgeEnabled ||
  selectPreferences(state).isExpiryReminderEnabled ||
  selectDigestSettings(state).enabled;

export const selectCanOfferReminders = (state: StoreState): boolean =>
  !selectPreferences(state).hasOfferedReminders && !selectIsAnyReminderEnabled(state);

export const selectUpcomingExpiryCount = createSelector(
  [selectSupplyItems, selectToday],
  (items, today) => items.filter((item) => hasUpcomingExpiry(item, today)).length,
);
