import { groupEntriesByMonth } from '../domain/entries';
import type { Diary, Entry, ReminderSlot, Settings, YearMonth } from '../domain/types';
import type { KeyValueStorage } from '../services/keyValueStorage';
import {
  getMonthKey,
  getStoredMonths,
  KEY_PREFIX,
  REMINDER_SLOTS_KEY,
  RESTORE_MARKER_KEY,
  SETTINGS_KEY,
} from './keys';
import { encodeValue } from './storedValues';

const MONTHS_PER_BATCH = 12;

export class DiaryWriter {
  constructor(private readonly storage: KeyValueStorage) {}

  writeSettings(settings: Settings, previous: Settings): Promise<void> {
    return this.replaceValue(SETTINGS_KEY, settings, previous.onboardedAt ? previous : undefined);
  }

  writeReminderSlots(slots: ReminderSlot[], previous: ReminderSlot[]): Promise<void> {
    return this.replaceValue(REMINDER_SLOTS_KEY, slots, previous);
  }

  writeMonth(month: YearMonth, entries: Entry[], previous: Entry[]): Promise<void> {
    return this.replaceValue(getMonthKey(month), entries, previous.length ? previous : undefined);
  }

  /** Removes the settings last, so an interruption never leaves entries without settings. */
  async deleteAll(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    await this.storage.multiRemove(
      keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== SETTINGS_KEY),
    );
    await this.storage.multiRemove([SETTINGS_KEY]);
  }

  /** Writes all of `diary` or none of it. `onProgress` receives a fraction from 0 to 1. */
  async restore(diary: Diary, onProgress: (fraction: number) => Promise<void>): Promise<void> {
    const storedMonths = getStoredMonths(await this.discardInterruptedRestore());
    if (storedMonths.length > 0) {
      throw new Error(`restore requires an empty diary, but ${storedMonths.length} months exist`);
    }
    const months = Object.entries(groupEntriesByMonth(diary.entries));
    try {
      await this.storage.setItem(RESTORE_MARKER_KEY, encodeValue(true));
      for (let start = 0; start < months.length; start += MONTHS_PER_BATCH) {
        await onProgress(start / months.length);
        const batch = months.slice(start, start + MONTHS_PER_BATCH);
        await this.storage.multiSet(
          batch.map(([month, entries]) => [getMonthKey(month), encodeValue(entries)]),
        );
      }
      await this.storage.setItem(REMINDER_SLOTS_KEY, encodeValue(diary.reminderSlots));
      await this.storage.setItem(SETTINGS_KEY, encodeValue(diary.settings));
      await this.storage.multiRemove([RESTORE_MARKER_KEY]);
    } catch (error) {
      // If this fails too, the marker remains and the partial data is discarded later.
      await this.discardInterruptedRestore().catch(() => undefined);
      throw error;
    }
  }

  /** Removes the data of a restore whose marker still exists. Returns the keys that remain. */
  async discardInterruptedRestore(): Promise<readonly string[]> {
    const keys = await this.storage.getAllKeys();
    if (!keys.includes(RESTORE_MARKER_KEY)) return keys;
    const monthKeys = getStoredMonths(keys).map(getMonthKey);
    await this.storage.multiRemove([...monthKeys, REMINDER_SLOTS_KEY, SETTINGS_KEY]);
    await this.storage.multiRemove([RESTORE_MARKER_KEY]);
    return this.storage.getAllKeys();
  }

  /**
   * On iOS a failed write still changes the in-memory value, which a later write can persist. So
   * a failure writes `previous` again, or removes the key if `previous` is undefined.
   */
  private async replaceValue(key: string, data: unknown, previous: unknown): Promise<void> {
    try {
      await this.storage.setItem(key, encodeValue(data));
    } catch (error) {
      const rollback =
        previous === undefined
          ? this.storage.multiRemove([key])
          : this.storage.setItem(key, encodeValue(previous));
      await rollback.catch(() => undefined);
      throw error;
    }
  }
}
