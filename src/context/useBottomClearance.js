import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../constants/designTokens';

/** Returns the distance in dp from the bottom edge that keeps a control above the system bar. */
export function useBottomClearance() {
  return Math.max(useSafeAreaInsets().bottom, SPACING[4]);
}

/** Returns the bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarClearance() {
  return useBottomClearance() + TAB_BAR_HEIGHT + SPACING[8];
}
