import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LaunchData } from '../data/diaryReader';
import { DEFAULT_REMINDER_SLOTS } from '../domain/reminders';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { ReminderSlot, Settings } from '../domain/types';

export type LoadFailure = 'readFailed' | 'updateRequired';

interface DiaryState {
  status: 'loading' | 'ready' | LoadFailure;
  /** Also true after a restore, until the permission step is done. */
  isOnboarding: boolean;
  hasCorruptDataNotice: boolean;
  settings: Settings;
  reminderSlots: ReminderSlot[];
}

const initialState: DiaryState = {
  status: 'loading',
  isOnboarding: true,
  hasCorruptDataNotice: false,
  settings: DEFAULT_SETTINGS,
  reminderSlots: DEFAULT_REMINDER_SLOTS,
};

export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    diaryLoaded(state, { payload }: PayloadAction<LaunchData & { isOnboarding: boolean }>) {
      state.status = 'ready';
      state.isOnboarding = payload.isOnboarding;
      state.settings = payload.settings;
      state.reminderSlots = payload.reminderSlots;
    },
    loadFailed(state, { payload }: PayloadAction<LoadFailure>) {
      state.status = payload;
    },
    diaryDeleted: (): DiaryState => ({ ...initialState, status: 'ready' }),
    onboardingFinished(state) {
      state.isOnboarding = false;
    },
    settingsWritten(state, { payload }: PayloadAction<Settings>) {
      state.settings = payload;
    },
    reminderSlotsWritten(state, { payload }: PayloadAction<ReminderSlot[]>) {
      state.reminderSlots = payload;
    },
    corruptDataFound(state) {
      state.hasCorruptDataNotice = true;
    },
    corruptDataNoticeDismissed(state) {
      state.hasCorruptDataNotice = false;
    },
  },
});

export const {
  diaryLoaded,
  loadFailed,
  diaryDeleted,
  onboardingFinished,
  settingsWritten,
  reminderSlotsWritten,
  corruptDataFound,
  corruptDataNoticeDismissed,
} = diarySlice.actions;
