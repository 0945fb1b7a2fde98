import { createContext, useContext } from 'react';
import { getDateKey } from '../utils/zonedTime';
import { useClockValue } from './ClockContext';

export const TimeFormatContext = createContext(null);

/** Returns the result of `createTimeFormat` for the current device locale. */
export function useTimeFormat() {
  return useContext(TimeFormatContext);
}

/** Returns today's date key in the device zone. Each caller costs one Intl call per tick. */
export function useTodayKey() {
  const { timeZone } = useTimeFormat();
  return useClockValue(now => getDateKey(now, timeZone));
}
