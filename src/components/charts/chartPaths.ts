/** Builds one SVG path per layer and mode, so the node count does not depend on the row count. */
import { curveMonotoneX, line } from 'd3-shape';

import type { Mode } from '../../constants/modes';
import type { ChartModel, ChartPoint } from '../../domain/chart';

export interface SeriesPaths {
  bands: string;
  averages: string;
  marks: string;
}

function buildMarkPath(mode: Mode, x: number, y: number, radius: number): string {
  if (mode === 'pain') {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
  }
  // A diamond needs a longer radius than a circle to cover the same area.
  const reach = radius * 1.25;
  return `M${x} ${y - reach}L${x + reach} ${y}L${x} ${y + reach}L${x - reach} ${y}z`;
}

export function getMarkRadius({ columnWidth, isGrouped }: ChartModel): number {
  return isGrouped ? 1.6 : Math.min(4, Math.max(1.3, columnWidth * 0.24));
}

export function buildSeriesPaths(
  model: ChartModel,
  mode: Mode,
  getY: (value: number) => number,
): SeriesPaths {
  const segments = model.segments.filter((segment) => segment[0]?.mode === mode);
  const points = segments.flat();
  const radius = getMarkRadius(model);
  const buildLine = line<ChartPoint>()
    .x((point) => point.x)
    .y((point) => getY(point.average))
    .curve(curveMonotoneX);

  return {
    bands: points
      .filter(({ lowest, highest }) => highest > lowest)
      .map(({ x, lowest, highest }) => `M${x} ${getY(lowest)}V${getY(highest)}`)
      .join(''),
    averages: segments.map((segment) => (segment.length > 1 ? buildLine(segment) : '')).join(''),
    marks: points
      .flatMap(({ x, markValues }) =>
        markValues.map((value) => buildMarkPath(mode, x, getY(value), radius)),
      )
      .join(''),
  };
}
