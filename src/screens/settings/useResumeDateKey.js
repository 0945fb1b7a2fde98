import { useSelector } from 'react-redux';
import { useClockValue } from '../../context/ClockContext';
import { selectPausedUntil, selectPauseEnd } from '../../store/calendars/selectors';

/** Returns the day on which calendar alarms ring again, or null while they are not paused. */
export function useResumeDateKey() {
  const pauseEnd = useSelector(selectPauseEnd);
  const pausedUntil = useSelector(selectPausedUntil);
  const isPaused = useClockValue(now => pauseEnd > now);
  return isPaused ? pausedUntil : null;
}
