import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '@/types/primitives';

/** The inputs of derived figures that come from the phone instead of the database. */
export interface Environment {
  today: CalendarDate;
  languageTag: string;
}

const initialState: Environment = { today: '1970-01-01', languageTag: 'en-US' };

export const environmentSlice = createSlice({
  name: 'environment',
  initialState,
  reducers: {
    environmentRead: (_state, action: PayloadAction<Environment>) => action.payload,
  },
});

export const { environmentRead } = environmentSlice.actions;
