import { formatAverage } from '../../src/domain/formats';
import {
  buildHistoryRows,
  calculateSlotAverages,
  getRangeStart,
  getRowKey,
  summarizeRows,
} from '../../src/domain/history';
import { buildEntry } from '../support/builders';

const ROWS = buildHistoryRows([
  buildEntry('2027-01-09', 'mood', 'evening', 9),
  buildEntry('2027-01-07', 'pain', 'morning', 0),
  buildEntry('2027-01-07', 'pain', 'evening', 7),
  buildEntry('2027-01-09', 'pain', 'morning', 3),
  buildEntry('2027-01-10', 'mood', 'day', 4),
]);

test('rule 19: a row is one date in one mode, oldest first', () => {
  expect(ROWS.map(getRowKey)).toEqual([
    '2027-01-07/pain',
    '2027-01-09/pain',
    '2027-01-09/mood',
    '2027-01-10/mood',
  ]);
});

test('rule 19: rows of one date are ordered by their latest entry', () => {
  const rows = buildHistoryRows([
    buildEntry('2027-01-09', 'pain', 'morning', 3),
    buildEntry('2027-01-09', 'mood', 'day', 5),
    buildEntry('2027-01-09', 'pain', 'evening', 4),
  ]);

  expect(rows.map(({ mode }) => mode)).toEqual(['mood', 'pain']);
});

test.each([
  [7, '2027-01-04'],
  [30, '2026-12-12'],
  [90, '2026-10-13'],
])('rule 21: %i days ending on 10 January start on %s', (range, expectedDate) => {
  expect(getRangeStart(range, '2027-01-10')).toBe(expectedDate);
});

test('rule 22: each mode is summarized alone, counting zeros and not blanks', () => {
  expect(summarizeRows(ROWS)).toEqual([
    { mode: 'pain', average: 10 / 3, lowest: 0, highest: 7, entryCount: 3 },
    { mode: 'mood', average: 6.5, lowest: 4, highest: 9, entryCount: 2 },
  ]);
});

test('a slot without entries has no average', () => {
  expect(calculateSlotAverages(ROWS, 'pain')).toEqual([
    { slot: 'morning', average: 1.5 },
    { slot: 'midday', average: undefined },
    { slot: 'evening', average: 7 },
  ]);
});

test.each([
  [87 / 20, '4.4'],
  [10 / 3, '3.3'],
  [7, '7.0'],
])('the average %f is shown as %s', (average, expectedText) => {
  expect(formatAverage(average)).toBe(expectedText);
});
