import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { usePalette } from '../hooks/usePalette';

/** A decorative icon. `color` is a palette key. */
export function Icon({ icon, size = 16, color = 'text' }) {
  return <FontAwesomeIcon icon={icon} size={size} color={usePalette()[color]} />;
}
