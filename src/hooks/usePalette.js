import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette } from '../constants/palette';

export function usePalette() {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}
