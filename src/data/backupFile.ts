import { z } from 'zod';

import { formatSlotKey } from '../domain/slots';
import type { Diary, Entry, IsoDateTime, LocalDate } from '../domain/types';
import type { PickedFile } from '../services/fileExchange';
import { parseJson } from './json';
import { entrySchema, reminderSlotsSchema, settingsSchema } from './schemas';

const APP_ID = 'tidemark';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;

export type BackupProblem =
  | { type: 'tooLarge' | 'empty' | 'notUtf8' | 'notBackup' | 'incomplete' | 'newerVersion' }
  | { type: 'invalidSettings' }
  | { type: 'invalidEntry'; entryNumber: number }
  | { type: 'duplicateEntry'; entry: Entry };

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Backup file rejected: ${problem.type}`);
  }
}

const headerSchema = z.looseObject({ app: z.literal(APP_ID), version: z.int().min(1) });

export function getBackupFileName(date: LocalDate): string {
  return `tidemark-backup-${date}.json`;
}

export function encodeBackup(diary: Diary, exportedAt: IsoDateTime): string {
  const { settings, reminderSlots, entries } = diary;
  return JSON.stringify({
    app: APP_ID,
    version: BACKUP_VERSION,
    exportedAt,
    settings,
    reminderSlots,
    entries,
  });
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError({ type: 'notUtf8' });
  }
}

function parseEntries(items: unknown[]): Entry[] {
  const keys = new Set<string>();
  return items.map((item, index) => {
    const entry = entrySchema.safeParse(item).data;
    if (!entry) throw new BackupError({ type: 'invalidEntry', entryNumber: index + 1 });
    const key = formatSlotKey(entry);
    if (keys.has(key)) throw new BackupError({ type: 'duplicateEntry', entry });
    keys.add(key);
    return entry;
  });
}

function parseBackup(text: string): Diary {
  if (text.trim() === '') throw new BackupError({ type: 'empty' });
  const json = parseJson(text);
  if (json === undefined) {
    throw new BackupError({ type: text.includes(`"${APP_ID}"`) ? 'incomplete' : 'notBackup' });
  }

  const backup = headerSchema.safeParse(json).data;
  if (!backup) throw new BackupError({ type: 'notBackup' });
  if (backup.version > BACKUP_VERSION) throw new BackupError({ type: 'newerVersion' });
  if (!Array.isArray(backup.entries)) throw new BackupError({ type: 'incomplete' });

  const settings = settingsSchema.safeParse(backup.settings).data;
  const reminderSlots = reminderSlotsSchema.safeParse(backup.reminderSlots).data;
  if (!settings?.onboardedAt || !reminderSlots) throw new BackupError({ type: 'invalidSettings' });
  return { settings, reminderSlots, entries: parseEntries(backup.entries) };
}

/** Validates the whole file. Throws BackupError for the first problem found. */
export async function readBackup(file: PickedFile): Promise<Diary> {
  if (file.byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) {
    throw new BackupError({ type: 'tooLarge' });
  }
  return parseBackup(decodeUtf8(await file.readBytes()));
}
