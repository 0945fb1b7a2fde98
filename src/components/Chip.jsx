import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

const HIT_SLOP = { top: 4, bottom: 4 };

/** One choice of a set. As a radio or a checkbox it reports `isSelected` as checked. */
export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  accessibilityLabel = label,
  className = '',
  ...pressableProps
}) {
  const color = isSelected ? 'onPrimary' : 'text';
  const selectionProps =
    role === 'button'
      ? { accessibilityState: { selected: isSelected } }
      : { 'aria-checked': isSelected };
  return (
    <PressableSurface
      role={role}
      accessibilityLabel={accessibilityLabel}
      hitSlop={HIT_SLOP}
      className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-card'} ${className}`}
      {...selectionProps}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} size={13} color={isSelected ? color : 'primary'} />}
      <AppText size="label" weight="medium" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </PressableSurface>
  );
}
