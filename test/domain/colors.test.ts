import {
  DARK_PALETTE,
  FIXED_COLORS,
  LIGHT_PALETTE,
  TINT_OPACITY,
} from '../../src/constants/colors';

const TEXT_COLORS = ['text', 'secondaryText', 'accent', 'pain', 'mood', 'danger'];

const parseColor = (hex) => [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));

function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('%s theme', (_name, palette) => {
  const tintBackground = (mode) =>
    parseColor(palette.background).map(
      (channel, index) => channel + (parseColor(palette[mode])[index] - channel) * TINT_OPACITY,
    );
  const surfaces = [
    ...['background', 'card', 'elevated'].map((name) => parseColor(palette[name])),
    tintBackground('pain'),
    tintBackground('mood'),
  ];

  test.each(TEXT_COLORS)('%s has a contrast of 4.5 on every surface', (color) => {
    const contrasts = surfaces.map((surface) => getContrast(parseColor(palette[color]), surface));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(FIXED_COLORS.goldGradient)('button text has a contrast of 4.5 on %s', (gold) => {
  expect(getContrast(parseColor(FIXED_COLORS.onGold), parseColor(gold))).toBeGreaterThanOrEqual(
    4.5,
  );
});
