import Svg, { Path } from 'react-native-svg';
import { useConventions } from '../context/ConventionsContext';
import { usePalette } from '../hooks/usePalette';

// These icons point along the reading direction. Clocks and media controls never mirror.
const DIRECTIONAL_ICON_NAMES = ['align-left', 'chevron-left', 'chevron-right'];

/** A decorative Font Awesome icon. `color` is a palette key. */
export function Icon({ icon, size = 16, color = 'text' }) {
  const { direction } = useConventions();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON_NAMES.includes(icon.iconName);
  const [width, height, , , path] = icon.icon;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${width} ${height}`}>
      <Path
        d={path}
        fill={usePalette()[color]}
        transform={isMirrored ? `matrix(-1 0 0 1 ${width} 0)` : undefined}
      />
    </Svg>
  );
}
