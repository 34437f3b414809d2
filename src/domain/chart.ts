import { MODES, type Mode } from '../constants/modes';
import { calculateStatistics, type HistoryRow, type ModeSummary } from './history';

const MIN_COLUMN_WIDTH = 2.4;
const MIN_DIVIDER_GAP = 6;
export const BUCKET_COUNT = 40;

export interface ChartPoint extends ModeSummary {
  /** Distance from the plot's left edge to the mean position of the point's rows. */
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

type PositionedRow = HistoryRow & { x: number };

function splitIntoColumns(rows: PositionedRow[], columnCount: number): PositionedRow[][] {
  const getBoundary = (index: number): number => Math.round((index * rows.length) / columnCount);
  return Array.from({ length: columnCount }, (_, index) =>
    rows.slice(getBoundary(index), getBoundary(index + 1)),
  );
}

function buildSegments(columns: PositionedRow[][], mode: Mode, isGrouped: boolean): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  let segment: ChartPoint[] = [];
  for (const column of columns) {
    const rows = column.filter((row) => row.mode === mode);
    const entries = rows.flatMap((row) => row.entries);
    const statistics = calculateStatistics(entries);
    if (!statistics) {
      segment = [];
      continue;
    }
    if (segment.length === 0) segments.push(segment);
    segment.push({
      mode,
      ...statistics,
      x: rows.reduce((sum, row) => sum + row.x, 0) / rows.length,
      markValues: isGrouped ? [statistics.average] : entries.map((entry) => entry.value),
    });
  }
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
  const rowWidth = plotWidth / rows.length;
  const isGrouped = rows.length > BUCKET_COUNT && rowWidth < MIN_COLUMN_WIDTH;
  const positionedRows = rows.map((row, index) => ({ ...row, x: (index + 0.5) * rowWidth }));
  const columns = splitIntoColumns(positionedRows, isGrouped ? BUCKET_COUNT : rows.length);
  const columnWidth = plotWidth / columns.length;
  return {
    columnWidth,
    isGrouped,
    segments: MODES.flatMap((mode) => buildSegments(columns, mode, isGrouped)),
    dividers: buildDividers(rows, plotWidth, isGrouped ? 2 * columnWidth : MIN_DIVIDER_GAP),
  };
}
