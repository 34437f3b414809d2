import type { AppThunk } from '../createStore';
import { diaryDeleted } from '../diarySlice';
import { loadDiary } from './loading';
import { clearDeliveredReminders, reconcileReminders } from './reminders';

export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { repository, fileExchange }) => {
    try {
      await repository.enqueue(async ({ writer }) => {
        await fileExchange.deleteExportedFiles();
        await writer.deleteAll();
        dispatch(diaryDeleted());
      });
    } catch (error) {
      // Some keys may be gone, so the store is reloaded to match what remains.
      await dispatch(loadDiary());
      throw error;
    } finally {
      void dispatch(reconcileReminders());
    }
    void dispatch(clearDeliveredReminders());
  };
}
