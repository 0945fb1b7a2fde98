import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { toKebabCase } from '../constants/palette';
import { useConventions } from '../context/ConventionsContext';
import { usePalette } from '../hooks/usePalette';

/**
 * Defines the variables that color classes read, and the layout direction. Each window, a Modal
 * included, needs one. I18nManager's direction is fixed at launch and need not be the app's.
 */
export function PaletteScope({ children }) {
  const { direction } = useConventions();
  const palette = usePalette();
  const colorVariables = useMemo(() => {
    const entries = Object.entries(palette).map(([name, color]) => [
      `--${toKebabCase(name)}`,
      color,
    ]);
    return vars(Object.fromEntries(entries));
  }, [palette]);

  return (
    <View className="flex-1" style={[colorVariables, { direction }]}>
      {children}
    </View>
  );
}
