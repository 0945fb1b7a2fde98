import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { weekEventsRequested } from '../../store/calendars/actions';

/** Reads the next seven days of `calendarId`. `events` is undefined until a read succeeds. */
export function useWeekEvents(calendarId) {
  const dispatch = useDispatch();
  const [{ events, error }, setResult] = useState({});

  const readEvents = useCallback(async () => {
    setResult({});
    setResult(await dispatch(weekEventsRequested(calendarId)));
  }, [calendarId, dispatch]);

  useEffect(() => {
    readEvents();
  }, [readEvents]);

  return { events, hasFailed: Boolean(error), readEvents };
}
