import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The state of a BottomSheet. It hides while another screen, such as a second Editor, is on top. */
export function useSheet() {
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closeSheet() {
    setIsOpen(false);
  }

  return {
    openSheet,
    closeSheet,
    sheetProps: { isVisible: isOpen && isFocused, onClose: closeSheet },
  };
}
