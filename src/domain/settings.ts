import { compareEntries } from './entries';
import { commitModeSwitch } from './modeSwitch';
import type { Entry, Settings } from './types';

export const MAX_SUBJECT_LABEL_LENGTH = 30;

export const DEFAULT_SETTINGS: Settings = {
  mode: 'pain',
  pendingMode: null,
  modeSelectedAt: null,
  numericDisplay: false,
  subjectLabel: 'Me',
  remindersEnabled: true,
  permissionRequestedAt: null,
  onboardedAt: null,
  firstEntryAt: null,
  watchHintShown: false,
};

export function normalizeSubjectLabel(text: string): string {
  return text.trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the settings that follow from storing `entry`: the same object if none changes. */
export function applyEntryToSettings(settings: Settings, entry: Entry): Settings {
  const committed = commitModeSwitch(settings, entry);
  if (committed.firstEntryAt !== null) return committed;
  return { ...committed, firstEntryAt: entry.recordedAt, watchHintShown: true };
}

/** Returns replacements for lost settings, or undefined if `entries` is empty. */
export function inferSettings(entries: readonly Entry[]): Settings | undefined {
  const sortedEntries = [...entries].sort(compareEntries);
  const oldest = sortedEntries[0];
  const newest = sortedEntries.at(-1);
  if (!oldest || !newest) return undefined;
  return {
    ...DEFAULT_SETTINGS,
    mode: newest.mode,
    onboardedAt: oldest.recordedAt,
    firstEntryAt: oldest.recordedAt,
    watchHintShown: true,
  };
}
