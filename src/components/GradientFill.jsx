import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../hooks/usePalette';

/** Fills its parent with a gradient, vertical by default, through the palette keys in `colors`. */
export function GradientFill({ colors, opacities, isDiagonal = false }) {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2={isDiagonal ? 1 : 0} y2="1">
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={palette[color]}
                stopOpacity={opacities?.[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
