import { WORK_CALENDAR } from '../sampleData/buildCalendarEvent';
import { seedRemoteWorkerMonday } from '../sampleData/remoteWorkerMonday';
import { seedAlarms } from '../sampleData/seedAlarms';

function buildImportedFields({ id, title, calendarId }, startAt) {
  const source = { source: 'calendar', sourceId: id, sourceCalendarId: calendarId };
  return { title, fireAt: startAt, sourceStartAt: startAt, sourceAlertOffsetMin: 0, ...source };
}

function listAlarms({ getTimeInDays, getTimeInMinutes }, events) {
  const review = events.findLast(
    ({ title, startDate }) => title === 'Budget review' && startDate < getTimeInDays(7, 0),
  );
  const removedEvent = { id: 'removed', title: 'Supplier call', calendarId: WORK_CALENDAR.id };
  const reminder = { id: 'rent', title: 'Pay the rent', calendarId: null };
  return [
    {
      title: 'Call with the notary',
      link: 'https://us02web.zoom.us/j/81234567890',
      fireAt: getTimeInMinutes(-8),
      sourceStartAt: getTimeInMinutes(2),
      sourceAlertOffsetMin: -10,
      state: 'stopped',
    },
    { title: 'Take the tablets', fireAt: getTimeInMinutes(5), snoozeCount: 1 },
    {
      ...buildImportedFields(review, getTimeInDays(0, 13, 20)),
      fireAt: getTimeInDays(0, 13),
      sourceAlertOffsetMin: null,
      userEdited: true,
    },
    buildImportedFields(removedEvent, getTimeInDays(1, 15)),
    { ...buildImportedFields(reminder, getTimeInDays(1, 18)), source: 'reminder' },
  ];
}

export const scenario = {
  description: 'Rows that are starting, snoozed, moved, removed, completed and not accepted.',
  async setUp(adapters) {
    const { calendarSource, reminderSource } = adapters;
    const { events, times } = await seedRemoteWorkerMonday(adapters, { workOffsets: [] });
    calendarSource.controls.setEvents(
      events.map(event =>
        event.isUnanswered ? { ...event, alarms: [{ relativeOffset: -10 }] } : event,
      ),
    );
    reminderSource.controls.setPermission('granted');
    seedAlarms(adapters, listAlarms(times, events));
  },
};
