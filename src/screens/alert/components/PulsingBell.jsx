import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useIsMotionReduced } from '../../../context/ReducedMotionContext';

const PULSE_DURATION_MS = 1600;
// Each ring ends where the next one starts, so the loop has no visible seam.
const RINGS = [
  { scale: [0.5, 0.67], opacity: [1, 0.8] },
  { scale: [0.67, 0.84], opacity: [0.8, 0.45] },
  { scale: [0.84, 1], opacity: [0.45, 0] },
];

export function PulsingBell({ diameter }) {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const pulse = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return pulse.stop;
  }, [isMotionReduced, progress]);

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
