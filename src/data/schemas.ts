import { z } from 'zod';

import { MODES } from '../constants/modes';
import { MAX_VALUE, MIN_VALUE } from '../constants/scales';
import { MODE_SLOTS, SLOT_IDS } from '../constants/slots';
import { DEFAULT_REMINDER_SLOTS } from '../domain/reminders';
import {
  countCodePoints,
  MAX_SUBJECT_LABEL_LENGTH,
  normalizeSubjectLabel,
} from '../domain/settings';
import { isInSlotWindow } from '../domain/slots';
import type { Entry, ReminderSlot, Settings } from '../domain/types';

const MAX_OFFSET_MIN = 18 * 60;

const modeSchema = z.enum(MODES);
const slotIdSchema = z.enum(SLOT_IDS);
const dateTimeSchema = z.iso.datetime({ offset: true });

/** The messages are shown beside the label field. */
export const optionalSubjectLabelSchema = z
  .string()
  .overwrite(normalizeSubjectLabel)
  .refine(
    (label) => countCodePoints(label) <= MAX_SUBJECT_LABEL_LENGTH,
    `Use ${MAX_SUBJECT_LABEL_LENGTH} characters or fewer.`,
  );

export const subjectLabelSchema = optionalSubjectLabelSchema.min(1, 'Enter a name, such as Me.');

export const settingsSchema: z.ZodType<Settings> = z.object({
  mode: modeSchema,
  pendingMode: modeSchema.nullable(),
  modeSelectedAt: dateTimeSchema.nullable().default(null),
  numericDisplay: z.boolean(),
  subjectLabel: subjectLabelSchema,
  remindersEnabled: z.boolean(),
  permissionRequestedAt: dateTimeSchema.nullable().default(null),
  onboardedAt: dateTimeSchema.nullable(),
  firstEntryAt: dateTimeSchema.nullable(),
  watchHintShown: z.boolean(),
});

const reminderSlotSchema = z
  .object({
    id: slotIdSchema,
    mode: modeSchema,
    enabled: z.boolean(),
    time: z.iso.time({ precision: -1 }),
    scheduledNotificationId: z.string().nullable().default(null),
  })
  .refine(({ id, time }) => isInSlotWindow(id, time), 'time must be inside the slot window');

export const reminderSlotsSchema: z.ZodType<ReminderSlot[]> = z
  .array(reminderSlotSchema)
  .length(DEFAULT_REMINDER_SLOTS.length)
  .refine(
    (slots) =>
      DEFAULT_REMINDER_SLOTS.every((expected) =>
        slots.some(({ id, mode }) => id === expected.id && mode === expected.mode),
      ),
    'reminderSlots must have one row for each (mode, id)',
  );

/** The fields that a stored entry and a watch message share. */
export const recordingFields = {
  localDate: z.iso.date(),
  slot: slotIdSchema,
  mode: modeSchema,
  value: z.int().min(MIN_VALUE).max(MAX_VALUE),
  recordedAt: dateTimeSchema,
  tzOffsetMin: z.int().min(-MAX_OFFSET_MIN).max(MAX_OFFSET_MIN),
};

export const entrySchema: z.ZodType<Entry> = z
  .object({
    id: z.string().min(1),
    ...recordingFields,
    updatedAt: dateTimeSchema,
    source: z.enum(['phone', 'watch']),
  })
  .refine(({ mode, slot }) => MODE_SLOTS[mode].includes(slot), 'slot must belong to mode');
