import { isDateKey, toIsoString } from '../../src/utils/zonedTime';

export const WORK_CALENDAR = {
  id: '1',
  title: 'Work',
  color: '#3B82F6',
  accountName: 'sam@northwind.example',
};

export const PERSONAL_CALENDAR = {
  id: '2',
  title: 'Personal',
  color: '#F59E0B',
  accountName: 'iCloud',
};

/** Returns the stored record of a device calendar whose sync is on. */
export function buildCalendarRecord({ id, title, color }, fields) {
  return { calendarId: id, title, color, enabled: true, lastSyncAt: null, ...fields };
}

/** Returns a device event. `start` is a timestamp or a date key, and `offsets` are in minutes. */
export function buildCalendarEvent({ start, offsets = [0], ...fields }) {
  const isAllDay = isDateKey(start);
  const startDate = isAllDay ? start : toIsoString(start);
  return {
    id: '101',
    stableId: null,
    calendarId: WORK_CALENDAR.id,
    title: 'Design review',
    startDate,
    endDate: startDate,
    isAllDay,
    url: null,
    location: null,
    notes: null,
    isUnanswered: false,
    alarms: offsets.map(relativeOffset => ({ relativeOffset })),
    ...fields,
  };
}
