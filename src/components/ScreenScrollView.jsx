import { ScrollView } from 'react-native';
import { SPACING } from '../constants/designTokens';
import { useBottomPadding, useTabBarPadding } from '../hooks/useBottomPadding';

/** A screen's scrolling body, padded at the sides and above the tab bar or the system bar. */
export function ScreenScrollView({ hasTabBar = false, ...scrollViewProps }) {
  const tabBarPadding = useTabBarPadding();
  const bottomPadding = useBottomPadding() + SPACING[4];
  const contentStyle = {
    flexGrow: 1,
    paddingHorizontal: SPACING[5],
    paddingBottom: hasTabBar ? tabBarPadding : bottomPadding,
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...scrollViewProps}
    />
  );
}
