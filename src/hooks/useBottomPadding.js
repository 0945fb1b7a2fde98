import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../constants/designTokens';

/** Returns the bottom safe-area inset in dp, or a minimum padding on a phone without one. */
export function useBottomPadding() {
  return Math.max(useSafeAreaInsets().bottom, SPACING[4]);
}

/** Returns the bottom padding in dp that keeps content above the floating tab bar. */
export function useTabBarPadding() {
  return useBottomPadding() + TAB_BAR_HEIGHT + SPACING[8];
}
