import { act, renderHook } from '@testing-library/react-native';
import { ClockContext, useClockValue } from './ClockContext';

/** Renders `useClockValue(selectValue)` with a clock that advances by 1 ms at each read. */
function renderClockValue(selectValue) {
  const listeners = new Set();
  let time = 0;
  const clock = {
    getTime: () => (time += 1),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const wrapper = ({ children }) => <ClockContext value={clock}>{children}</ClockContext>;
  const { result } = renderHook(() => useClockValue(selectValue), { wrapper });
  function emitTick(tickTime) {
    time = tickTime;
    act(() => listeners.forEach(listener => listener()));
  }
  return { result, emitTick };
}

test('a render reads one time, although the clock advances during it', () => {
  const { result } = renderClockValue(now => now);
  expect(result.current).toBe(1);
});

test('a tick updates the value', () => {
  const { result, emitTick } = renderClockValue(now => Math.floor(now / 1000));
  emitTick(5000);
  expect(result.current).toBe(5);
});
