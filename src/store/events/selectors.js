import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isCancelled } from '../../domain/alarms/record';
import { createEditForm, createImportForm, createNewForm } from '../../domain/editor/form';
import { recoverEvents } from '../../domain/events/recovery';
import { getTimings } from '../../domain/events/ringRules';
import { findStartingAlarms, getAlarmStatus } from '../../domain/events/status';
import { indexById } from '../../utils/grouping';
import { selectAlarmById, selectAlarmsById, selectAllAlarms } from '../alarms/selectors';
import { selectCalendarsById } from '../calendars/selectors';
import { selectTimeZone } from '../device/selectors';
import { selectImportTimings } from '../settings/selectors';
import { selectUnreadableRecords } from '../storage/selectors';

export const selectStoredEventsById = state => state.events.eventsById;
export const selectUnsavedEventIds = state => state.events.unsavedIds;

/** The Deletion that Undo and Skip series refer to, or null. */
export const selectLastDeletion = state => state.events.lastDeletion;

export const selectSeriesById = state => state.events.seriesById;

export const selectSkippedSeries = createSelector(selectSeriesById, seriesById =>
  Object.values(seriesById),
);

/** Includes the events that are recovered from their alarms. The next sync stores those. */
const selectEventsById = createSelector(
  selectStoredEventsById,
  selectAllAlarms,
  selectUnreadableRecords,
  (storedEventsById, alarms, unreadableRecords) => {
    const hasRecord = eventId =>
      eventId in storedEventsById ||
      unreadableRecords.some(({ kind, id }) => kind === 'event' && id === eventId);
    const recoveredEvents = recoverEvents(alarms, hasRecord);
    return recoveredEvents.length > 0
      ? { ...storedEventsById, ...indexById(recoveredEvents) }
      : storedEventsById;
  },
);

export const selectAllEvents = createSelector(selectEventsById, eventsById =>
  Object.values(eventsById),
);

/** The `records` parameter of the domain's plan functions. */
export const selectRecords = state => ({
  alarms: selectAllAlarms(state),
  alarmsById: selectAlarmsById(state),
  events: selectAllEvents(state),
  eventsById: selectEventsById(state),
  storedEventsById: selectStoredEventsById(state),
  series: selectSkippedSeries(state),
});

/** Undefined when the alarm is gone or its event's record cannot be read. */
export const selectAlarmEvent = (state, alarmId) =>
  selectEventsById(state)[selectAlarmById(state, alarmId)?.eventId];

/** 'notAccepted', 'eventMoved', 'eventRemoved', 'reminderCompleted' or null. */
export function selectAlarmStatus(state, alarmId) {
  const event = selectAlarmEvent(state, alarmId);
  return event ? getAlarmStatus(selectAlarmById(state, alarmId), event) : null;
}

export const selectStartingAlarms = createSelector(
  selectAllAlarms,
  selectEventsById,
  (state, now) => now,
  findStartingAlarms,
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Returns a new form for `alarmId`, for the imported `draft`, or for a new alarm with `newId`. */
export function selectEditorForm(state, { alarmId, draft, newId, now }) {
  const options = { newId, now, deviceTimeZone: selectTimeZone(state) };
  const alarm = selectAlarmById(state, alarmId);
  if (alarm && !isCancelled(alarm)) {
    const event = selectAlarmEvent(state, alarmId) ?? recoverEvents([alarm], () => false)[0];
    const timings = getTimings(event, { calendarsById: selectCalendarsById(state) });
    return createEditForm(alarm, { ...options, event, timings });
  }
  return draft
    ? createImportForm(draft, { ...options, timings: selectImportTimings(state) })
    : createNewForm(options);
}
