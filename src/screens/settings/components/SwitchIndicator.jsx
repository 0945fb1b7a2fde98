import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../../constants/designTokens';
import { useConventions } from '../../../context/ConventionsContext';
import { useIsMotionReduced } from '../../../context/ReducedMotionContext';
import { usePalette } from '../../../hooks/usePalette';

const THUMB_STYLE = { width: SPACING[5], height: SPACING[5], borderRadius: RADIUS.full };
const SLIDE_DURATION_MS = 160;

/** A non-interactive switch. The enclosing row handles the press. */
export function SwitchIndicator({ isOn }) {
  const palette = usePalette();
  const duration = useIsMotionReduced() ? 0 : SLIDE_DURATION_MS;
  // A transform is not mirrored in a right-to-left layout.
  const onOffset = useConventions().direction === 'rtl' ? -SPACING[5] : SPACING[5];
  const slideStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? onOffset : 0, { duration }) },
        { scale: withTiming(isOn ? 1 : 0.8, { duration }) },
      ],
    }),
    [isOn, onOffset, duration],
  );
  const trackClass = isOn ? 'border-primary bg-primary' : 'border-text-muted bg-card-secondary';
  const backgroundColor = isOn ? palette.onPrimary : palette.textMuted;
  return (
    <View className={`h-7 w-12 justify-center rounded-full border-2 px-0.5 ${trackClass}`}>
      <Animated.View style={[THUMB_STYLE, { backgroundColor }, slideStyle]} />
    </View>
  );
}
