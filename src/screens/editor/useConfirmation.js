import { useRef, useState } from 'react';

/**
 * Returns the props of a ConfirmDialog, and `requestConfirmation(action)`, which shows it. A
 * confirmed `action` runs after the dialog's dismissal, because UIKit ignores a request to dismiss
 * the Editor during that transition and would leave an empty sheet on screen.
 */
export function useConfirmation() {
  const [isVisible, setIsVisible] = useState(false);
  const actionRef = useRef(null);

  function requestConfirmation(action) {
    actionRef.current = action;
    setIsVisible(true);
  }

  function cancelAction() {
    actionRef.current = null;
    setIsVisible(false);
  }

  function runConfirmedAction() {
    const action = actionRef.current;
    actionRef.current = null;
    action?.();
  }

  return {
    requestConfirmation,
    dialogProps: {
      isVisible,
      onConfirm: () => setIsVisible(false),
      onCancel: cancelAction,
      onDismiss: runConfirmedAction,
    },
  };
}
