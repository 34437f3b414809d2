import type { Mode } from '../../constants/modes';
import { MODE_SLOTS } from '../../constants/slots';
import type { HistoryRow } from '../../domain/history';
import type { Theme } from '../../hooks/useTheme';

export const CELL_GAP = 6;

export interface DayListItem {
  row: HistoryRow;
  /** True for the newest row of a run in one mode, which the slot names stand above. */
  hasSlotHeading: boolean;
  /** True if the next older row is in the other mode. */
  hasDivider: boolean;
  offset: number;
  height: number;
}

export interface DayListMetrics {
  isStacked: boolean;
  cellHeight: number;
  /** The height of the date above stacked cells. */
  dateHeight: number;
  headingHeight: number;
  dividerHeight: number;
}

export function getDayListMetrics(theme: Pick<Theme, 'fontScale' | 'isLargeText'>): DayListMetrics {
  const scale = Math.max(1, Math.min(theme.fontScale, 2));
  const isStacked = theme.isLargeText;
  return {
    isStacked,
    cellHeight: isStacked ? 56 : Math.ceil(48 * scale),
    dateHeight: isStacked ? Math.ceil(28 * scale) : 0,
    headingHeight: isStacked ? 0 : Math.ceil(22 * scale),
    dividerHeight: Math.ceil(20 * scale) + 16,
  };
}

export function getRowHeight(mode: Mode, metrics: DayListMetrics): number {
  const lineCount = metrics.isStacked ? MODE_SLOTS[mode].length : 1;
  return metrics.dateHeight + lineCount * (metrics.cellHeight + CELL_GAP);
}

/** Returns items newest first, with exact offsets so the list can jump to any unmounted row. */
export function buildDayListItems(
  rows: readonly HistoryRow[],
  metrics: DayListMetrics,
): DayListItem[] {
  const newestFirst = [...rows].reverse();
  let offset = 0;
  return newestFirst.map((row, index) => {
    const olderRow = newestFirst[index + 1];
    const hasSlotHeading = newestFirst[index - 1]?.mode !== row.mode;
    const hasDivider = olderRow !== undefined && olderRow.mode !== row.mode;
    const height =
      (hasSlotHeading ? metrics.headingHeight : 0) +
      getRowHeight(row.mode, metrics) +
      (hasDivider ? metrics.dividerHeight : 0);
    const item = { row, hasSlotHeading, hasDivider, offset, height };
    offset += height;
    return item;
  });
}
