import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

export const ClockContext = createContext(null);

export function useClock() {
  return useContext(ClockContext);
}

/** Evaluates `selectValue(now)` on each tick and renders only when the primitive result changes. */
export function useClockValue(selectValue) {
  const clock = useClock();
  const subscribe = useCallback(listener => clock.subscribe(listener), [clock]);
  return useSyncExternalStore(subscribe, () => selectValue(clock.getTime()));
}
