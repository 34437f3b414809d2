import type { Mode } from '../constants/modes';
import type { SlotId } from '../constants/slots';

/** YYYY-MM-DD. Sorts and compares as a string. */
export type LocalDate = string;
/** YYYY-MM. */
export type YearMonth = string;
/** HH:mm, 24-hour. */
export type TimeOfDay = string;
/** An ISO 8601 instant. */
export type IsoDateTime = string;

export interface OffsetDateTime {
  epochMs: number;
  /** Minutes east of UTC. */
  tzOffsetMin: number;
}

/** The unique key of an entry. */
export interface SlotKey {
  localDate: LocalDate;
  slot: SlotId;
  mode: Mode;
}

export interface Entry extends SlotKey {
  id: string;
  value: number;
  recordedAt: IsoDateTime;
  updatedAt: IsoDateTime;
  source: 'phone' | 'watch';
  tzOffsetMin: number;
}

/** A value as the user submitted it, before it is stored as an entry. */
export interface CheckIn {
  mode: Mode;
  value: number;
  time: OffsetDateTime;
  source: Entry['source'];
}

export interface Settings {
  mode: Mode;
  pendingMode: Mode | null;
  modeSelectedAt: IsoDateTime | null;
  numericDisplay: boolean;
  subjectLabel: string;
  remindersEnabled: boolean;
  permissionRequestedAt: IsoDateTime | null;
  onboardedAt: IsoDateTime | null;
  firstEntryAt: IsoDateTime | null;
  watchHintShown: boolean;
}

export interface ReminderSlot {
  id: SlotId;
  mode: Mode;
  enabled: boolean;
  time: TimeOfDay;
  scheduledNotificationId: string | null;
}

export interface Diary {
  settings: Settings;
  reminderSlots: ReminderSlot[];
  entries: Entry[];
}
