// Reads the device for a sync. It runs outside the mutation queue, so a slow read delays no alarm.
import { all, call, select } from 'redux-saga/effects';
import { isImported } from '../../domain/events/record';
import { convertReminderToEvent } from '../../domain/events/source';
import { findRelocatableEvents, isRelocation } from '../../domain/sync/relocation';
import {
  findUnlistedEvents,
  findVerifiableEvents,
  getRangeAround,
  getReadRange,
  isBeyondReadRange,
  listFollowedCalendarIds,
} from '../../domain/sync/scope';
import {
  readCalendarPermission,
  readCalendars,
  readEventsInRange,
  readReminderPermission,
} from '../calendars/access';
import { selectEnabledCalendarIds } from '../calendars/selectors';
import { readWithTimeout } from '../core/timeout';

const EMPTY_READ = { calendars: [], calendarIds: [], deviceEvents: [] };

/** Returns the `followedCalendars`, which are among `calendarIds`, and the `otherCalendarIds`. */
function* readVisibleCalendars(calendarIds) {
  const calendars = (yield call(readCalendars)).filter(({ isVisible }) => isVisible);
  return {
    followedCalendars: calendars.filter(({ id }) => calendarIds.includes(id)),
    otherCalendarIds: calendars.map(({ id }) => id).filter(id => !calendarIds.includes(id)),
  };
}

/** Tells an event that is outside the read range from one that was deleted. */
function* lookUpEvent(event, context) {
  const { timeZone } = context;
  const { sourceId: id, calendarId } = event;
  const deviceEvent = yield readWithTimeout(({ calendarSource }) =>
    calendarSource.getEventById({ id, calendarId, timeZone }),
  );
  if (!deviceEvent && isImported(event) && isBeyondReadRange(event, context)) {
    return yield readEventsInRange([calendarId], getRangeAround([event]), timeZone);
  }
  return deviceEvent ?? [];
}

/** Returns the device events of `calendarIds` that are imported `events` which `read` lacks. */
function* readRelocatedEvents(calendarIds, events, read, context) {
  const missingEvents = findRelocatableEvents(events, read, context);
  if (missingEvents.length === 0 || calendarIds.length === 0) {
    return [];
  }
  const range = getRangeAround(missingEvents);
  const deviceEvents = yield readEventsInRange(calendarIds, range, context.timeZone);
  return deviceEvents.filter(deviceEvent =>
    missingEvents.some(event => isRelocation(event, deviceEvent, read)),
  );
}

function* readCalendarEvents(followedIds, events, context) {
  const { timeZone } = context;
  if ((yield call(readCalendarPermission)) !== 'granted') {
    throw new Error('Calendar permission is not granted');
  }
  const { followedCalendars, otherCalendarIds } = yield call(readVisibleCalendars, followedIds);
  const listedIds = followedCalendars.map(({ id }) => id);
  const listedEvents = yield readEventsInRange(listedIds, getReadRange(context), timeZone);
  const unlistedEvents = findUnlistedEvents(
    findVerifiableEvents(events, listedIds, context),
    listedEvents,
  );
  const foundEvents = yield all(unlistedEvents.map(event => call(lookUpEvent, event, context)));
  const read = { calendarIds: listedIds, deviceEvents: listedEvents.concat(...foundEvents) };
  const relocatedEvents = yield call(readRelocatedEvents, otherCalendarIds, events, read, context);
  // A calendar that was hidden or removed during the read looks empty, so the list is read again.
  const { followedCalendars: calendars } = yield call(readVisibleCalendars, listedIds);
  return {
    calendars,
    calendarIds: calendars.map(({ id }) => id),
    deviceEvents: read.deviceEvents.concat(relocatedEvents),
  };
}

function* readReminders() {
  if ((yield call(readReminderPermission)) !== 'granted') {
    throw new Error('Reminder permission is not granted');
  }
  const reminders = yield readWithTimeout(({ reminderSource }) => reminderSource.getReminders());
  return { calendarIds: [null], deviceEvents: reminders.map(convertReminderToEvent) };
}

/** A failed read is empty and names no calendar, so it changes nothing. */
function* attemptRead(readEffect) {
  try {
    return yield readEffect;
  } catch (error) {
    return { ...EMPTY_READ, error };
  }
}

/**
 * Reads the enabled calendars, and the calendars and reminders that the user's choices follow. Returns
 * the `deviceEvents`, the `calendarIds` that were read (null for the reminders), the device's
 * `calendars` among them, and the `error` that kept the calendars from being read.
 */
export function* readSources(events, context) {
  const followedIds = listFollowedCalendarIds(events, yield select(selectEnabledCalendarIds));
  const calendarIds = followedIds.filter(id => id !== null);
  const [calendarRead, reminderRead] = yield all([
    calendarIds.length > 0
      ? call(attemptRead, call(readCalendarEvents, calendarIds, events, context))
      : EMPTY_READ,
    followedIds.includes(null) ? call(attemptRead, call(readReminders)) : EMPTY_READ,
  ]);
  return {
    ...calendarRead,
    calendarIds: [...calendarRead.calendarIds, ...reminderRead.calendarIds],
    deviceEvents: calendarRead.deviceEvents.concat(reminderRead.deviceEvents),
  };
}
