import type { Mode } from '../constants/modes';
import { isBefore, toIsoDateTime } from './time';
import type { Entry, IsoDateTime, OffsetDateTime, Settings } from './types';

/** Returns the mode of the next entry. Every scale on screen must use it. */
export function getEffectiveMode({ mode, pendingMode }: Settings): Mode {
  return pendingMode ?? mode;
}

/** Selecting the other mode makes it pending, and selecting the active mode clears that. */
export function applyModeSelection(settings: Settings, mode: Mode, time: OffsetDateTime): Settings {
  if (mode === getEffectiveMode(settings)) return settings;
  return {
    ...settings,
    pendingMode: mode === settings.mode ? null : mode,
    modeSelectedAt: toIsoDateTime(time),
  };
}

export function isBeforeModeSelection(settings: Settings, recordedAt: IsoDateTime): boolean {
  return settings.modeSelectedAt !== null && isBefore(recordedAt, settings.modeSelectedAt);
}

/** Returns the settings with a pending switch committed, if `entry` is that switch's next entry. */
export function commitModeSwitch(settings: Settings, entry: Entry): Settings {
  // Only a watch entry can arrive late. A phone entry follows the selection even if the clock
  // has been set back since.
  const predatesSelection =
    entry.source === 'watch' && isBeforeModeSelection(settings, entry.recordedAt);
  if (entry.mode !== settings.pendingMode || predatesSelection) return settings;
  return { ...settings, mode: entry.mode, pendingMode: null };
}
