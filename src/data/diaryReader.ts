import { DEFAULT_REMINDER_SLOTS } from '../domain/reminders';
import { DEFAULT_SETTINGS, inferSettings } from '../domain/settings';
import type { Entry, ReminderSlot, Settings, YearMonth } from '../domain/types';
import type { Clock } from '../services/clock';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { DiaryWriter } from './diaryWriter';
import {
  getCorruptCopyKey,
  getMonthKey,
  getStoredMonths,
  REMINDER_SLOTS_KEY,
  SETTINGS_KEY,
} from './keys';
import { reminderSlotsSchema, settingsSchema } from './schemas';
import {
  decodeMonth,
  decodeValue,
  encodeValue,
  type DecodedValue,
  type StoredValue,
} from './storedValues';

export type EntriesByMonth = Record<YearMonth, Entry[]>;

export interface LaunchData {
  settings: Settings;
  reminderSlots: ReminderSlot[];
  storedMonths: YearMonth[];
  entriesByMonth: EntriesByMonth;
}

/** Reads and validates stored values. A value with a newer version throws NewerVersionError. */
export class DiaryReader {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly writer: DiaryWriter,
    private readonly clock: Clock,
    private readonly onCorruptValue: () => void,
  ) {}

  async readLaunchData(currentMonth: YearMonth): Promise<LaunchData> {
    const storedMonths = getStoredMonths(await this.writer.discardInterruptedRestore());
    const monthKey = getMonthKey(currentMonth);
    const getValue = await this.readValues([SETTINGS_KEY, REMINDER_SLOTS_KEY, monthKey]);
    const settings = decodeValue(getValue(SETTINGS_KEY), settingsSchema);
    const reminderSlots = decodeValue(getValue(REMINDER_SLOTS_KEY), reminderSlotsSchema);
    const entries = decodeMonth(getValue(monthKey), currentMonth);
    await this.quarantineCorruptValues([settings, reminderSlots, entries]);

    return {
      settings: settings.data ?? (await this.recoverSettings(storedMonths)),
      reminderSlots: reminderSlots.data ?? DEFAULT_REMINDER_SLOTS,
      storedMonths,
      entriesByMonth: { [currentMonth]: entries.data ?? [] },
    };
  }

  async readMonths(months: readonly YearMonth[]): Promise<EntriesByMonth> {
    if (months.length === 0) return {};
    const getValue = await this.readValues(months.map(getMonthKey));
    const values = months.map((month) => ({
      month,
      ...decodeMonth(getValue(getMonthKey(month)), month),
    }));
    await this.quarantineCorruptValues(values);
    return Object.fromEntries(values.map(({ month, data }) => [month, data ?? []]));
  }

  async readEntries(months: readonly YearMonth[]): Promise<Entry[]> {
    return Object.values(await this.readMonths(months)).flat();
  }

  private async readValues(keys: string[]): Promise<(key: string) => StoredValue> {
    const textsByKey = new Map(await this.storage.multiGet(keys));
    return (key) => ({ key, text: textsByKey.get(key) ?? null });
  }

  /** Copies each corrupt value unchanged, and only then replaces it with its valid part. */
  private async quarantineCorruptValues(values: DecodedValue<unknown>[]): Promise<void> {
    for (const { key, text, data, isCorrupt } of values) {
      if (!isCorrupt || text === null) continue;
      await this.storage.setItem(getCorruptCopyKey(key, this.clock.getCurrentTime().epochMs), text);
      this.onCorruptValue();
      if (data === undefined) await this.storage.multiRemove([key]);
      else await this.storage.setItem(key, encodeValue(data));
    }
  }

  private async recoverSettings(storedMonths: YearMonth[]): Promise<Settings> {
    const settings = inferSettings(await this.readEntries(storedMonths));
    if (!settings) return DEFAULT_SETTINGS;
    // If this write fails, the next launch infers the same settings again.
    await this.storage.setItem(SETTINGS_KEY, encodeValue(settings)).catch(() => undefined);
    return settings;
  }
}
