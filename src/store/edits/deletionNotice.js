import { truncateText } from '../../utils/textTruncation';
import { noticePosted } from '../notices/slice';

const MAX_TOAST_TITLE_LENGTH = 40;

/** Returns the notice with Undo. It says "won't ring" only if the event has no alarm left. */
export function createDeletionNotice({ alarmId, title, canSkipSeries, alarms }, upcomingAlarms) {
  const [{ state, eventId }] = alarms;
  const isSilenced =
    state === 'scheduled' && !upcomingAlarms.some(alarm => alarm.eventId === eventId);
  const shortTitle = truncateText(title, MAX_TOAST_TITLE_LENGTH);
  return noticePosted({
    key: isSilenced ? 'common.deletion.silenced' : 'common.alarmDeleted',
    values: { title: shortTitle === title ? title : `${shortTitle.trimEnd()}…` },
    tone: 'success',
    deletion: { alarmId, canSkipSeries },
  });
}
