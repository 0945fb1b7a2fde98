import { Text } from 'react-native';
import { LIMITED_FONT_SCALE } from '../constants/designTokens';
import { usePalette } from '../hooks/usePalette';

const CLASS_BY_SIZE = {
  caption: 'text-caption',
  label: 'text-label',
  row: 'text-row',
  body: 'text-body',
  headline: 'text-headline',
  title: 'text-title',
  time: 'text-time',
  display: 'text-display',
  hero: 'text-hero',
  clock: 'text-clock',
};
const CLASS_BY_WEIGHT = { regular: 'font-regular', medium: 'font-medium', bold: 'font-bold' };
const MAX_FONT_SCALE_BY_SIZE = { display: 1.5, hero: LIMITED_FONT_SCALE, clock: 1 };

/** `color` is a palette key. Use `className` for layout only. */
export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  className = '',
  ...textProps
}) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_SIZE[size] ?? 2}
      className={`${CLASS_BY_SIZE[size]} ${CLASS_BY_WEIGHT[weight]} ${className}`}
      style={{ color: palette[color] }}
      {...textProps}
    />
  );
}
