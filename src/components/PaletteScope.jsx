import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { toKebabCase } from '../constants/palette';
import { usePalette } from '../hooks/usePalette';

/** Defines the variables that color classes read. Each window, a Modal included, needs one. */
export function PaletteScope({ children }) {
  const palette = usePalette();
  const colorVariables = useMemo(() => {
    const entries = Object.entries(palette).map(([name, color]) => [
      `--${toKebabCase(name)}`,
      color,
    ]);
    return vars(Object.fromEntries(entries));
  }, [palette]);

  return (
    <View className="flex-1" style={colorVariables}>
      {children}
    </View>
  );
}
