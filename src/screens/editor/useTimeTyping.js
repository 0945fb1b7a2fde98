import { useCallback, useState } from 'react';

/**
 * The typing mode of a wheel that shows `hour` and `minute`. `wheelClock` is the time before typing:
 * '13' on the way to '130' is no choice of PM. `typedClock` is the time that typing last set. Any
 * other time comes from another control, and ends the mode so that stale digits never hide it.
 */
export function useTimeTyping(hour, minute) {
  const clock = { hour, minute };
  const [isTyping, setIsTyping] = useState(false);
  const [{ wheelClock, typedClock }, setClocks] = useState({ wheelClock: clock });
  const expectedClock = (isTyping && typedClock) || wheelClock;
  if (expectedClock.hour !== hour || expectedClock.minute !== minute) {
    setIsTyping(false);
    setClocks({ wheelClock: clock });
  }

  const startTyping = useCallback(() => {
    setClocks(clocks => ({ wheelClock: clocks.wheelClock }));
    setIsTyping(true);
  }, []);
  return { isTyping, wheelClock, startTyping, endTyping: () => setIsTyping(false), setClocks };
}
