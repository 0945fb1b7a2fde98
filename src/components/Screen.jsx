import { useContext } from 'react';
import { Platform, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TopBarContext } from '../context/TopBarContext';
import { GradientFill } from './GradientFill';

const BACKGROUND_COLORS = ['backgroundTop', 'backgroundBottom'];
// Older versions show a black backdrop above a sheet, which hides a dark status bar.
const MIN_IOS_VERSION_WITHOUT_BACKDROP = 26;

/** The background and the top and side safe areas. Children add their own padding (`px-5`). */
export function Screen({ isModal = false, hasTopBar = true, children }) {
  const topBar = useContext(TopBarContext);
  const insets = useSafeAreaInsets();
  // An iOS modal is a sheet that starts below the status bar.
  const isSheet = isModal && Platform.OS === 'ios';
  const paddingTop = isSheet ? 0 : insets.top;
  const hasBackdrop = isSheet && parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITHOUT_BACKDROP;
  return (
    <View className="flex-1 bg-background-top">
      {hasBackdrop && <StatusBar animated barStyle="light-content" />}
      <GradientFill colors={BACKGROUND_COLORS} />
      <View
        className="flex-1"
        style={{ paddingTop, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {hasTopBar && topBar}
        {children}
      </View>
    </View>
  );
}
