import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Returns true on a narrow phone or with large text, where side-by-side content must stack. */
export function useIsCompactLayout(minRegularWidth = MIN_REGULAR_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < minRegularWidth;
}
