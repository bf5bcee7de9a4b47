import { createSelector } from '@reduxjs/toolkit';

import { orderBySort } from '@/domain/ordering';
import type { HouseholdInfo } from '@/domain/paperCopy/paperCopyContent';
import type { Contact, EvacuationRoute, MedicalCard, Plan } from '@/types/info';

import type { StoreState } from '../store';
import { selectHousehold, selectRegion } from './recordSelectors';

export const selectOrderedContacts = createSelector(
  [(state: StoreState) => state.records.contacts],
  orderBySort<Contact>,
);

export const selectMedicalCards = (state: StoreState): MedicalCard[] => state.records.medicalCards;

export const selectRoutes = (state: StoreState): EvacuationRoute[] => state.records.routes;

export const selectPlan = (state: StoreState): Plan | null => state.records.plan;

export const selectPlanBody = (state: StoreState): string => selectPlan(state)?.body ?? '';

export const selectHouseholdInfo = createSelector(
  [
    selectHousehold,
    selectRegion,
    selectOrderedContacts,
    selectPlanBody,
    selectRoutes,
    selectMedicalCards,
  ],
  (household, { emergencyNumbers }, contacts, planBody, routes, medicalCards): HouseholdInfo => ({
    household,
    emergencyNumbers,
    contacts,
    planBody,
    routes,
    medicalCards,
  }),
);
