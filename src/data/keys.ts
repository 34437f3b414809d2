import type { YearMonth } from '../domain/types';

export const KEY_PREFIX = 'tidemark:';
export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const REMINDER_SLOTS_KEY = `${KEY_PREFIX}reminderSlots`;
export const RESTORE_MARKER_KEY = `${KEY_PREFIX}restoreInProgress`;
const MONTH_KEY_PREFIX = `${KEY_PREFIX}entries:`;

export function getMonthKey(month: YearMonth): string {
  return `${MONTH_KEY_PREFIX}${month}`;
}

export function getCorruptCopyKey(key: string, epochMs: number): string {
  return `${KEY_PREFIX}corrupt:${key}:${epochMs}`;
}

/** Returns the months that have a key in `keys`, oldest first. */
export function getStoredMonths(keys: readonly string[]): YearMonth[] {
  return keys
    .filter((key) => key.startsWith(MONTH_KEY_PREFIX))
    .map((key) => key.slice(MONTH_KEY_PREFIX.length))
    .sort();
}
