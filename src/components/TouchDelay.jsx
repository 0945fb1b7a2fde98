import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// A touch within this delay was aimed at the control that was at its position before.
const TOUCH_DELAY_MS = 500;

/**
 * Ignores touches on `children` for TOUCH_DELAY_MS after `changeCount` changes, and after mounting
 * unless `changeCount` is 0.
 */
export function TouchDelay({ changeCount = 1, children, ...viewProps }) {
  const [delayedChangeCount, setDelayedChangeCount] = useState(0);
  const isTouchEnabled = delayedChangeCount === changeCount;

  useEffect(() => {
    const timer = setTimeout(() => setDelayedChangeCount(changeCount), TOUCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [changeCount]);

  return (
    <View
      collapsable={false}
      style={isTouchEnabled ? undefined : styles.touchDisabled}
      {...viewProps}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ touchDisabled: { pointerEvents: 'none' } });
