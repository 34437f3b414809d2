import { DEFAULT_REMINDER_SLOTS } from '../../src/domain/reminders';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';

const RECORDING_TIMES = { morning: '08:30', midday: '13:15', day: '14:10', evening: '20:05' };

/** Parses an ISO time with an explicit offset, such as 2027-01-10T10:00+05:30. */
export function parseTime(text) {
  const [, sign, hours, minutes] = text.match(/([+-])(\d\d):(\d\d)$/);
  const tzOffsetMin = Number(hours) * 60 + Number(minutes);
  return { epochMs: Date.parse(text), tzOffsetMin: sign === '-' ? -tzOffsetMin : tzOffsetMin };
}

export function buildEntry(localDate, mode, slot, value, overrides = {}) {
  const recordedAt = `${localDate}T${RECORDING_TIMES[slot]}:00.000Z`;
  return {
    id: `${localDate}-${mode}-${slot}`,
    localDate,
    slot,
    mode,
    value,
    recordedAt,
    updatedAt: recordedAt,
    source: 'phone',
    tzOffsetMin: 0,
    ...overrides,
  };
}

/** Builds the diary of a user who has finished onboarding and has logged before. */
export function buildDiary({
  entries = [],
  reminderSlots = DEFAULT_REMINDER_SLOTS,
  ...settings
} = {}) {
  return {
    settings: {
      ...DEFAULT_SETTINGS,
      onboardedAt: '2026-01-01T08:00:00.000Z',
      firstEntryAt: '2026-01-01T09:00:00.000Z',
      watchHintShown: true,
      ...settings,
    },
    reminderSlots,
    entries,
  };
}

export const NO_FIRST_ENTRY = { firstEntryAt: null, watchHintShown: false };

/** Builds a PickedFile from text or bytes. */
export function buildFile(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { byteCount: bytes.length, readBytes: async () => bytes };
}
