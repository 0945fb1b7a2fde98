import { MIN_TOUCH_TARGET, SHADOW, SPACING } from '../constants/designTokens';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { TONES } from './tones';

const VARIANTS = {
  ...TONES,
  card: { background: 'border border-card-outline bg-card', color: 'text', shadow: SHADOW.card },
};
const DIAMETER_BY_SIZE = { medium: SPACING[10.5], small: SPACING[9] };

/** A round button. `variant` is 'card' or a key of TONES. */
export function IconButton({
  icon,
  variant = 'card',
  size = 'medium',
  isDisabled = false,
  className = '',
  ...pressableProps
}) {
  const { background, color, shadow } = VARIANTS[variant];
  const diameter = DIAMETER_BY_SIZE[size];
  return (
    <PressableSurface
      disabled={isDisabled}
      hitSlop={(MIN_TOUCH_TARGET - diameter) / 2}
      className={`items-center justify-center rounded-full ${background} ${isDisabled ? 'opacity-40' : ''} ${className}`}
      style={{ width: diameter, height: diameter, ...shadow }}
      {...pressableProps}
    >
      <Icon icon={icon} size={size === 'small' ? 14 : 16} color={color} />
    </PressableSurface>
  );
}
