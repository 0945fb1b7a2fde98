import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { useSampledClock } from '../../context/ClockContext';
import { floorToMinute } from '../../utils/zonedTime';

/**
 * Like `useSelector` for `selector(state, now)`, where `now` is the start of the current minute.
 * It renders only when the result changes, so `selector` must return a stable value.
 */
export function useClockSelector(selector) {
  const store = useStore();
  const clock = useSampledClock();
  const subscribe = useCallback(
    listener => {
      const subscriptions = [store.subscribe(listener), clock.subscribe(listener)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [store, clock],
  );
  return useSyncExternalStore(subscribe, () =>
    selector(store.getState(), floorToMinute(clock.getTime())),
  );
}
