import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';

import type { Mode } from '../src/constants/modes';
import { MAX_VALUE, MIN_VALUE } from '../src/constants/scales';
import { MODE_SLOTS, type SlotId } from '../src/constants/slots';
import { getMonthKey, REMINDER_SLOTS_KEY, SETTINGS_KEY } from '../src/data/keys';
import { encodeValue } from '../src/data/storedValues';
import { groupEntriesByMonth } from '../src/domain/entries';
import { DEFAULT_REMINDER_SLOTS } from '../src/domain/reminders';
import { DEFAULT_SETTINGS, inferSettings } from '../src/domain/settings';
import { addDays, getDiaryDate, MINUTE_MS, toIsoDateTime } from '../src/domain/time';
import type { Diary, Entry, OffsetDateTime } from '../src/domain/types';

const SKIPPED_DAY_RATE = 0.08;
const BLANK_SLOT_RATE = 0.14;
const WATCH_ENTRY_RATE = 0.1;

const TYPICAL_HOURS: Record<SlotId, number> = { morning: 8, midday: 13, day: 14, evening: 20 };
const SLOT_BIAS: Record<SlotId, number> = { morning: 0.7, midday: -0.5, day: -0.3, evening: 0.3 };

interface SampleOptions {
  dayCount: number;
  now: OffsetDateTime;
  seed?: number;
  /** The average number of days between mode switches. */
  runDayCount?: number;
}

/** Returns a reproducible diary that ends yesterday, with blanks, skipped days and switches. */
export function createSampleDiary(options: SampleOptions): Diary {
  const { dayCount, now, seed = 1, runDayCount = Math.min(dayCount * 0.7, 300) } = options;
  const generator = xoroshiro128plus(seed);
  const getRandom = (): number => uniformFloat64(generator);
  const getRunLength = (): number => Math.ceil(runDayCount * (0.8 + 0.4 * getRandom()));

  const today = getDiaryDate(now);
  const entries: Entry[] = [];
  const levels: Record<Mode, number> = { pain: 7, mood: 4 };
  let mode: Mode = 'pain';
  let switchDayIndex = getRunLength();

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    if (dayIndex === switchDayIndex) {
      mode = mode === 'pain' ? 'mood' : 'pain';
      switchDayIndex += getRunLength();
    }
    const baseline = (mode === 'pain' ? 3.8 : 6.2) + 1.4 * Math.sin(dayIndex / 70);
    levels[mode] += (baseline - levels[mode]) * 0.12 + (getRandom() - 0.5) * 1.6;
    if (getRandom() < SKIPPED_DAY_RATE) continue;

    const localDate = addDays(today, dayIndex - dayCount);
    for (const slot of MODE_SLOTS[mode]) {
      if (getRandom() < BLANK_SLOT_RATE) continue;
      const value = Math.round(levels[mode] + SLOT_BIAS[slot] + (getRandom() - 0.5) * 2);
      const minute = TYPICAL_HOURS[slot] * 60 + Math.floor(getRandom() * 90) - now.tzOffsetMin;
      const recordedAt = new Date(Date.parse(localDate) + minute * MINUTE_MS).toISOString();
      entries.push({
        id: `00000000-0000-4000-8000-${String(entries.length).padStart(12, '0')}`,
        localDate,
        slot,
        mode,
        value: Math.min(MAX_VALUE, Math.max(MIN_VALUE, value)),
        recordedAt,
        updatedAt: recordedAt,
        source: getRandom() < WATCH_ENTRY_RATE ? 'watch' : 'phone',
        tzOffsetMin: now.tzOffsetMin,
      });
    }
  }

  const settings = inferSettings(entries) ?? {
    ...DEFAULT_SETTINGS,
    onboardedAt: toIsoDateTime(now),
  };
  return { settings, reminderSlots: DEFAULT_REMINDER_SLOTS, entries };
}

/** Returns the key-value pairs that store `diary`. */
export function toStoragePairs({ settings, reminderSlots, entries }: Diary): [string, string][] {
  const months = Object.entries(groupEntriesByMonth(entries));
  return [
    [SETTINGS_KEY, encodeValue(settings)],
    [REMINDER_SLOTS_KEY, encodeValue(reminderSlots)],
    ...months.map(([month, data]): [string, string] => [getMonthKey(month), encodeValue(data)]),
  ];
}
