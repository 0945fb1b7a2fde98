import { useWindowDimensions } from 'react-native';
import { LIMITED_FONT_SCALE } from '../constants/designTokens';

export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LIMITED_FONT_SCALE;
}
