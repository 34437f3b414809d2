import type { Dayjs } from 'dayjs';

import { DIARY_DAY_START_HOUR, type SlotId } from '../constants/slots';
import { findEntry } from './entries';
import { getDiaryDate, parseWallClock, toWallClock } from './time';
import type { Diary, LocalDate, OffsetDateTime, ReminderSlot, TimeOfDay } from './types';

export const DEFAULT_REMINDER_SLOTS: ReminderSlot[] = [
  { id: 'morning', mode: 'pain', enabled: true, time: '09:00', scheduledNotificationId: null },
  { id: 'midday', mode: 'pain', enabled: true, time: '13:00', scheduledNotificationId: null },
  { id: 'evening', mode: 'pain', enabled: true, time: '20:00', scheduledNotificationId: null },
  { id: 'day', mode: 'mood', enabled: true, time: '14:00', scheduledNotificationId: null },
  { id: 'evening', mode: 'mood', enabled: true, time: '20:00', scheduledNotificationId: null },
];

export interface PlannedReminder {
  slotId: SlotId;
  time: TimeOfDay;
  /** The diary date whose firing is left out, because its slot already has an entry. */
  skipLocalDate?: LocalDate;
}

/** Returns the wall-clock time of a diary date's reminder, which may be after midnight. */
export function getFiringWallClock(diaryDate: LocalDate, time: TimeOfDay): Dayjs {
  const wallClock = parseWallClock(diaryDate, time);
  return wallClock.hour() < DIARY_DAY_START_HOUR ? wallClock.add(1, 'day') : wallClock;
}

/**
 * Returns the reminders that should be scheduled at `now`. They follow `mode`, not `pendingMode`.
 * `entries` must include those of the current diary date.
 */
export function planReminders(
  { settings, reminderSlots, entries }: Diary,
  now: OffsetDateTime,
): PlannedReminder[] {
  if (!settings.remindersEnabled) return [];
  const localDate = getDiaryDate(now);
  return reminderSlots
    .filter(({ mode, enabled }) => enabled && mode === settings.mode)
    .map(({ id, mode, time }) => {
      const isFilled = findEntry(entries, { localDate, slot: id, mode }) !== undefined;
      const isStillToCome = getFiringWallClock(localDate, time).isAfter(toWallClock(now));
      return { slotId: id, time, skipLocalDate: isFilled && isStillToCome ? localDate : undefined };
    });
}
