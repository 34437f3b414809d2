import type { AppThunk } from '../createStore';
import { loadDiary, refreshTime } from './loading';
import { reconcileReminders } from './reminders';
import { processWatchInbox } from './watch';

function synchronizeDevice(): AppThunk<void> {
  return (dispatch) => {
    void dispatch(reconcileReminders());
    void dispatch(processWatchInbox());
  };
}

/** Runs at launch, and for "Try again" after a failed read. */
export function launchApp(): AppThunk {
  return async (dispatch, _getState, { fileExchange }) => {
    await dispatch(loadDiary());
    dispatch(synchronizeDevice());
    // If this fails, the next launch tries again.
    await fileExchange.deleteExportedFiles().catch(() => undefined);
  };
}

/** Runs on return to the foreground: the time, the zone and the permission may all have changed. */
export function resumeApp(): AppThunk {
  return async (dispatch, getState) => {
    // A watch message can launch the app while the phone is locked and its storage is unreadable.
    await dispatch(getState().diary.status === 'readFailed' ? loadDiary() : refreshTime());
    dispatch(synchronizeDevice());
  };
}

/** Runs every minute and on navigation. Android does not move its alarms when the offset changes. */
export function synchronizeClock(): AppThunk {
  return async (dispatch, getState) => {
    const previousOffset = getState().device.time.tzOffsetMin;
    await dispatch(refreshTime());
    if (getState().device.time.tzOffsetMin !== previousOffset) await dispatch(reconcileReminders());
  };
}
