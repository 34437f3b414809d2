import * as fc from 'fast-check';

import { buildDateLabels, buildDividerLabels } from '../../src/components/charts/chartLabels';
import { buildSeriesPaths } from '../../src/components/charts/chartPaths';
import { BUCKET_COUNT, buildChartModel } from '../../src/domain/chart';
import { createFormats } from '../../src/domain/formats';
import { buildHistoryRows } from '../../src/domain/history';
import { addDays } from '../../src/domain/time';
import { buildEntry } from '../support/builders';

const TODAY = '2027-01-10';

/** One evening entry a day, ending today. */
function buildDailyRows(dayCount, getMode, getValue = () => 5) {
  return buildHistoryRows(
    Array.from({ length: dayCount }, (_, index) =>
      buildEntry(addDays(TODAY, index + 1 - dayCount), getMode(index), 'evening', getValue(index)),
    ),
  );
}

describe('one column per row', () => {
  const model = buildChartModel(
    buildHistoryRows([
      buildEntry('2027-01-01', 'pain', 'morning', 2),
      buildEntry('2027-01-01', 'pain', 'evening', 7),
      buildEntry('2027-01-05', 'pain', 'midday', 0),
      buildEntry('2027-01-06', 'mood', 'day', 8),
      buildEntry('2027-01-10', 'pain', 'morning', 10),
    ]),
    200,
  );

  test('rule 20: columns are equally spaced, and no line crosses a mode change', () => {
    expect(model.segments.map((segment) => segment.map(({ mode, x }) => [mode, x]))).toEqual([
      [
        ['pain', 25],
        ['pain', 75],
      ],
      [['pain', 175]],
      [['mood', 125]],
    ]);
  });

  test('rule 20: a point has a mark per entry, its extremes and its average', () => {
    expect(model.segments[0][0]).toMatchObject({
      markValues: [2, 7],
      lowest: 2,
      highest: 7,
      average: 4.5,
    });
  });

  test('rule 19: a divider stands between columns of different modes', () => {
    expect(model.dividers).toEqual([
      { x: 100, mode: 'mood' },
      { x: 150, mode: 'pain' },
    ]);
  });

  test('the line and band are drawn at the positions of their values', () => {
    const paths = buildSeriesPaths(model, 'pain', (value) => 100 - value * 10);

    expect(paths).toMatchObject({ averages: 'M25,55L75,100', bands: 'M25 80V30' });
  });

  test('a value of 0 has a mark, and a blank has none', () => {
    const { marks } = buildSeriesPaths(model, 'pain', (value) => 100 - value * 10);

    expect(marks.match(/M[\d.]+ [\d.]+/g)).toEqual(['M21 80', 'M21 30', 'M71 100', 'M171 0']);
  });
});

describe('grouped rows', () => {
  test('90 days keep a column each on the narrowest phone', () => {
    expect(
      buildChartModel(
        buildDailyRows(90, () => 'pain'),
        238,
      ).isGrouped,
    ).toBe(false);
  });

  test('rule 20: ten years make a fixed number of points', () => {
    const { segments } = buildChartModel(
      buildDailyRows(3652, () => 'pain'),
      300,
    );

    expect(segments.flat()).toHaveLength(BUCKET_COUNT);
  });

  test('rule 20: a bucket keeps its true extremes', () => {
    const rows = buildDailyRows(
      4000,
      () => 'pain',
      (index) => ({ 3: 10, 4: 0 })[index] ?? 5,
    );

    const [first, second] = buildChartModel(rows, 300).segments[0];

    expect(first).toMatchObject({ lowest: 0, highest: 10, average: 5, entryCount: 100 });
    expect(second).toMatchObject({ lowest: 5, highest: 5 });
  });

  test('rule 20: modes that share a bucket are averaged apart', () => {
    const getMode = (index) => (index % 2 ? 'mood' : 'pain');
    const rows = buildDailyRows(4000, getMode, (index) => (index % 2 ? 9 : 1));

    const points = buildChartModel(rows, 300).segments.flat();

    expect(new Set(points.map(({ mode, average }) => `${mode} ${average}`))).toEqual(
      new Set(['pain 1', 'mood 9']),
    );
  });

  test('rule 20: only dividers with room beside them are drawn', () => {
    const getMode = (index) => (index >= 2000 || index % 6 >= 3 ? 'mood' : 'pain');

    const { dividers } = buildChartModel(buildDailyRows(4000, getMode), 400);

    expect(dividers).toEqual([{ x: 200, mode: 'mood' }]);
  });
});

test('labels never overlap or leave the plot', () => {
  const formats = createFormats('GB', true);
  const property = fc.property(
    fc.integer({ min: 1, max: 800 }),
    fc.integer({ min: 1, max: 400 }),
    fc.integer({ min: 230, max: 730 }),
    fc.constantFrom(1, 1.3),
    (dayCount, runLength, plotWidth, fontScale) => {
      const getMode = (index) => (Math.floor(index / runLength) % 2 ? 'mood' : 'pain');
      const rows = buildDailyRows(dayCount, getMode);
      const area = { plotWidth, fontScale };
      const dateLabels = buildDateLabels(rows, TODAY, formats, area);
      const dividerLabels = buildDividerLabels(buildChartModel(rows, plotWidth).dividers, area);

      for (const labels of [dateLabels, dividerLabels.reverse()]) {
        const edges = [
          0,
          ...labels.flatMap(({ left, width }) => [left, left + width]),
          plotWidth + 1e-9,
        ];
        expect(edges).toEqual([...edges].sort((first, second) => first - second));
      }
    },
  );

  fc.assert(property, { seed: 20, numRuns: 150 });
});
