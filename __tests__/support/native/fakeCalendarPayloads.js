// Serializes device events as the patched native code of react-native-calendar-events does.
import { Platform } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { addDaysToDateKey, getStartOfDay, toIsoString } from '../../../src/utils/zonedTime';

const ALL_DAY_ALERT_MINUTES = 9 * 60;

function getNativeOffsets({ alarms, isAllDay }) {
  return alarms.map(({ relativeOffset }) =>
    isAllDay && relativeOffset !== 0 ? relativeOffset + ALL_DAY_ALERT_MINUTES : relativeOffset,
  );
}

function getAndroidAttendeeStatus({ isDeclined, isUnanswered }) {
  if (isDeclined) {
    return '2';
  }
  return isUnanswered ? '3' : '0';
}

function serializeAndroidEvent(event) {
  const startAt = Date.parse(event.startDate);
  return {
    id: event.id,
    calendar: { id: event.calendarId },
    title: event.title,
    description: event.notes,
    location: event.location,
    startDate: toIsoString(startAt),
    endDate: toIsoString(event.isAllDay ? addDaysToDateKey(event.endDate, 1) : event.endDate),
    allDay: event.isAllDay,
    availability: 'busy',
    selfAttendeeStatus: getAndroidAttendeeStatus(event),
    isOrganizer: '0',
    ...(event.stableId && { rowSyncId: event.stableId }),
    status: event.isCancelled ? '2' : '1',
    alarms: getNativeOffsets(event).map(offset => ({
      date: toIsoString(startAt - offset * MINUTE_MS),
      method: '1',
    })),
  };
}

function serializeIosEvent(event, timeZone) {
  const { isAllDay, startDate, endDate } = event;
  const startAt = isAllDay ? getStartOfDay(startDate, timeZone) : Date.parse(startDate);
  const endAt = isAllDay
    ? getStartOfDay(addDaysToDateKey(endDate, 1), timeZone) - SECOND_MS
    : Date.parse(endDate);
  return {
    id: event.id,
    eventIdentifier: `STORE:${event.id}`,
    calendar: { id: event.calendarId },
    title: event.title ?? '',
    notes: event.notes ?? '',
    location: event.location ?? '',
    url: event.url ?? '',
    startDate: toIsoString(startAt),
    endDate: toIsoString(endAt),
    occurrenceDate: toIsoString(startAt),
    allDay: isAllDay,
    availability: 'busy',
    isDetached: false,
    isCancelled: Boolean(event.isCancelled),
    isDeclined: Boolean(event.isDeclined),
    isPending: Boolean(event.isUnanswered),
    isOrganizer: false,
    ...(event.stableId && { externalIdentifier: event.stableId }),
    recurrence: '',
    recurrenceRule: { frequency: '', interval: '', occurrence: '', endDate: '' },
    alarms: getNativeOffsets(event).map(offset =>
      offset === 0 ? {} : { date: toIsoString(startAt + offset * MINUTE_MS) },
    ),
  };
}

export function serializeEvent(event, timeZone = 'Europe/London') {
  if (Number.isNaN(Date.parse(event.startDate))) {
    return { id: event.id, calendar: { id: event.calendarId }, startDate: '', endDate: '' };
  }
  return Platform.OS === 'ios' ? serializeIosEvent(event, timeZone) : serializeAndroidEvent(event);
}

export function serializeCalendar({
  id,
  title,
  color,
  accountName,
  ownerAccount,
  isVisible = true,
}) {
  const payload = { id, title, color, source: accountName, allowsModifications: true };
  return Platform.OS === 'ios'
    ? payload
    : { ...payload, ownerAccount, visible: isVisible ? '1' : '0' };
}
