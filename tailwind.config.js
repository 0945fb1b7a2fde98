import nativewindPreset from 'nativewind/preset';
import { FONT_FAMILY, RADIUS, SPACING, TYPE_SCALE } from './src/constants/designTokens';
import { lightPalette, toKebabCase } from './src/constants/palette';

const toPixels = length => `${length}px`;

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}

// PaletteScope defines these variables for the current color scheme.
const colorEntries = Object.keys(lightPalette)
  .map(toKebabCase)
  .map(name => [name, `var(--${name})`]);

export default {
  content: ['./src/**/*.{js,jsx}'],
  presets: [nativewindPreset],
  // No class uses the dark variant. NativeWind's web runtime throws with the default, 'media'.
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colorEntries) },
    spacing: mapValues(SPACING, toPixels),
    borderRadius: mapValues(RADIUS, toPixels),
    fontSize: mapValues(TYPE_SCALE, lengths => lengths.map(toPixels)),
    fontFamily: FONT_FAMILY,
    // Each weight of Reddit Sans is a font family of its own.
    fontWeight: { 'system-regular': '400', 'system-medium': '500', 'system-bold': '700' },
    letterSpacing: { display: '-0.5px', heading: '0.8px' },
    extend: {
      maxWidth: { dialog: '360px', link: '46%' },
    },
  },
};
