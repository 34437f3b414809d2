import { MODES, type Mode } from '../constants/modes';
import { calculateStatistics, getModeEntries, type HistoryRow, type ModeSummary } from './history';

const MIN_COLUMN_WIDTH = 2.4;
const MIN_DIVIDER_GAP = 6;
export const BUCKET_COUNT = 40;

export interface ChartPoint extends ModeSummary {
  /** Distance from the plot's left edge to the centre of the column. */
  x: number;
  /** One value per entry, or only the average when rows are grouped. */
  markValues: number[];
}

export interface ChartDivider {
  x: number;
  /** The mode to the right of the divider. */
  mode: Mode;
}

export interface ChartModel {
  columnWidth: number;
  isGrouped: boolean;
  /** Runs of points in adjacent columns and one mode. A line never leaves its segment. */
  segments: ChartPoint[][];
  dividers: ChartDivider[];
}

function splitIntoColumns(rows: readonly HistoryRow[], columnCount: number): HistoryRow[][] {
  const getBoundary = (index: number): number => Math.round((index * rows.length) / columnCount);
  return Array.from({ length: columnCount }, (_, index) =>
    rows.slice(getBoundary(index), getBoundary(index + 1)),
  );
}

function buildSegments(
  columns: HistoryRow[][],
  mode: Mode,
  columnWidth: number,
  isGrouped: boolean,
): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  let segment: ChartPoint[] = [];
  columns.forEach((columnRows, index) => {
    const entries = getModeEntries(columnRows, mode);
    const statistics = calculateStatistics(entries);
    if (!statistics) {
      segment = [];
      return;
    }
    if (segment.length === 0) segments.push(segment);
    segment.push({
      mode,
      ...statistics,
      x: (index + 0.5) * columnWidth,
      markValues: isGrouped ? [statistics.average] : entries.map((entry) => entry.value),
    });
  });
  return segments;
}

/** Keeps a mode change if a run of at least `minRunWidth` lies on one side of it. */
function buildDividers(
  rows: readonly HistoryRow[],
  plotWidth: number,
  minRunWidth: number,
): ChartDivider[] {
  const changes: ChartDivider[] = [];
  rows.forEach(({ mode }, index) => {
    const isChange = index > 0 && mode !== rows[index - 1]?.mode;
    if (isChange) changes.push({ x: (index * plotWidth) / rows.length, mode });
  });

  const dividers: ChartDivider[] = [];
  changes.forEach((change, index) => {
    const leftRunWidth = change.x - (changes[index - 1]?.x ?? 0);
    const rightRunWidth = (changes[index + 1]?.x ?? plotWidth) - change.x;
    const gap = change.x - (dividers.at(-1)?.x ?? -Infinity);
    if (Math.max(leftRunWidth, rightRunWidth) >= minRunWidth && gap >= MIN_DIVIDER_GAP) {
      dividers.push(change);
    }
  });
  return dividers;
}

/** Lays out `rows` (oldest first) as one column each, or as buckets if those are too narrow. */
export function buildChartModel(rows: readonly HistoryRow[], plotWidth: number): ChartModel {
  const isGrouped = rows.length > BUCKET_COUNT && plotWidth / rows.length < MIN_COLUMN_WIDTH;
  const columns = splitIntoColumns(rows, isGrouped ? BUCKET_COUNT : rows.length);
  const columnWidth = plotWidth / columns.length;
  return {
    columnWidth,
    isGrouped,
    segments: MODES.flatMap((mode) => buildSegments(columns, mode, columnWidth, isGrouped)),
    dividers: buildDividers(rows, plotWidth, isGrouped ? 2 * columnWidth : MIN_DIVIDER_GAP),
  };
}
