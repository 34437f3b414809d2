import type { Mode } from '../../constants/modes';
import { findEntry, isSlotOpen } from '../../domain/entries';
import { formatSlotKey, getSlotKey } from '../../domain/slots';
import { getMonth } from '../../domain/time';
import type { CheckIn } from '../../domain/types';
import { confirmationDismissed, saveConfirmed } from '../confirmationSlice';
import type { AppThunk } from '../createStore';
import { clockRead } from '../deviceSlice';
import { selectCurrentSlot, selectSettings } from '../selectors';
import { writeCheckIn } from './writeCheckIn';

/**
 * Stores `value` in the slot that is current at the call. `mode` is the scale that was on screen.
 * Rejects, with nothing changed, if the entry cannot be written.
 */
export function saveEntry(mode: Mode, value: number): AppThunk {
  return async (dispatch, getState, { repository, clock }) => {
    const time = clock.getCurrentTime();
    const checkIn: CheckIn = { mode, value, time, source: 'phone' };
    const slotKey = getSlotKey(mode, time);
    dispatch(clockRead(time));
    dispatch(confirmationDismissed());

    await repository.enqueue(async ({ reader, writer }) => {
      const monthEntries = await reader.readEntries([getMonth(slotKey.localDate)]);
      const storedEntry = findEntry(monthEntries, slotKey);
      if (storedEntry && !isSlotOpen(storedEntry, time)) {
        throw new Error(`Slot ${formatSlotKey(slotKey)} has ended at its entry's tzOffsetMin`);
      }

      const before = selectSettings(getState());
      const entry = await dispatch(writeCheckIn(writer, checkIn, monthEntries, time));
      const after = selectSettings(getState());
      dispatch(
        saveConfirmed({
          entry,
          hasSwitchedMode: after.mode !== before.mode,
          hasWatchHint: after.watchHintShown !== before.watchHintShown,
          displaySlot: selectCurrentSlot(getState()),
        }),
      );
    });
  };
}
