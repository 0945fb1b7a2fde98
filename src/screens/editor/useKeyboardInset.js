import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';

/**
 * Returns the distance in dp from the bottom of the screen to the top of the keyboard, or 0.
 * KeyboardAvoidingView would need the position of the iOS sheet, which is known only after layout.
 */
export function useKeyboardInset() {
  const insets = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    function addKeyboardListener(eventName, getHeight) {
      return Keyboard.addListener(eventName, event => {
        Keyboard.scheduleLayoutAnimation(event);
        setKeyboardHeight(getHeight(event));
      });
    }

    const subscriptions = [
      addKeyboardListener(
        IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow',
        event => event.endCoordinates.height,
      ),
      addKeyboardListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', () => 0),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android reports the height above the navigation bar.
  return IS_IOS || keyboardHeight === 0 ? keyboardHeight : keyboardHeight + insets.bottom;
}
