import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useLoopProgress } from '../../../hooks/useLoopProgress';

const PULSE_DURATION_MS = 1600;
// Each ring ends where the next one starts, so the animation is continuous when it repeats.
const RINGS = [
  { scale: [0.5, 0.67], opacity: [1, 0.8] },
  { scale: [0.67, 0.84], opacity: [0.8, 0.45] },
  { scale: [0.84, 1], opacity: [0.45, 0] },
];

export function PulsingBell({ diameter }) {
  const progress = useLoopProgress(PULSE_DURATION_MS);

  const interpolate = outputRange => progress.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      {RINGS.map(({ scale, opacity }, index) => (
        <Animated.View
          key={index}
          style={[
            StyleSheet.absoluteFill,
            { opacity: interpolate(opacity), transform: [{ scale: interpolate(scale) }] },
          ]}
        >
          <View className="flex-1 rounded-full bg-highlight" />
        </Animated.View>
      ))}
      <View className="h-1/2 w-1/2 items-center justify-center rounded-full bg-white">
        <Icon icon={faBell} size={diameter / 5} color="alertBottom" />
      </View>
    </View>
  );
}
