import { useState } from 'react';
import { Pressable } from 'react-native';
import { useIsMotionReduced } from '../context/ReducedMotionContext';

// Inline styles, because NativeWind's motion-safe variant is inverted on the phone.
const PRESSED_STYLE = { opacity: 0.85, transform: [{ scale: 0.97 }] };
const PRESSED_STYLE_WITHOUT_MOTION = { opacity: 0.7 };

/** The base of every control: it has a role, a required label and press feedback. */
export function PressableSurface({
  accessibilityLabel,
  role = 'button',
  style,
  ...pressableProps
}) {
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = useIsMotionReduced() ? PRESSED_STYLE_WITHOUT_MOTION : PRESSED_STYLE;
  if (!accessibilityLabel) {
    throw new Error(`PressableSurface with role "${role}" requires accessibilityLabel`);
  }
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      style={isPressed ? { ...style, ...pressedStyle } : style}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...pressableProps}
    />
  );
}
