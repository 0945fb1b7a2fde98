// An import item is an event or a reminder in one shape: the source fields of its alarm, the text
// that links are detected in, `startAt` (a timestamp, midnight UTC when `isAllDay`) and `color`.
import { CALENDAR_WINDOW_DAYS, MAX_YEARS_AHEAD } from '../../constants/limits';
import { addDaysToDateKey, getDateKey, getStartOfDay, isDateKey } from '../../utils/zonedTime';
import { compareByFireTime, isCancelled } from '../alarms/record';

// EventKit reads at most four years per query, so later events are read one year at a time.
const PAGE_DAYS = 365;
const MAX_DAYS_AHEAD = MAX_YEARS_AHEAD * PAGE_DAYS;

/** Page 0 is the default window. Each further page adds a year, up to the furthest alarm time. */
export const MAX_PAGE_COUNT = 1 + MAX_YEARS_AHEAD;

/** Returns the last day of `pageIndex` as a number of days after today. */
export function getLastDayOffset(pageIndex) {
  return Math.min(CALENDAR_WINDOW_DAYS + pageIndex * PAGE_DAYS, MAX_DAYS_AHEAD);
}

/** Returns `{ startAt, endAt }` for whole days in `timeZone`, counted from today and inclusive. */
export function getDayRange({ firstDayOffset, lastDayOffset, now, timeZone }) {
  const todayKey = getDateKey(now, timeZone);
  const getDayStart = dayOffset => getStartOfDay(addDaysToDateKey(todayKey, dayOffset), timeZone);
  return { startAt: getDayStart(firstDayOffset), endAt: getDayStart(lastDayOffset + 1) - 1 };
}

export function getPageRange({ pageIndex, now, timeZone }) {
  const firstDayOffset = pageIndex === 0 ? 0 : getLastDayOffset(pageIndex - 1) + 1;
  return getDayRange({ firstDayOffset, lastDayOffset: getLastDayOffset(pageIndex), now, timeZone });
}

// The start is part of the key because a repeating reminder keeps its id, and because an imported
// alarm does not follow an event that moves.
function getSourceKey(sourceCalendarId, sourceId, startAt) {
  return `${sourceCalendarId ?? ''}\n${sourceId}\n${startAt}`;
}

function createItem(record, { source, sourceCalendarId, sourceStartAt, color }) {
  const startAt = Date.parse(sourceStartAt);
  return {
    key: getSourceKey(sourceCalendarId, record.id, startAt),
    source,
    sourceId: record.id,
    sourceCalendarId,
    sourceStartAt,
    startAt,
    isAllDay: isDateKey(sourceStartAt),
    color,
    title: record.title,
    url: record.url,
    location: record.location,
    notes: record.notes,
  };
}

/** Returns the items of the events that start in `range` and have not started at `now`. */
export function createEventItems({ events, calendars, range, now, timeZone }) {
  const colorByCalendarId = new Map(calendars.map(({ id, color }) => [id, color]));
  const earliestStart = Math.max(range.startAt, now);
  const earliestDate = Date.parse(getDateKey(earliestStart, timeZone));
  return events
    .map(event =>
      createItem(event, {
        source: 'calendar',
        sourceCalendarId: event.calendarId,
        sourceStartAt: event.startDate,
        color: colorByCalendarId.get(event.calendarId),
      }),
    )
    .filter(({ startAt, isAllDay }) => startAt >= (isAllDay ? earliestDate : earliestStart));
}

export function createReminderItems(reminders) {
  return reminders
    .map(reminder =>
      createItem(reminder, {
        source: 'reminder',
        sourceCalendarId: null,
        sourceStartAt: reminder.dueDate,
        color: null,
      }),
    )
    .filter(item => !Number.isNaN(item.startAt));
}

/** Maps an item's `key` to the id of its next scheduled alarm, or else of one that has fired. */
export function mapItemKeysToAlarmIds(alarms) {
  const alarmIdByKey = new Map();
  const sourcedAlarms = alarms.filter(alarm => alarm.sourceId && !isCancelled(alarm));
  for (const alarm of sourcedAlarms.sort(compareByFireTime).reverse()) {
    const startAt = Date.parse(alarm.sourceStartAt);
    const key = getSourceKey(alarm.sourceCalendarId, alarm.sourceId, startAt);
    if (alarm.state === 'scheduled' || !alarmIdByKey.has(key)) {
      alarmIdByKey.set(key, alarm.id);
    }
  }
  return alarmIdByKey;
}
