// An import item is a device event, or a reminder in that shape, with its `source`, a `key`,
// `startAt` (a timestamp, midnight UTC when `isAllDay`) and its calendar's `color`.
import { CALENDAR_WINDOW_DAYS, MAX_YEARS_AHEAD } from '../../constants/limits';
import { addDaysToDateKey, getDateKey, getStartOfDay, isDateKey } from '../../utils/zonedTime';
import { compareByFireTime } from '../alarms/record';
import { hasCancellationPrefix } from '../events/cancellation';
import { extractSourceContent } from '../events/content';
import { getRowKey } from '../events/identity';
import { convertReminderToEvent, createListing, createSource } from '../events/source';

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

function createItem(deviceEvent, source, color) {
  const { id, calendarId, startDate } = deviceEvent;
  return {
    ...deviceEvent,
    key: getRowKey({ calendarId, sourceId: id }),
    source,
    sourceStartAt: startDate,
    startAt: Date.parse(startDate),
    isAllDay: isDateKey(startDate),
    color,
  };
}

/**
 * Returns the items of the events that start in `range` and have not started at `now`.
 * The generator yields wherever the caller may pause it.
 */
export function* createEventItems({ events, calendars, range, now, timeZone }) {
  const colorByCalendarId = new Map(calendars.map(({ id, color }) => [id, color]));
  const earliestStart = Math.max(range.startAt, now);
  const earliestDate = Date.parse(getDateKey(earliestStart, timeZone));
  const items = [];
  for (const event of events.filter(({ isUnreadable }) => !isUnreadable)) {
    const item = createItem(event, 'calendar', colorByCalendarId.get(event.calendarId));
    const isAhead = item.startAt >= (item.isAllDay ? earliestDate : earliestStart);
    if (isAhead && !hasCancellationPrefix(event.title)) {
      items.push(item);
    }
    yield;
  }
  return items;
}

export function createReminderItems(reminders) {
  return reminders
    .map(reminder => createItem(convertReminderToEvent(reminder), 'reminder', null))
    .filter(item => !Number.isNaN(item.startAt));
}

/** Returns the Editor's `draft`: the `source` fields of the event, and the `links` to choose from. */
export function createImportDraft(item, untitledTitle) {
  const scan = extractSourceContent(item);
  const source = createSource(createListing(item, untitledTitle), scan);
  return { source: { ...source, source: item.source }, links: scan.links };
}

/** Maps an item's `key` to the id of the next alarm that will ring for it. */
export function mapItemKeysToAlarmIds(alarms) {
  const scheduledAlarms = alarms.filter(alarm => alarm.sourceId && alarm.state === 'scheduled');
  return new Map(
    scheduledAlarms
      .sort(compareByFireTime)
      .reverse()
      .map(({ id, sourceId, sourceCalendarId }) => [
        getRowKey({ calendarId: sourceCalendarId, sourceId }),
        id,
      ]),
  );
}
