import { PALETTES } from './colors';

const SURFACES = ['background', 'surface', 'surfaceMuted'];
const TONES = [
  'primary',
  'bandGreen',
  'bandAmber',
  'bandRed',
  'energy',
  'guilt',
  'support',
  'selfCompassion',
  'sittingWeight',
];

/** Each pair is a text color and a background on which the app draws it. */
const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'danger'].flatMap((color) =>
    SURFACES.map((surface) => [color, surface]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, 'background'],
    [tone, 'surface'],
    [tone, `${tone}Muted`],
    ['text', `${tone}Muted`],
    ['textSecondary', `${tone}Muted`],
  ]),
  ['onPrimary', 'primary'],
  ['danger', 'bandRedMuted'],
];

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findPairsBelow(minRatio, colors, pairs) {
  return pairs.filter((pair) => {
    const luminances = pair.map((name) => calculateLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minRatio;
  });
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, colors) => {
  test('gives every text pair a contrast of 4.5:1', () => {
    expect(findPairsBelow(4.5, colors, TEXT_PAIRS)).toEqual([]);
  });

  test('gives control outlines and band fills a contrast of 3:1', () => {
    const pairs = ['borderStrong', 'bandGreenFill', 'bandAmberFill', 'bandRedFill'].flatMap(
      (color) => [
        [color, 'background'],
        [color, 'surface'],
      ],
    );

    expect(findPairsBelow(3, colors, pairs)).toEqual([]);
  });
});
