import { Animated, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/designTokens';
import { usePalette } from '../../hooks/usePalette';
import { useLoopProgress } from '../../hooks/useLoopProgress';

const CYCLE_MS = 900;
const KEYFRAME_POSITIONS = [0, 0.25, 0.5, 0.75, 1];
const SCALE_KEYFRAMES_BY_BAR = [
  [0.5, 1, 0.4, 0.8, 0.5],
  [1, 0.4, 0.8, 0.3, 1],
  [0.7, 0.3, 1, 0.5, 0.7],
  [0.35, 0.8, 0.5, 1, 0.35],
];

/** A decorative level meter that moves while a preview plays. */
export function PlayingBars() {
  const palette = usePalette();
  const progress = useLoopProgress(CYCLE_MS);

  return (
    <View className="flex-row gap-0.5">
      {SCALE_KEYFRAMES_BY_BAR.map((outputRange, index) => {
        const scaleY = progress.interpolate({ inputRange: KEYFRAME_POSITIONS, outputRange });
        const style = { backgroundColor: palette.primary, transform: [{ scaleY }] };
        return <Animated.View key={index} style={[styles.bar, style]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: SPACING[0.5], height: SPACING[3.5], borderRadius: SPACING.px },
});
