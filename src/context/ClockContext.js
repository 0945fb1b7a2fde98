import { createContext, useContext, useMemo, useRef, useSyncExternalStore } from 'react';

export const ClockContext = createContext(null);

export function useClock() {
  return useContext(ClockContext);
}

/**
 * Returns a clock whose time advances only at a render or a tick, because `useSyncExternalStore`
 * requires consecutive reads of a snapshot to be equal.
 */
export function useSampledClock() {
  const clock = useClock();
  const timeRef = useRef(null);
  timeRef.current = clock.getTime();
  return useMemo(
    () => ({
      getTime: () => timeRef.current,
      subscribe: listener =>
        clock.subscribe(() => {
          timeRef.current = clock.getTime();
          listener();
        }),
    }),
    [clock],
  );
}

/** Evaluates `selectValue(now)` on each tick and renders only when the primitive result changes. */
export function useClockValue(selectValue) {
  const clock = useSampledClock();
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getTime()));
}
