import { getSceneryColors } from '../../src/theme/illustrationColors';
import { darkColors, lightColors } from '../../src/theme/tokens';

const TONES = ['success', 'warning', 'danger', 'info', 'neutral'];

const COLOR_PAIRS = [
  ...['text', 'textMuted', 'primary', ...TONES].flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Fill`]),
  ['textMuted', 'successFill'],
  ['onPrimary', 'primary'],
  ['surface', 'danger'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['text', 'sky'],
  ['success', 'sky'],
];

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', { ...lightColors, ...getSceneryColors(false) }],
  ['dark', { ...darkColors, ...getSceneryColors(true) }],
])('the %s theme', (themeName, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5:1', (textName, fillName) => {
    const luminances = [textName, fillName].map((name) => getLuminance(colors[name]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
