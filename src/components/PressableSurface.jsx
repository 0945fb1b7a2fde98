import { Pressable } from 'react-native';
import { usePressFeedback } from '../hooks/usePressFeedback';

/** The base of every control: it has a role, a required label and press feedback. */
export function PressableSurface({
  accessibilityLabel,
  role = 'button',
  style,
  ...pressableProps
}) {
  const { pressedStyle, pressHandlers } = usePressFeedback();
  if (!accessibilityLabel) {
    throw new Error(`PressableSurface with role "${role}" requires accessibilityLabel`);
  }
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      style={{ ...style, ...pressedStyle }}
      {...pressHandlers}
      {...pressableProps}
    />
  );
}
