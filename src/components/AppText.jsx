import { PixelRatio, Text } from 'react-native';
import { LIMITED_FONT_SCALE } from '../constants/designTokens';
import { useConventions } from '../context/ConventionsContext';
import { useFontClass } from '../hooks/useFontClass';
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
const MAX_FONT_SCALE_BY_SIZE = { display: LIMITED_FONT_SCALE, hero: LIMITED_FONT_SCALE, clock: 1 };

/** Large text gets more lines, so that a limit truncates no more of it than of regular text. */
function scaleLineLimit(numberOfLines, maxFontScale) {
  const fontScale = Math.min(Math.max(PixelRatio.getFontScale(), 1), maxFontScale);
  return Math.round(numberOfLines * fontScale);
}

/**
 * `color` is a palette key. Use `className` for layout only. `isTight` narrows the letter spacing and
 * `isCapitalized` sets spaced capitals, each only in a language whose script allows it.
 * `direction` is for digits without letters, which both systems order by the app's direction.
 */
export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isTight = false,
  isCapitalized = false,
  direction,
  maxFontSizeMultiplier = MAX_FONT_SCALE_BY_SIZE[size] ?? 2,
  numberOfLines,
  className = '',
  ...textProps
}) {
  const palette = usePalette();
  const { hasAppFont, canCapitalize } = useConventions();
  // Android truncates at the head only in a single line.
  const hasScalableLimit = numberOfLines > 0 && textProps.ellipsizeMode !== 'head';
  const classes = [
    CLASS_BY_SIZE[size],
    useFontClass(weight),
    // React Native mirrors it in a right-to-left layout. Without it, iOS aligns by the text's script.
    'text-left',
    isTight && hasAppFont && 'tracking-display',
    isCapitalized && canCapitalize && 'uppercase tracking-heading',
    className,
  ];
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      numberOfLines={
        hasScalableLimit ? scaleLineLimit(numberOfLines, maxFontSizeMultiplier) : numberOfLines
      }
      className={classes.filter(Boolean).join(' ')}
      // Android ignores `writingDirection` and takes the direction of the view.
      style={{ color: palette[color], direction, writingDirection: direction }}
      {...textProps}
    />
  );
}
