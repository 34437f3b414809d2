import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Mode } from '../constants/modes';
import { findEntry, isSlotOpen } from '../domain/entries';
import { getEffectiveMode } from '../domain/modeSwitch';
import { getSlotKey, isSameSlot } from '../domain/slots';
import { getMonth } from '../domain/time';
import type { Entry, LocalDate, OffsetDateTime, Settings, SlotKey } from '../domain/types';
import { createStateMessage } from '../domain/watchMessages';
import type { SaveConfirmation } from './confirmationSlice';
import type { RootState } from './createStore';

const NO_ENTRIES: Entry[] = [];

export function selectSettings(state: RootState): Settings {
  return state.diary.settings;
}

export function selectEffectiveMode(state: RootState): Mode {
  return getEffectiveMode(state.diary.settings);
}

export function selectTime(state: RootState): OffsetDateTime {
  return state.device.time;
}

/** The result keeps its identity until the slot changes, so clock readings cause no render. */
export const selectCurrentSlot: (state: RootState) => SlotKey = createSelector(
  [selectEffectiveMode, selectTime],
  (mode, time) => getSlotKey(mode, time),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: isSameSlot },
    devModeChecks: { inputStabilityCheck: 'never', identityFunctionCheck: 'never' },
  },
);

export function selectDiaryDate(state: RootState): LocalDate {
  return selectCurrentSlot(state).localDate;
}

/** Returns the loaded entries of the month that contains `date`. */
export function selectMonthEntries(state: RootState, date: LocalDate): Entry[] {
  return state.entries.entriesByMonth[getMonth(date)] ?? NO_ENTRIES;
}

export function selectCurrentMonthEntries(state: RootState): Entry[] {
  return selectMonthEntries(state, selectDiaryDate(state));
}

export function selectCurrentEntry(state: RootState): Entry | undefined {
  return findEntry(selectCurrentMonthEntries(state), selectCurrentSlot(state));
}

/** True when travel has brought an ended slot round again, so its entry cannot be updated. */
export function selectIsCurrentEntryLocked(state: RootState): boolean {
  const entry = selectCurrentEntry(state);
  return entry !== undefined && !isSlotOpen(entry, selectTime(state));
}

export function selectConfirmation(state: RootState): SaveConfirmation | null {
  const { confirmation } = state;
  const isCurrent = confirmation && isSameSlot(confirmation.displaySlot, selectCurrentSlot(state));
  return isCurrent ? confirmation : null;
}

export const selectWatchState = createSelector(
  [selectSettings, selectCurrentSlot, selectCurrentEntry],
  createStateMessage,
);
