import type { Mode } from '../../constants/modes';
import { applyModeSelection } from '../../domain/modeSwitch';
import { isInSlotWindow } from '../../domain/slots';
import { toIsoDateTime } from '../../domain/time';
import type { ReminderSlot, Settings } from '../../domain/types';
import { confirmationDismissed } from '../confirmationSlice';
import type { AppThunk } from '../createStore';
import { reconcileReminders } from './reminders';
import { writeReminderSlots, writeSettings } from './writes';

type Preferences = Pick<Settings, 'numericDisplay' | 'subjectLabel' | 'remindersEnabled'>;

function updateSettings(update: (settings: Settings) => Settings): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    await repository.enqueue(({ writer }) => dispatch(writeSettings(writer, update)));
    void dispatch(reconcileReminders());
  };
}

export function selectMode(mode: Mode): AppThunk {
  return async (dispatch, _getState, { clock }) => {
    const time = clock.getCurrentTime();
    await dispatch(updateSettings((settings) => applyModeSelection(settings, mode, time)));
    dispatch(confirmationDismissed());
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return updateSettings((settings) => ({ ...settings, ...changes }));
}

export function updateReminderSlot(
  { id, mode }: Pick<ReminderSlot, 'id' | 'mode'>,
  changes: Partial<Pick<ReminderSlot, 'enabled' | 'time'>>,
): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    if (changes.time !== undefined && !isInSlotWindow(id, changes.time)) {
      throw new RangeError(`time ${changes.time} is outside the window of slot ${id}`);
    }
    const update = (slot: ReminderSlot): ReminderSlot =>
      slot.id === id && slot.mode === mode ? { ...slot, ...changes } : slot;
    await repository.enqueue(({ writer }) => dispatch(writeReminderSlots(writer, update)));
    void dispatch(reconcileReminders());
  };
}

/** Shows the system prompt. The reconciliation that follows reads the answer. */
export function requestReminderPermission(): AppThunk {
  return async (dispatch, _getState, { reminderScheduler, clock }) => {
    await reminderScheduler.requestPermission();
    const permissionRequestedAt = toIsoDateTime(clock.getCurrentTime());
    await dispatch(updateSettings((settings) => ({ ...settings, permissionRequestedAt })));
  };
}

export function setRemindersEnabled(remindersEnabled: boolean): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(updatePreferences({ remindersEnabled }));
    if (remindersEnabled && getState().device.permission === 'undetermined') {
      await dispatch(requestReminderPermission());
    }
  };
}

export function openSystemSettings(): AppThunk {
  return (_dispatch, _getState, { reminderScheduler }) => reminderScheduler.openSystemSettings();
}
