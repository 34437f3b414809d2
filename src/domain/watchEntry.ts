import { findEntry, getRecordingTime, isSlotOpen } from './entries';
import { getEffectiveMode, isBeforeModeSelection } from './modeSwitch';
import { isSlotCurrent } from './slots';
import { isBefore, MINUTE_MS } from './time';
import type { CheckIn, Entry, OffsetDateTime, Settings } from './types';
import type { EntryMessage, EntryResult } from './watchMessages';

const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

export function toCheckIn(message: EntryMessage): CheckIn {
  return {
    mode: message.mode,
    value: message.value,
    time: getRecordingTime(message),
    source: 'watch',
  };
}

/**
 * Returns 'store' if `message` must be written, or else the result to answer it with.
 * `receivedAt` is when the phone received it. `entries` must include those of its date.
 */
export function evaluateWatchEntry(
  message: EntryMessage,
  receivedAt: OffsetDateTime,
  settings: Settings,
  entries: readonly Entry[],
): EntryResult | 'store' {
  const time = getRecordingTime(message);
  if (!isSlotCurrent(message, time)) return 'invalid';
  if (time.epochMs > receivedAt.epochMs + MAX_CLOCK_SKEW_MS) return 'invalid';

  const { firstEntryAt, onboardedAt } = settings;
  if (firstEntryAt === null || onboardedAt === null) return 'notSetUp';
  if (isBefore(message.recordedAt, onboardedAt)) return 'notSetUp';

  const storedEntry = findEntry(entries, message);
  if (storedEntry && !isBefore(storedEntry.recordedAt, message.recordedAt)) {
    const isRetry =
      Date.parse(storedEntry.recordedAt) === time.epochMs && storedEntry.value === message.value;
    return isRetry ? 'saved' : 'superseded';
  }

  // A watch clock that runs slightly ahead can name a slot that the phone has not reached.
  const arrival = { ...receivedAt, epochMs: Math.max(receivedAt.epochMs, time.epochMs) };
  if (!isSlotOpen(message, arrival)) return 'slotEnded';
  if (storedEntry && !isSlotOpen(storedEntry, arrival)) return 'slotEnded';

  const isOtherMode = message.mode !== getEffectiveMode(settings);
  if (isOtherMode && !isBeforeModeSelection(settings, message.recordedAt)) return 'modeChanged';
  return 'store';
}
