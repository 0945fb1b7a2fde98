import { useCallback, useState } from 'react';

/** `closeDialog` does not reset `subject`, so that a dialog keeps its text while it fades out. */
export function useDialogState(initialSubject = null) {
  const [state, setState] = useState({ subject: initialSubject, isVisible: false });
  const openDialog = useCallback(subject => setState({ subject, isVisible: true }), []);
  const closeDialog = () => setState({ ...state, isVisible: false });
  return { ...state, openDialog, closeDialog };
}
