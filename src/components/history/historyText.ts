import { MODE_DIRECTIONS, MODE_NAMES } from '../../constants/modes';
import { SLOT_NAMES } from '../../constants/slots';
import { formatAverage, formatEntryCount, type Formats } from '../../domain/formats';
import {
  calculateStatistics,
  getRowCells,
  type HistoryRange,
  type HistoryRow,
  type ModeSummary,
} from '../../domain/history';
import type { LocalDate } from '../../domain/types';

export function formatRange(range: HistoryRange): string {
  return range === 'all' ? 'All' : `${range} days`;
}

/** `records` must be sorted oldest first. Returns an empty string if there are none. */
export function formatDateSpan(
  records: readonly { localDate: LocalDate }[],
  { formatDate }: Formats,
): string {
  const dates = [records[0], records.at(-1)].flatMap((record) => record?.localDate ?? []);
  return Array.from(new Set(dates), (date) => formatDate(date, 'dateYear')).join(' to ');
}

export function describeRow(row: HistoryRow, today: LocalDate, formats: Formats): string {
  const cells = getRowCells(row).map(
    ({ slot, entry }) => `${SLOT_NAMES[slot]}: ${entry?.value ?? 'no entry'}.`,
  );
  const date = formats.formatRecentDate(row.localDate, 'weekdayDate', today);
  return `${date}. ${MODE_NAMES[row.mode]}. ${cells.join(' ')}`;
}

export function describeSummary(summary: ModeSummary): string {
  const { mode, average, lowest, highest, entryCount } = summary;
  const figures = `average ${formatAverage(average)}, lowest ${lowest}, highest ${highest}`;
  return `${MODE_NAMES[mode]}, ${MODE_DIRECTIONS[mode]}: ${figures}, ${formatEntryCount(entryCount)}.`;
}

/** Gives the chart's dates and each mode's first and last daily average. */
export function describeChart(
  rows: readonly HistoryRow[],
  summaries: ModeSummary[],
  formats: Formats,
): string {
  const trends = summaries.map(({ mode }) => {
    const modeRows = rows.filter((row) => row.mode === mode);
    const [first, last] = [modeRows[0], modeRows.at(-1)].map((row) =>
      formatAverage(calculateStatistics(row?.entries ?? [])?.average ?? 0),
    );
    return modeRows.length === 1
      ? `${MODE_NAMES[mode]} averaged ${first} on one day.`
      : `${MODE_NAMES[mode]} went from a daily average of ${first} to ${last}.`;
  });
  return [`Chart, ${formatDateSpan(rows, formats)}.`, ...trends].join(' ');
}
