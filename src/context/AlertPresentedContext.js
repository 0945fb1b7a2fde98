import { createContext, useContext } from 'react';

export const AlertPresentedContext = createContext(false);

/** Returns true while the in-app alert covers the other screens. */
export function useIsAlertPresented() {
  return useContext(AlertPresentedContext);
}
