import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

// Reanimated's equivalent hook would load that library in the lock-screen alert.
export function ReducedMotionProvider({ children }) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled) {
        setIsMotionReduced(true);
      }
    });
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}

export function useIsMotionReduced() {
  return useContext(ReducedMotionContext);
}
