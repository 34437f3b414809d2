import { MODES, type Mode } from '../constants/modes';
import { MODE_SLOTS, type SlotId } from '../constants/slots';
import { addDays } from './time';
import type { Entry, LocalDate } from './types';

export const HISTORY_RANGES = [7, 30, 90, 'all'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

/** The entries of one date in one mode. Never empty. */
export interface HistoryRow {
  localDate: LocalDate;
  mode: Mode;
  entries: Entry[];
}

export interface Statistics {
  average: number;
  lowest: number;
  highest: number;
  entryCount: number;
}

export interface ModeSummary extends Statistics {
  mode: Mode;
}

/** Returns the first date of `range`. A range has no last date, so later entries are included. */
export function getRangeStart(range: HistoryRange, today: LocalDate): LocalDate {
  return range === 'all' ? '0000-01-01' : addDays(today, 1 - range);
}

export function getRowKey({ localDate, mode }: Pick<HistoryRow, 'localDate' | 'mode'>): string {
  return `${localDate}/${mode}`;
}

function getLatestEpochMs(row: HistoryRow): number {
  return Math.max(...row.entries.map((entry) => Date.parse(entry.recordedAt)));
}

function compareRows(first: HistoryRow, second: HistoryRow): number {
  if (first.localDate !== second.localDate) return first.localDate < second.localDate ? -1 : 1;
  return getLatestEpochMs(first) - getLatestEpochMs(second);
}

/** Returns the rows oldest first: by date, then by each row's latest `recordedAt`. */
export function buildHistoryRows(entries: readonly Entry[]): HistoryRow[] {
  const rowsByKey = new Map<string, HistoryRow>();
  for (const entry of entries) {
    const key = getRowKey(entry);
    const row = rowsByKey.get(key);
    if (row) row.entries.push(entry);
    else rowsByKey.set(key, { localDate: entry.localDate, mode: entry.mode, entries: [entry] });
  }
  return Array.from(rowsByKey.values()).sort(compareRows);
}

/** Returns every slot of the row's mode. `entry` is undefined for a blank. */
export function getRowCells(row: HistoryRow): { slot: SlotId; entry: Entry | undefined }[] {
  return MODE_SLOTS[row.mode].map((slot) => ({
    slot,
    entry: row.entries.find((entry) => entry.slot === slot),
  }));
}

function getModeEntries(rows: readonly HistoryRow[], mode: Mode): Entry[] {
  return rows.flatMap((row) => (row.mode === mode ? row.entries : []));
}

/** Returns undefined if `entries` is empty. */
export function calculateStatistics(entries: readonly Entry[]): Statistics | undefined {
  if (entries.length === 0) return undefined;
  let sum = 0;
  let lowest = Infinity;
  let highest = -Infinity;
  for (const { value } of entries) {
    sum += value;
    if (value < lowest) lowest = value;
    if (value > highest) highest = value;
  }
  return { average: sum / entries.length, lowest, highest, entryCount: entries.length };
}

/** Returns one summary for each mode that has entries. Modes are never combined. */
export function summarizeRows(rows: readonly HistoryRow[]): ModeSummary[] {
  return MODES.flatMap((mode) => {
    const statistics = calculateStatistics(getModeEntries(rows, mode));
    return statistics ? [{ mode, ...statistics }] : [];
  });
}

/** `average` is undefined for a slot without entries. */
export function calculateSlotAverages(
  rows: readonly HistoryRow[],
  mode: Mode,
): { slot: SlotId; average: number | undefined }[] {
  const entries = getModeEntries(rows, mode);
  return MODE_SLOTS[mode].map((slot) => ({
    slot,
    average: calculateStatistics(entries.filter((entry) => entry.slot === slot))?.average,
  }));
}
