import { MAX_VALUE, MIN_VALUE } from '../constants/scales';
import { getSlotKey, isSameSlot, isSlotCurrent } from './slots';
import { getMonth, toIsoDateTime } from './time';
import type { CheckIn, Entry, OffsetDateTime, SlotKey, YearMonth } from './types';

/** A larger offset difference than a daylight-saving change means travel. */
const MAX_DST_SHIFT_MIN = 60;

export function getRecordingTime(
  record: Pick<Entry, 'recordedAt' | 'tzOffsetMin'>,
): OffsetDateTime {
  return { epochMs: Date.parse(record.recordedAt), tzOffsetMin: record.tzOffsetMin };
}

export function findEntry(entries: readonly Entry[], key: SlotKey): Entry | undefined {
  return entries.find((entry) => isSameSlot(entry, key));
}

/**
 * Returns whether the slot that `record` was made in is still open at `time`. Westward travel can
 * bring an ended slot round again, so after travel it must also be current at the record's offset.
 */
export function isSlotOpen(
  record: SlotKey & { tzOffsetMin: number },
  time: OffsetDateTime,
): boolean {
  const { tzOffsetMin } = record;
  const hasTravelled = Math.abs(time.tzOffsetMin - tzOffsetMin) > MAX_DST_SHIFT_MIN;
  return (
    isSlotCurrent(record, time) &&
    (!hasTravelled || isSlotCurrent(record, { epochMs: time.epochMs, tzOffsetMin }))
  );
}

export function createEntry(checkIn: CheckIn, id: string, writeTime: OffsetDateTime): Entry {
  const { mode, value, time, source } = checkIn;
  if (!Number.isInteger(value) || value < MIN_VALUE || value > MAX_VALUE) {
    throw new RangeError(`value must be an integer from 0 to 10, got ${value}`);
  }
  return {
    id,
    ...getSlotKey(mode, time),
    value,
    recordedAt: toIsoDateTime(time),
    updatedAt: toIsoDateTime(writeTime),
    source,
    tzOffsetMin: time.tzOffsetMin,
  };
}

/** Returns `entries` with `entry` in place of any entry that has its key. */
export function upsertEntry(entries: readonly Entry[], entry: Entry): Entry[] {
  return [...entries.filter((other) => !isSameSlot(other, entry)), entry];
}

/** Orders by diary date, then by `recordedAt`. */
export function compareEntries(first: Entry, second: Entry): number {
  if (first.localDate !== second.localDate) return first.localDate < second.localDate ? -1 : 1;
  return Date.parse(first.recordedAt) - Date.parse(second.recordedAt);
}

export function groupEntriesByMonth(entries: readonly Entry[]): Record<YearMonth, Entry[]> {
  const entriesByMonth: Record<YearMonth, Entry[]> = {};
  for (const entry of entries) (entriesByMonth[getMonth(entry.localDate)] ??= []).push(entry);
  return entriesByMonth;
}
