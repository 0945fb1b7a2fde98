import { noticePosted } from '../notices/slice';

/** Returns the notice with Undo. It says "won't ring" only if the event has no alarm left. */
export function createDeletionNotice({ alarmId, title, canSkipSeries, alarms }, upcomingAlarms) {
  const [{ state, eventId }] = alarms;
  const isSilenced =
    state === 'scheduled' && !upcomingAlarms.some(alarm => alarm.eventId === eventId);
  return noticePosted({
    key: isSilenced ? 'common.deletion.silenced' : 'common.alarmDeleted',
    values: { title },
    tone: 'success',
    deletion: { alarmId, canSkipSeries },
  });
}
