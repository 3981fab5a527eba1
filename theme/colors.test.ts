import { darkColors, lightColors, TONES } from './colors';

const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', 'textTertiary', 'placeholder'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted', 'surfacePending'].map((ground) => [text, ground]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, 'surface'],
    [tone, 'background'],
    [tone, `${tone}Container`],
    ['onSolid', tone],
    ['textSecondary', `${tone}Container`],
  ]),
  ['onPrimary', 'primary'],
  ['onHeader', 'header'],
  ['onHeader', 'headerControl'],
  ['onHeaderSecondary', 'header'],
];
const GRAPHIC_PAIRS = [
  ['inputBorder', 'surface'],
  ['chartBar', 'surface'],
];

function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((byte) => {
    const value = parseInt(byte, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelow(minRatio: number, pairs: string[][], colors: object) {
  return pairs.filter((pair) => {
    const luminances = pair.map((name) => getLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minRatio;
  });
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it('gives text a contrast of 4.5', () => {
    expect(listPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([]);
  });

  it('gives borders and bars a contrast of 3', () => {
    expect(listPairsBelow(3, GRAPHIC_PAIRS, colors)).toEqual([]);
  });
});
