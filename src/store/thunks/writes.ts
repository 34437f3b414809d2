/** Steps that run inside a repository task. Each changes the store only after its write succeeds. */
import { shallowEqual } from 'react-redux';

import type { DiaryWriter } from '../../data/diaryWriter';
import { createEntry, findEntry, upsertEntry } from '../../domain/entries';
import { applyEntryToSettings } from '../../domain/settings';
import { getSlotKey } from '../../domain/slots';
import { getMonth } from '../../domain/time';
import type { CheckIn, Entry, OffsetDateTime, ReminderSlot, Settings } from '../../domain/types';
import type { AppThunk } from '../createStore';
import { reminderSlotsWritten, settingsWritten } from '../diarySlice';
import { monthWritten } from '../entriesSlice';

export function writeSettings(
  writer: DiaryWriter,
  update: (settings: Settings) => Settings,
): AppThunk {
  return async (dispatch, getState) => {
    const previous = getState().diary.settings;
    const settings = update(previous);
    if (shallowEqual(settings, previous)) return;
    await writer.writeSettings(settings, previous);
    dispatch(settingsWritten(settings));
  };
}

export function writeReminderSlots(
  writer: DiaryWriter,
  update: (slot: ReminderSlot) => ReminderSlot,
): AppThunk {
  return async (dispatch, getState) => {
    const previous = getState().diary.reminderSlots;
    const slots = previous.map(update);
    if (slots.every((slot, index) => shallowEqual(slot, previous[index]))) return;
    await writer.writeReminderSlots(slots, previous);
    dispatch(reminderSlotsWritten(slots));
  };
}

/**
 * The one save path for phone and watch: the entry first, then the settings. `monthEntries` must
 * have been read from storage in the same repository task.
 */
export function writeCheckIn(
  writer: DiaryWriter,
  checkIn: CheckIn,
  monthEntries: Entry[],
  writeTime: OffsetDateTime,
): AppThunk<Promise<Entry>> {
  return async (dispatch, _getState, { createId }) => {
    const storedEntry = findEntry(monthEntries, getSlotKey(checkIn.mode, checkIn.time));
    const entry = createEntry(checkIn, storedEntry?.id ?? createId(), writeTime);
    const month = getMonth(entry.localDate);
    const entries = upsertEntry(monthEntries, entry);
    await writer.writeMonth(month, entries, monthEntries);
    dispatch(monthWritten({ month, entries }));

    try {
      await dispatch(writeSettings(writer, (settings) => applyEntryToSettings(settings, entry)));
    } catch {
      // The entry stands, and a pending switch stays pending until the next save.
    }
    return entry;
  };
}
