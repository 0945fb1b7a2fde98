import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The state of a BottomSheet. Opening it dismisses the keyboard. */
export function useSheet() {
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
    sheetProps: { isVisible: isOpen, onClose: closeSheet },
  };
}
