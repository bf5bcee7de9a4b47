import { readSnapshot } from '@/database/snapshot';
import { toCalendarDate } from '@/domain/calendar';

import { environmentRead } from '../slices/environmentSlice';
import { snapshotLoaded } from '../slices/recordsSlice';
import type { AsyncThunk, Thunk } from '../store';

export function refreshEnvironment(): Thunk<void> {
  return (dispatch, _getState, { services }) => {
    const today = toCalendarDate(services.clock.getNow());
    dispatch(environmentRead({ today, languageTag: services.locale.getLocale().languageTag }));
  };
}

/** Migrates the database and loads it into the store. A failure leaves the file as it is. */
export function loadRecords(): AsyncThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(refreshEnvironment());
    await database.applyMigrations();
    dispatch(snapshotLoaded(await database.runTransaction(readSnapshot)));
  };
}
