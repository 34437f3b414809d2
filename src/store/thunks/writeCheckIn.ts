import type { DiaryWriter } from '../../data/diaryWriter';
import { createEntry, findEntry, upsertEntry } from '../../domain/entries';
import { applyEntryToSettings } from '../../domain/settings';
import { getSlotKey } from '../../domain/slots';
import { getMonth } from '../../domain/time';
import type { CheckIn, Entry, OffsetDateTime } from '../../domain/types';
import type { AppThunk } from '../createStore';
import { monthWritten } from '../entriesSlice';
import { clearDeliveredReminders, reconcileReminders } from './reminders';
import { writeSettings } from './writes';

/**
 * The one save path for phone and watch: the entry, the settings, then the reminders. `monthEntries` must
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

    // Not awaited: a save never waits for the scheduler.
    void dispatch(clearDeliveredReminders());
    void dispatch(reconcileReminders());
    return entry;
  };
}
