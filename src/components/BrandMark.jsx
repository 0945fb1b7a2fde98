import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../hooks/usePalette';

/** The clock ring with a dot at 12. `color` and `dotColor` are palette keys. */
export function BrandMark({ size = 56, color = 'primary', dotColor = 'brandDot' }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M42.1 12.2A24 24 0 1 1 21.9 12.2M32 24v11l7.5 4.5"
        fill="none"
        stroke={palette[color]}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={10} r={5} fill={palette[dotColor]} />
    </Svg>
  );
}
