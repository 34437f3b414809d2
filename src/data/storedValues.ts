import { z } from 'zod';

import { formatSlotKey } from '../domain/slots';
import { getMonth } from '../domain/time';
import type { Entry, YearMonth } from '../domain/types';
import { parseJson } from './json';
import { entrySchema } from './schemas';

const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.number(), data: z.unknown().optional() });

export class NewerVersionError extends Error {
  constructor(key: string, version: number) {
    super(`${key} has version ${version}, but the newest supported is ${STORAGE_VERSION}`);
  }
}

export interface StoredValue {
  key: string;
  /** Null if the key does not exist. */
  text: string | null;
}

export interface DecodedValue<Data> extends StoredValue {
  /** The valid part of the value, or undefined if there is none. */
  data: Data | undefined;
  isCorrupt: boolean;
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

function unwrapEnvelope({ key, text }: StoredValue): unknown {
  const envelope = text === null ? undefined : envelopeSchema.safeParse(parseJson(text)).data;
  if (envelope && envelope.version > STORAGE_VERSION) {
    throw new NewerVersionError(key, envelope.version);
  }
  return envelope?.version === STORAGE_VERSION ? envelope.data : undefined;
}

export function decodeValue<Data>(value: StoredValue, schema: z.ZodType<Data>): DecodedValue<Data> {
  const { data } = schema.safeParse(unwrapEnvelope(value));
  return { ...value, data, isCorrupt: value.text !== null && data === undefined };
}

/** Keeps the valid entries of a month. Of two entries with one key, the last is kept. */
export function decodeMonth(value: StoredValue, month: YearMonth): DecodedValue<Entry[]> {
  const items = unwrapEnvelope(value);
  if (!Array.isArray(items)) return { ...value, data: undefined, isCorrupt: value.text !== null };

  const entriesByKey = new Map<string, Entry>();
  for (const item of items) {
    const entry = entrySchema.safeParse(item).data;
    if (entry && getMonth(entry.localDate) === month) entriesByKey.set(formatSlotKey(entry), entry);
  }
  return {
    ...value,
    data: entriesByKey.size > 0 ? Array.from(entriesByKey.values()) : undefined,
    isCorrupt: entriesByKey.size < items.length,
  };
}
