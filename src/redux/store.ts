import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createDatabase, type Database } from '@/database/database';
import type { Services } from '@/services';

import { environmentSlice } from './slices/environmentSlice';
import { recordsSlice } from './slices/recordsSlice';

const rootReducer = combineSlices(recordsSlice, environmentSlice);

interface ThunkDependencies {
  services: Services;
  database: Database;
}

export type StoreState = ReturnType<typeof rootReducer>;
export type StoreDispatch = ThunkDispatch<StoreState, ThunkDependencies, UnknownAction>;
export type Thunk<Result> = ThunkAction<Result, StoreState, ThunkDependencies, UnknownAction>;
export type AsyncThunk<Result = void> = Thunk<Promise<Result>>;
export type TideoverStore = Omit<Store<StoreState>, 'dispatch'> & { dispatch: StoreDispatch };

export function createStore(services: Services): TideoverStore {
  const extraArgument: ThunkDependencies = {
    services,
    database: createDatabase(services.database),
  };

  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // Both checks visit every row on every action. Immer already freezes the state.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
