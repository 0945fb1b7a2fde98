import { useState } from 'react';
import { useIsMotionReduced } from '../context/ReducedMotionContext';

// Inline styles, because NativeWind's motion-safe variant is inverted on the phone.
const PRESSED_STYLE = { opacity: 0.85, transform: [{ scale: 0.97 }] };
const PRESSED_STYLE_WITHOUT_MOTION = { opacity: 0.7 };

/** Returns handlers for a Pressable, and a style that is undefined while it is not pressed. */
export function usePressFeedback() {
  const [isPressed, setIsPressed] = useState(false);
  const style = useIsMotionReduced() ? PRESSED_STYLE_WITHOUT_MOTION : PRESSED_STYLE;
  return {
    pressedStyle: isPressed ? style : undefined,
    pressHandlers: { onPressIn: () => setIsPressed(true), onPressOut: () => setIsPressed(false) },
  };
}
