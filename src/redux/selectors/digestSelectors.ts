import { createSelector } from '@reduxjs/toolkit';

import { formatDigestBody } from '@/domain/digest/digestFormat';
import { findNextPromptDate } from '@/domain/digest/digestPrompt';
import { getLimitingSupplyLabel, getSuggestedSupplyLabel } from '@/domain/digest/digestSummary';
import type { DigestSettings, QueuedDigest } from '@/types/digest';

import type { StoreState } from '../store';
import { selectReadinessScore } from './readinessSelectors';
import { selectToday } from './recordSelectors';
import {
  selectExpiryCounts,
  selectHasStock,
  selectLimitingSupply,
  selectRunway,
  selectSuggestedSupply,
} from './supplySelectors';

export const selectDigestSettings = (state: StoreState): DigestSettings =>
  state.records.digestSettings;

export const selectQueuedDigest = (state: StoreState): QueuedDigest | null =>
  state.records.queuedDigest;

export const selectNextPromptDate = createSelector(
  [selectDigestSettings, selectToday],
  findNextPromptDate,
);

export const selectIsPromptDue = (state: StoreState): boolean =>
  selectDigestSettings(state).enabled && selectNextPromptDate(state) <= selectToday(state);

export const selectDigestBody = createSelector(
  [
    selectRunway,
    selectReadinessScore,
    selectHasStock,
    selectLimitingSupply,
    selectSuggestedSupply,
    selectExpiryCounts,
  ],
  (runway, readinessScore, hasStock, limitingSupply, suggestedSupply, { expiringCount }) =>
    formatDigestBody({
      runwayDays: runway.overallDays,
      readinessScore,
      limitingSupplyLabel: getLimitingSupplyLabel(limitingSupply, hasStock),
      suggestedSupplyLabel: getSuggestedSupplyLabel(suggestedSupply),
      expiringCount,
    }),
);
