import { formatModeChange, type Mode } from '../../constants/modes';
import type { ChartDivider } from '../../domain/chart';
import type { DateStyle, Formats } from '../../domain/formats';
import type { HistoryRow } from '../../domain/history';
import { addDays } from '../../domain/time';
import type { LocalDate } from '../../domain/types';

/** An upper bound on the average glyph width of caption text at font scale 1. */
const CHARACTER_WIDTH = 6.6;
const LABEL_GAP = 4;
const MAX_DATE_LABEL_COUNT = 5;
const MAX_DIVIDER_LABEL_COUNT = 3;

export interface ChartLabel {
  text: string;
  left: number;
  width: number;
  mode?: Mode;
}

interface LabelArea {
  plotWidth: number;
  fontScale: number;
}

/** Centres a label on `x`, then moves it inside the plot. */
function createLabel(text: string, x: number, { plotWidth, fontScale }: LabelArea): ChartLabel {
  const width = (text.length + 1) * CHARACTER_WIDTH * fontScale;
  return { text, width, left: Math.max(0, Math.min(plotWidth - width, x - width / 2)) };
}

function areColliding(first: ChartLabel, second: ChartLabel): boolean {
  return (
    first.left < second.left + second.width + LABEL_GAP &&
    second.left < first.left + first.width + LABEL_GAP
  );
}

/** Keeps each label that collides with none kept before it. */
function removeCollisions(labels: ChartLabel[]): ChartLabel[] {
  const keptLabels: ChartLabel[] = [];
  for (const label of labels) {
    if (!keptLabels.some((other) => areColliding(label, other))) keptLabels.push(label);
  }
  return keptLabels;
}

function getDateStyle(firstDate: LocalDate, lastDate: LocalDate, today: LocalDate): DateStyle {
  if (firstDate > addDays(today, -7) && lastDate <= today) return 'shortWeekday';
  return firstDate < addDays(lastDate, -300) ? 'shortMonthYear' : 'shortDate';
}

/** Returns as many evenly spread date labels as fit, including the first and last rows. */
export function buildDateLabels(
  rows: readonly HistoryRow[],
  today: LocalDate,
  formats: Formats,
  area: LabelArea,
): ChartLabel[] {
  const style = getDateStyle(rows[0]?.localDate ?? today, rows.at(-1)?.localDate ?? today, today);

  function createRowLabel(index: number): ChartLabel {
    const date = rows[index]?.localDate ?? today;
    const text =
      style === 'shortDate'
        ? formats.formatRecentDate(date, style, today)
        : formats.formatDate(date, style);
    return createLabel(text, ((index + 0.5) * area.plotWidth) / rows.length, area);
  }

  const maxCount = style === 'shortWeekday' ? rows.length : MAX_DATE_LABEL_COUNT;
  for (let count = Math.min(rows.length, maxCount); count > 1; count--) {
    const step = (rows.length - 1) / (count - 1);
    const labels = Array.from({ length: count }, (_, index) =>
      createRowLabel(Math.round(index * step)),
    );
    if (removeCollisions(labels).length === count) return labels;
  }
  return [createRowLabel(rows.length - 1)];
}

/** Names each of a few dividers whose label would stand over no other divider. */
export function buildDividerLabels(dividers: ChartDivider[], area: LabelArea): ChartLabel[] {
  if (dividers.length > MAX_DIVIDER_LABEL_COUNT) return [];
  const labels = dividers
    .map(({ x, mode }) => ({ ...createLabel(formatModeChange(mode), x, area), mode }))
    .filter(({ left, width }) => {
      const coveredDividers = dividers.filter(({ x }) => x >= left && x <= left + width);
      return coveredDividers.length === 1;
    });
  return removeCollisions(labels.reverse());
}
