import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { usePalette } from '../hooks/usePalette';

const ICON_STYLE = { flexShrink: 0 };

/** A decorative icon. `color` is a palette key. */
export function Icon({ icon, size = 16, color = 'text' }) {
  return <FontAwesomeIcon icon={icon} size={size} color={usePalette()[color]} style={ICON_STYLE} />;
}
