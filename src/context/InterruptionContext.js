import { createContext, useContext } from 'react';

export const InterruptionContext = createContext(false);

/** Returns true while the in-app alert is presented or the Editor of a shared text is opening. */
export function useIsInterrupted() {
  return useContext(InterruptionContext);
}
