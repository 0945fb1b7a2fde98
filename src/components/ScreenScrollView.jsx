import { ScrollView } from 'react-native';
import { SPACING } from '../constants/designTokens';
import { useBottomClearance, useTabBarClearance } from '../context/useBottomClearance';

/** A screen's scrolling body, with side padding and room for the tab bar or the system bar. */
export function ScreenScrollView({ hasTabBar = false, ...scrollViewProps }) {
  const tabBarClearance = useTabBarClearance();
  const bottomClearance = useBottomClearance() + SPACING[4];
  const contentStyle = {
    flexGrow: 1,
    paddingHorizontal: SPACING[5],
    paddingBottom: hasTabBar ? tabBarClearance : bottomClearance,
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...scrollViewProps}
    />
  );
}
