// The text of a row. `timeFormat` is the result of `useTimeFormat`.
import { getFireTime } from '../../domain/alarms/record';
import { describeLink } from '../../domain/links/description';
import { i18n } from '../../localization/i18n';
import { countDaysBetween, getDateKey, isDateKey } from '../../utils/zonedTime';
import { formatAlarmZoneTime } from './alarmZoneTime';

const MAX_WEEKDAY_DISTANCE = 6;

/** Returns the event's start as '10:00', 'Thu 10:00' or '14 Feb 10:00', seen from the alarm's day. */
function formatEventStart(alarm, { timeZone, formatClockTime, formatDateKey }) {
  const { sourceStartAt } = alarm;
  const isAllDay = isDateKey(sourceStartAt);
  const dateKey = isAllDay ? sourceStartAt : getDateKey(Date.parse(sourceStartAt), timeZone);
  const dayCount = countDaysBetween(getDateKey(getFireTime(alarm), timeZone), dateKey);
  const isNear = dayCount >= 0 && dayCount <= MAX_WEEKDAY_DISTANCE;
  const day = formatDateKey(dateKey, isNear ? 'weekday' : 'shortDay');
  if (isAllDay) {
    return day;
  }
  const time = formatClockTime(Date.parse(sourceStartAt));
  return dayCount === 0 ? time : i18n.t('alarms.dayAndTime', { day, time });
}

/** Returns 'Starts 14:45', or null unless the event starts at least `minLeadMs` after `alarm`. */
export function formatStartLabel(alarm, minLeadMs, timeFormat) {
  const { sourceStartAt } = alarm;
  const fireTime = getFireTime(alarm);
  const startsLater = isDateKey(sourceStartAt)
    ? sourceStartAt > getDateKey(fireTime, timeFormat.timeZone)
    : Date.parse(sourceStartAt) - fireTime >= minLeadMs;
  return startsLater
    ? i18n.t('alarms.starts', { start: formatEventStart(alarm, timeFormat) })
    : null;
}

export function formatStatus(alarm, status, timeFormat) {
  return status === 'eventMoved'
    ? i18n.t('alarms.states.eventMoved', { start: formatEventStart(alarm, timeFormat) })
    : i18n.t(`alarms.states.${status}`);
}

/** What a screen reader says for a row. It omits the countdown, so that ticks are not announced. */
export function formatSummary({ alarm, status, startLabel, todayKey }, timeFormat) {
  return [
    alarm.title,
    timeFormat.formatDayAndTime(getFireTime(alarm), todayKey),
    formatAlarmZoneTime(alarm, timeFormat),
    formatStatus(alarm, status, timeFormat),
    startLabel,
    i18n.t(`common.sources.${alarm.source}`),
    alarm.link && describeLink(alarm.link).label,
  ]
    .filter(Boolean)
    .join(', ');
}
