import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// A touch this early was meant for whatever these controls replaced.
const TOUCH_DELAY_MS = 500;

/** Ignores touches on `children` for a moment after it mounts. */
export function TouchDelay({ className, children }) {
  const [isTouchable, setIsTouchable] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsTouchable(true), TOUCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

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
