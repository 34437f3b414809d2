import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { EntriesByMonth } from '../data/diaryReader';
import type { Entry, YearMonth } from '../domain/types';
import { diaryDeleted, diaryLoaded } from './diarySlice';

export interface EntriesState {
  /** The months that exist in storage, loaded or not. */
  storedMonths: YearMonth[];
  /** The months loaded so far. */
  entriesByMonth: EntriesByMonth;
}

const initialState: EntriesState = { storedMonths: [], entriesByMonth: {} };

export const entriesSlice = createSlice({
  name: 'entries',
  initialState,
  reducers: {
    monthsLoaded(state, { payload }: PayloadAction<EntriesByMonth>) {
      // A shallow freeze stops Immer from visiting every entry of every month.
      for (const [month, entries] of Object.entries(payload)) {
        state.entriesByMonth[month] = freeze(entries);
      }
    },
    monthWritten(state, { payload }: PayloadAction<{ month: YearMonth; entries: Entry[] }>) {
      state.entriesByMonth[payload.month] = payload.entries;
      if (!state.storedMonths.includes(payload.month)) state.storedMonths.push(payload.month);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(diaryLoaded, (_, { payload: { storedMonths, entriesByMonth } }) => ({
        storedMonths,
        entriesByMonth,
      }))
      .addCase(diaryDeleted, () => initialState),
});

export const { monthsLoaded, monthWritten } = entriesSlice.actions;
