import type { Mode } from '../constants/modes';
import { DIARY_DAY_START_HOUR, MODE_SLOTS, SLOT_WINDOWS, type SlotId } from '../constants/slots';
import { getDiaryDate, getTimeOfDay, parseTimeOfDay } from './time';
import type { OffsetDateTime, SlotKey, TimeOfDay } from './types';

/** Returns the hour of `time` counted from the diary date's midnight, so 01:30 gives 25. */
function getDiaryHour(time: TimeOfDay): number {
  const { hour } = parseTimeOfDay(time);
  return hour < DIARY_DAY_START_HOUR ? hour + 24 : hour;
}

function formatDiaryHour(diaryHour: number): string {
  return String(diaryHour % 24).padStart(2, '0');
}

export function isInSlotWindow(slot: SlotId, time: TimeOfDay): boolean {
  const { startHour, endHour } = SLOT_WINDOWS[slot];
  const hour = getDiaryHour(time);
  return hour >= startHour && hour < endHour;
}

/** `last` is the window's final minute, and `end` the first minute after it. */
export function getSlotBounds(slot: SlotId): Record<'first' | 'last' | 'end', TimeOfDay> {
  const { startHour, endHour } = SLOT_WINDOWS[slot];
  return {
    first: `${formatDiaryHour(startHour)}:00`,
    last: `${formatDiaryHour(endHour - 1)}:59`,
    end: `${formatDiaryHour(endHour)}:00`,
  };
}

/** Returns the key of the only slot that `mode` can record at `time`. */
export function getSlotKey(mode: Mode, time: OffsetDateTime): SlotKey {
  const timeOfDay = getTimeOfDay(time);
  const slot = MODE_SLOTS[mode].find((candidate) => isInSlotWindow(candidate, timeOfDay));
  if (!slot) throw new RangeError(`No ${mode} slot contains time ${timeOfDay}`);
  return { localDate: getDiaryDate(time), slot, mode };
}

export function isSameSlot(first: SlotKey, second: SlotKey): boolean {
  return (
    first.localDate === second.localDate && first.slot === second.slot && first.mode === second.mode
  );
}

export function formatSlotKey({ localDate, slot, mode }: SlotKey): string {
  return `${localDate}/${slot}/${mode}`;
}

export function isSlotCurrent(key: SlotKey, time: OffsetDateTime): boolean {
  return isSameSlot(key, getSlotKey(key.mode, time));
}

/** Returns whether `key` is a slot of the current diary date that has not started. */
export function isSlotLaterToday(key: SlotKey, time: OffsetDateTime): boolean {
  return (
    key.localDate === getDiaryDate(time) &&
    SLOT_WINDOWS[key.slot].startHour > getDiaryHour(getTimeOfDay(time))
  );
}
