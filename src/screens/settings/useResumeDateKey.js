import { useSelector } from 'react-redux';
import { useClockValue } from '../../context/ClockContext';
import { useTimeFormat } from '../../context/TimeFormatContext';
import { selectPausedUntil } from '../../store/calendars/selectors';
import { getDateKey } from '../../utils/zonedTime';

/** Returns the day on which calendar alarms ring again, or null while they are not paused. */
export function useResumeDateKey() {
  const { timeZone } = useTimeFormat();
  const pausedUntil = useSelector(selectPausedUntil);
  const isPaused = useClockValue(now => pausedUntil > now);
  return isPaused ? getDateKey(pausedUntil, timeZone) : null;
}
