import { readFileSync } from 'node:fs';

import drawings from '../../assets/expressions.json';
import { SCALES } from '../../src/constants/scales';

const ALL_LEVELS = [...SCALES.pain, ...SCALES.mood];

test.each([
  [
    'pain',
    'No pain, Very mild, Discomforting, Tolerable, Distressing, Very distressing, Intense, Very intense, Utterly horrible, Excruciating, Unbearable',
  ],
  ['mood', 'Awful, Very low, Low, Down, A bit flat, Okay, Fine, Good, Happy, Very happy, Great'],
])('the %s labels run from 0 to 10', (mode, expectedLabels) => {
  expect(SCALES[mode].map(({ label }) => label).join(', ')).toBe(expectedLabels);
});

test.each(['description', 'supportMessage'])('rule 16: every level has its own %s', (field) => {
  expect(new Set(ALL_LEVELS.map((level) => level[field])).size).toBe(22);
});

test('rule 17: no text addresses the reader as the one who feels it', () => {
  const texts = ALL_LEVELS.flatMap((level) => [level.description, level.supportMessage]);

  expect(texts.filter((text) => /\byour?\b|streak|score/i.test(text))).toEqual([]);
});

test.each([
  [/crisis line/, ['mood-0', 'mood-1']],
  [/new or getting worse.*medical help/, ['pain-9', 'pain-10']],
])('rule 18: only the extreme levels mention %s', (pattern, expectedLevels) => {
  const levels = ALL_LEVELS.filter(({ supportMessage }) => pattern.test(supportMessage));

  expect(levels.map(({ drawingAssetId }) => drawingAssetId)).toEqual(expectedLevels);
});

test.each(ALL_LEVELS)('$drawingAssetId is drawn in its level colour', (level) => {
  const source = readFileSync(`assets/expressions/${level.drawingAssetId}.svg`, 'utf8');
  const fills = drawings[level.drawingAssetId].map(({ fill }) => fill.toUpperCase());

  expect(source).toContain(level.color);
  expect(fills).toContain(level.color);
});
