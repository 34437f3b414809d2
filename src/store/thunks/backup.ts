import { encodeBackup, getBackupFileName } from '../../data/backupFile';
import { groupEntriesByMonth } from '../../domain/entries';
import { getCalendarDate, toIsoDateTime } from '../../domain/time';
import type { Diary } from '../../domain/types';
import type { AppThunk } from '../createStore';
import { diaryLoaded } from '../diarySlice';

/** Returns the whole diary, read from storage. */
export function readDiary(): AppThunk<Promise<Diary>> {
  return (_dispatch, getState, { repository }) =>
    repository.enqueue(async ({ reader }) => {
      const { settings, reminderSlots } = getState().diary;
      const entries = await reader.readEntries([...getState().entries.storedMonths].sort());
      return { settings, reminderSlots, entries };
    });
}

export function shareBackup(): AppThunk {
  return async (dispatch, _getState, { fileExchange, clock }) => {
    const time = clock.getCurrentTime();
    const json = encodeBackup(await dispatch(readDiary()), toIsoDateTime(time));
    await fileExchange.shareJson(getBackupFileName(getCalendarDate(time)), json);
  };
}

/** Writes `backup` into an empty diary. Onboarding continues at its permission step. */
export function restoreBackup(
  backup: Diary,
  onProgress: (fraction: number) => Promise<void>,
): AppThunk {
  return (dispatch, getState, { repository }) =>
    repository.enqueue(async ({ writer }) => {
      if (!getState().diary.isOnboarding) throw new Error('restoreBackup requires isOnboarding');
      // The permission request and the notification ids belong to the phone that made the backup.
      const settings = { ...backup.settings, permissionRequestedAt: null };
      const reminderSlots = backup.reminderSlots.map((slot) => ({
        ...slot,
        scheduledNotificationId: null,
      }));
      await writer.restore({ settings, reminderSlots, entries: backup.entries }, onProgress);

      const entriesByMonth = groupEntriesByMonth(backup.entries);
      const storedMonths = Object.keys(entriesByMonth);
      dispatch(
        diaryLoaded({ settings, reminderSlots, storedMonths, entriesByMonth, isOnboarding: true }),
      );
    });
}
