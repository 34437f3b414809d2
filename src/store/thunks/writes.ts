/** Steps that run inside a repository task. Each changes the store only after its write succeeds. */
import { shallowEqual } from 'react-redux';

import type { DiaryWriter } from '../../data/diaryWriter';
import type { ReminderSlot, Settings } from '../../domain/types';
import type { AppThunk } from '../createStore';
import { reminderSlotsWritten, settingsWritten } from '../diarySlice';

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
