import { darkPalette, lightPalette } from './palette';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['backgroundTop', 'backgroundBottom', 'card', 'cardSecondary', 'primaryTint'],
  textSecondary: ['backgroundBottom', 'card', 'cardSecondary', 'primaryTint', 'border'],
  textMuted: ['backgroundBottom', 'card', 'cardSecondary'],
  primary: ['backgroundBottom', 'card', 'primaryTint', 'warningTint'],
  onPrimary: ['primary'],
  dangerText: ['backgroundBottom', 'card', 'dangerTint', 'dangerInset'],
  warningText: ['card', 'warningTint'],
  white: ['danger', 'dangerDeep', 'toast', 'alertMiddle', 'forest'],
  alertTextSecondary: ['alertMiddle', 'forest'],
  toastAction: ['toast'],
  onAccent: ['accent'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both schemes define the same colors', () => {
  expect(Object.keys(darkPalette)).toEqual(Object.keys(lightPalette));
});

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('text has a contrast of at least 4.5:1 in the %s scheme', (_, palette) => {
  const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR)
    .flatMap(([text, backgrounds]) => backgrounds.map(background => [text, background]))
    .filter(([text, background]) => getContrastRatio(palette[text], palette[background]) < 4.5);

  expect(failingPairs).toEqual([]);
});
