import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// A touch this early was meant for whatever these controls replaced.
const TOUCH_DELAY_MS = 500;

/** Ignores touches on `children` for a moment after each `changeCount` above 0. Mounting is one. */
export function TouchDelay({ changeCount = 1, className, children }) {
  const [settledCount, setSettledCount] = useState(0);
  const isTouchable = settledCount === changeCount;

  useEffect(() => {
    const timer = setTimeout(() => setSettledCount(changeCount), TOUCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [changeCount]);

  return (
    <View
      collapsable={false}
      className={className}
      style={isTouchable ? undefined : styles.untouchable}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
