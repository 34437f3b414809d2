/** The watch protocol. targets/watch/Messages.swift mirrors these types field for field. */
import { MODE_NAMES, type Mode } from '../constants/modes';
import { formatLevel, INITIAL_VALUES, SCALES } from '../constants/scales';
import {
  DIARY_DAY_START_HOUR,
  MODE_SLOTS,
  SLOT_NAMES,
  SLOT_WINDOWS,
  type SlotId,
} from '../constants/slots';
import type { Entry, IsoDateTime, Settings, SlotKey } from './types';

/** Watch to phone. */
export interface EntryMessage extends SlotKey {
  type: 'entry';
  messageId: string;
  value: number;
  recordedAt: IsoDateTime;
  tzOffsetMin: number;
}

/** Phone to watch: all that the watch needs to log while the phone is unreachable. */
export interface StateMessage extends SlotKey {
  type: 'state';
  isSetUp: boolean;
  modeName: string;
  numericDisplay: boolean;
  dayStartHour: number;
  slotWindows: { id: SlotId; name: string; startHour: number; endHour: number }[];
  /** The text under the drawing, indexed by value. */
  labels: string[];
  initialValue: number;
  /** The value stored for (localDate, slot, mode). */
  savedValue: number | null;
}

export type EntryResult =
  'saved' | 'superseded' | 'slotEnded' | 'modeChanged' | 'notSetUp' | 'invalid';

/** Phone to watch: the answer to one EntryMessage. */
export interface EntryResultMessage {
  type: 'entryResult';
  messageId: string;
  result: EntryResult;
  /** What the watch shows. */
  text: string;
}

export function createStateMessage(
  settings: Settings,
  currentSlot: SlotKey,
  currentEntry: Entry | undefined,
): StateMessage {
  const { mode } = currentSlot;
  const { numericDisplay } = settings;
  return {
    type: 'state',
    ...currentSlot,
    isSetUp: settings.firstEntryAt !== null,
    modeName: MODE_NAMES[mode],
    numericDisplay,
    dayStartHour: DIARY_DAY_START_HOUR,
    slotWindows: MODE_SLOTS[mode].map((id) => ({ id, name: SLOT_NAMES[id], ...SLOT_WINDOWS[id] })),
    labels: SCALES[mode].map((level) =>
      numericDisplay ? formatLevel(level, true) : `${level.value} · ${level.label}`,
    ),
    initialValue: INITIAL_VALUES[mode],
    savedValue: currentEntry?.value ?? null,
  };
}

export function createResultMessage(
  messageId: string,
  result: EntryResult,
  effectiveMode: Mode,
): EntryResultMessage {
  const texts: Record<EntryResult, string> = {
    saved: 'Saved',
    superseded: 'A newer check-in is already saved',
    slotEnded: 'That check-in has passed',
    modeChanged: `Now tracking ${MODE_NAMES[effectiveMode]}. Please log again.`,
    notSetUp: 'Log once on your phone first',
    invalid: 'Something went wrong. Please log again.',
  };
  return { type: 'entryResult', messageId, result, text: texts[result] };
}
