// What the user chose for earlier alarms. It lasts as long as those alarms are kept.
import { createSelector } from '@reduxjs/toolkit';
import { isCancelled } from '../../domain/alarms/record';
import { isManual } from '../../domain/events/record';
import { compareNewestFirst } from '../../utils/sorting';
import { isSupportedTimeZone } from '../../utils/zonedTime';
import { selectAllAlarms } from '../alarms/selectors';
import { selectAllEvents } from '../events/selectors';

const MAX_RECENT_COUNT = 5;

/** The alarms that the user created by hand, newest first. */
const selectManualAlarms = createSelector(selectAllAlarms, selectAllEvents, (alarms, events) => {
  const eventIds = new Set(
    events.filter(event => isManual(event) && !event.isTest).map(({ id }) => id),
  );
  return alarms
    .filter(alarm => eventIds.has(alarm.eventId) && !isCancelled(alarm))
    .sort(compareNewestFirst);
});

function listRecentValues(alarms, field) {
  return [...new Set(alarms.map(alarm => alarm[field]))].slice(0, MAX_RECENT_COUNT);
}

export const selectRecentTitles = createSelector(selectManualAlarms, alarms =>
  listRecentValues(alarms, 'title'),
);

export const selectRecentTimeZones = createSelector(selectManualAlarms, alarms =>
  listRecentValues(alarms, 'timeZone').filter(isSupportedTimeZone),
);
