import type { Mode } from './modes';

export const SLOT_IDS = ['morning', 'midday', 'evening', 'day'] as const;
export type SlotId = (typeof SLOT_IDS)[number];

/** A diary date runs from this wall-clock hour to the same hour of the next calendar date. */
export const DIARY_DAY_START_HOUR = 4;

export const SLOT_NAMES: Record<SlotId, string> = {
  morning: 'Morning',
  midday: 'Mid-day',
  evening: 'Evening',
  day: 'Day',
};

/** Hours from the diary date's midnight, `endHour` exclusive. 28 is 04:00 the next day. */
export const SLOT_WINDOWS: Record<SlotId, { startHour: number; endHour: number }> = {
  morning: { startHour: 4, endHour: 12 },
  midday: { startHour: 12, endHour: 17 },
  day: { startHour: 4, endHour: 17 },
  evening: { startHour: 17, endHour: 28 },
};

/** Each mode's slots, in chronological order. */
export const MODE_SLOTS: Record<Mode, readonly SlotId[]> = {
  pain: ['morning', 'midday', 'evening'],
  mood: ['day', 'evening'],
};

/** A reminder appears on the lock screen, so its title names the slot and nothing else. */
export function formatReminderTitle(slot: SlotId): string {
  return `${SLOT_NAMES[slot]} check-in`;
}
