import { darkTheme, lightTheme, type ColorName } from './themes';

/** WCAG 2.2 level AA for normal text. */
const MIN_CONTRAST_RATIO = 4.5;

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function pairColors(textColors: ColorName[], backgroundColors: ColorName[]) {
  return textColors.flatMap(text =>
    backgroundColors.map(background => [text, background] as const),
  );
}

const COLOR_PAIRS = [
  ...pairColors(
    ['text', 'secondary', 'caption', 'primary', 'success', 'danger'],
    ['background', 'surface', 'muted'],
  ),
  ...pairColors(['onFill'], ['primaryFill', 'dangerFill', 'successFill']),
  ...pairColors(['onHeader', 'onHeaderSecondary'], ['headerStart', 'headerEnd']),
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  test.each(COLOR_PAIRS)('%s on %s meets AA', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  test.each(Object.entries(tones))(
    'the %s tone meets AA on its tint and on a card',
    (_toneName, { text, tint }) => {
      expect(getContrastRatio(text, tint)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
      expect(getContrastRatio(text, colors.surface)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
