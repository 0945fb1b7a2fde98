import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useIsMotionReduced } from '../context/ReducedMotionContext';

/** Returns an Animated.Value that repeats from 0 to 1, or stays constant under reduced motion. */
export function useLoopProgress(durationMs) {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durationMs,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return animation.stop;
  }, [durationMs, isMotionReduced, progress]);

  return progress;
}
