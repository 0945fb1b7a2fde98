import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientFill } from '../../../components/GradientFill';
import { useBottomPadding } from '../../../hooks/useBottomPadding';

const GRADIENT_COLORS = ['alertTop', 'alertMiddle', 'alertBottom'];

export function AlertBackground({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <View className="flex-1 bg-alert-middle">
      <StatusBar barStyle="light-content" />
      <GradientFill colors={GRADIENT_COLORS} />
      <View
        className="flex-1"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom }}
      >
        {children}
      </View>
    </View>
  );
}
