import { ActivityIndicator } from 'react-native';
import { useHasRoomForIcons } from '../hooks/useHasRoomForIcons';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { TONES } from './tones';

const VARIANTS = {
  primary: TONES.solid,
  secondary: TONES.primary,
  warning: TONES.warning,
  neutral: { background: 'bg-card-secondary', color: 'text' },
  danger: { background: 'bg-danger', color: 'white' },
  plain: { background: '', color: 'primary' },
  plainDanger: { background: '', color: 'dangerText' },
  // For the red alerting card and the green full-screen surfaces.
  whiteOnDanger: { background: 'bg-white', color: 'dangerDeep' },
  onDangerTint: TONES.onDangerTint,
  deepOnDanger: TONES.onDanger,
  whiteOnDark: { background: 'bg-white', color: 'alertMiddle' },
  plainOnDark: { background: '', color: 'white' },
};

const SIZES = {
  large: { box: 'min-h-14 px-6 py-2', textSize: 'body', iconSize: 16 },
  medium: { box: 'min-h-12 px-4 py-2', textSize: 'body', iconSize: 15 },
  compact: { box: 'min-h-10.5 px-4 py-1', textSize: 'label', iconSize: 14, hitSlop: 3 },
  small: { box: 'min-h-9 px-3.5 py-1', textSize: 'label', iconSize: 13, hitSlop: 6 },
};

/** Sizes: `large` on a screen, `medium` or `compact` inside a card, `small` at the end of a row. */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  maxFontScale = 2,
  className = '',
  ...pressableProps
}) {
  const palette = usePalette();
  const hasRoomForIcons = useHasRoomForIcons();
  const { background, color } = VARIANTS[variant];
  const { box, textSize, iconSize, hitSlop } = SIZES[size];
  return (
    <PressableSurface
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={hitSlop}
      className={`flex-row items-center justify-center gap-2 rounded-full ${box} ${background} ${isDisabled ? 'opacity-50' : ''} ${className}`}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && hasRoomForIcons && !isLoading && <Icon icon={icon} size={iconSize} color={color} />}
      <AppText
        size={hasRoomForIcons ? textSize : 'label'}
        weight="bold"
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}
