import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { useConventions } from '../context/ConventionsContext';
import { usePalette } from '../hooks/usePalette';

// These icons point along the reading direction. Clocks and media controls never mirror.
const DIRECTIONAL_ICON_NAMES = ['align-left', 'chevron-left', 'chevron-right'];
const MIRROR_TRANSFORM = { flipX: true };

/** A decorative icon. `color` is a palette key. */
export function Icon({ icon, size = 16, color = 'text' }) {
  const { direction } = useConventions();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON_NAMES.includes(icon.iconName);
  return (
    <FontAwesomeIcon
      icon={icon}
      size={size}
      color={usePalette()[color]}
      transform={isMirrored ? MIRROR_TRANSFORM : undefined}
    />
  );
}
