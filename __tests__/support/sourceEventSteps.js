// Steps for an Editor whose alarm comes from the one event of a calendar.
import { buildCalendarRecord, WORK_CALENDAR } from '../../dev/sampleData/buildCalendarEvent';
import { toggleRingTime } from './editorSteps';
import { readStoredRecords, renderApp } from './renderApp';
import { pressButton } from './screenSteps';

export const ZOOM_LINK = 'https://zoom.us/j/123456789';
export const EVENT = {
  id: 'review',
  calendarId: WORK_CALENDAR.id,
  title: 'Design review',
  startDate: '2027-01-12T14:00:00.000Z',
  notes: `Agenda https://example.org/agenda\nSlides https://example.org/slides\nJoin ${ZOOM_LINK}`,
  alarms: [{ relativeOffset: -10 }],
};

export async function renderWithEvent({ event, isSynced = false }) {
  const app = await renderApp({
    calendars: [buildCalendarRecord(WORK_CALENDAR, { enabled: isSynced })],
    setUpDevice({ calendarSource: { controls } }) {
      controls.setPermission('granted');
      controls.setCalendars([WORK_CALENDAR]);
      controls.setEvents([{ ...EVENT, ...event }]);
    },
  });
  const readAlarms = () =>
    readStoredRecords(app.adapters).alarms.filter(alarm => alarm.state !== 'cancelled');
  return { ...app, readAlarms };
}

export async function replaceRingTime(previousName, name) {
  await pressButton('More times to ring');
  await toggleRingTime(name);
  await toggleRingTime(previousName);
}

export function moveEvent(app, startDate) {
  app.adapters.calendarSource.controls.setEvents([{ ...EVENT, startDate }]);
  return app.moveToForeground();
}
