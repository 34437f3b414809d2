import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entry, SlotKey } from '../domain/types';
import { diaryDeleted } from './diarySlice';

export interface SaveConfirmation {
  entry: Entry;
  hasSwitchedMode: boolean;
  hasWatchHint: boolean;
  /** The current slot when the write finished. The confirmation is displayed only during it. */
  displaySlot: SlotKey;
}

export const confirmationSlice = createSlice({
  name: 'confirmation',
  initialState: null as SaveConfirmation | null,
  reducers: {
    saveConfirmed: (_, { payload }: PayloadAction<SaveConfirmation>) => payload,
    confirmationDismissed: () => null,
    watchHintDismissed: (state) => state && { ...state, hasWatchHint: false },
  },
  extraReducers: (builder) => builder.addCase(diaryDeleted, () => null),
});

export const { saveConfirmed, confirmationDismissed, watchHintDismissed } =
  confirmationSlice.actions;
