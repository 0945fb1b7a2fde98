// Closed scales in dp. tailwind.config.js builds its theme from them, so no other step has a class.

// One step is 4 dp: `p-4` is 16 dp.
const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 10.5, 11, 12, 14, 16, 17, 20, 24, 28, 32,
  40, 48,
];

export const SPACING = {
  px: 1,
  ...Object.fromEntries(SPACING_STEPS.map(step => [step, step * 4])),
};

export const RADIUS = {
  badge: 8,
  tile: 12,
  segment: 14,
  field: 18,
  card: 22,
  sheet: 28,
  full: 999,
};

// [font size, line height]
export const TYPE_SCALE = {
  caption: [12, 16],
  label: [14, 20],
  row: [15, 20],
  body: [16, 22],
  headline: [18, 24],
  title: [20, 26],
  time: [24, 30],
  display: [28, 34],
  hero: [34, 40],
  clock: [80, 92],
  // No line height, which moves the text of an iOS TextInput off centre.
  input: [15],
  'input-large': [18],
  'input-time': [24],
};

export const FONT_FAMILY = {
  regular: 'RedditSans-Regular',
  medium: 'RedditSans-Medium',
  bold: 'RedditSans-Bold',
};

// Style objects, because NativeWind maps shadow classes to Android's hard-edged elevation.
export const SHADOW = {
  card: { boxShadow: '0 2px 10px rgba(17, 24, 39, 0.05)' },
  floating: { boxShadow: '0 8px 24px rgba(8, 13, 24, 0.18)' },
};

export const MIN_TOUCH_TARGET = SPACING[12];
export const TAB_BAR_HEIGHT = SPACING[17];

// Text that is already large, or that sits in a bar of fixed height, scales less than body text.
export const LIMITED_FONT_SCALE = 1.3;
