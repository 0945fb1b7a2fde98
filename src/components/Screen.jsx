import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientFill } from './GradientFill';

const BACKGROUND_COLORS = ['backgroundTop', 'backgroundBottom'];

/** The background and the top and side safe areas. Children add their own padding (`px-5`). */
export function Screen({ isModal = false, children }) {
  const insets = useSafeAreaInsets();
  // An iOS modal is a sheet that starts below the status bar.
  const paddingTop = isModal && Platform.OS === 'ios' ? 0 : insets.top;
  return (
    <View className="flex-1 bg-background-top">
      <GradientFill colors={BACKGROUND_COLORS} />
      <View
        className="flex-1"
        style={{ paddingTop, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {children}
      </View>
    </View>
  );
}
