import { WORK_CALENDAR } from '../../dev/sampleData/buildCalendarEvent';
import {
  createNativeCalendarSource,
  readAlertOffsets,
  readEventPayloads,
} from '../support/calendarSyncNative';

const PAYLOAD = {
  id: '7C1F6B0A-52D4-4E0B-9F43-0D5A1C2B3E4F',
  eventIdentifier: 'B2A4E6C8:4f1k9@example.org',
  externalIdentifier: '4f1k9@example.org',
  calendar: { id: '1', title: 'Work', source: 'iCloud', color: '#3B82F6' },
  title: 'Design review',
  location: '',
  notes: '',
  url: 'https://example.org/agenda',
  startDate: '2027-01-11T14:00:00.000Z',
  endDate: '2027-01-11T15:00:00.000Z',
  occurrenceDate: '2027-01-11T14:00:00.000Z',
  allDay: false,
  isDetached: false,
  isCancelled: false,
  isDeclined: false,
  isPending: false,
  isOrganizer: false,
  recurrence: '',
  recurrenceRule: { frequency: '', interval: '', occurrence: '', endDate: '' },
  alarms: [],
};
const SERIES_PAYLOAD = {
  ...PAYLOAD,
  recurrence: 'weekly',
  recurrenceRule: { frequency: 'weekly' },
};
const NEXT_WEEK = { startDate: '2027-01-18T14:00:00.000Z', endDate: '2027-01-18T15:00:00.000Z' };

function buildAllDayPayload(startDate, endDate) {
  return { ...SERIES_PAYLOAD, allDay: true, startDate, endDate, occurrenceDate: startDate };
}
const TOKYO_PAYLOAD = buildAllDayPayload('2027-01-10T15:00:00.000Z', '2027-01-11T14:59:59.000Z');
const TOKYO = { timeZone: 'Asia/Tokyo' };

test('empty strings become null', async () => {
  expect(await readEventPayloads([PAYLOAD])).toMatchObject([
    { id: PAYLOAD.id, url: PAYLOAD.url, location: null, notes: null },
  ]);
});

test.each([
  ['without a date is at the start', {}, [0]],
  ['with a date counts from the start', { date: '2027-01-11T13:45:00.000Z' }, [-15]],
  ['with seconds is rounded to a minute', { date: '2027-01-11T13:44:50.000Z' }, [-15]],
  ['on arrival is omitted', { structuredLocation: { title: 'Office', proximity: 'enter' } }, []],
  ['on departure is omitted', { structuredLocation: { title: 'Home', proximity: 'leave' } }, []],
])('an alert %s', async (description, alert, expectedOffsets) => {
  expect(await readAlertOffsets({ ...PAYLOAD, alarms: [alert] })).toEqual(expectedOffsets);
});

test('an alert with an unparseable date makes its event unreadable', async () => {
  expect(await readEventPayloads([{ ...PAYLOAD, alarms: [{ date: 'soon' }] }])).toEqual([
    { id: PAYLOAD.id, calendarId: WORK_CALENDAR.id, isUnreadable: true },
  ]);
});

test.each([
  ['an invitation without a reply', { isPending: true }, true],
  ["the organiser's own event", { isPending: true, isOrganizer: true }, false],
  ['an answered invitation', {}, false],
])('isUnanswered of %s', async (description, fields, isUnanswered) => {
  expect(await readEventPayloads([{ ...PAYLOAD, ...fields }])).toMatchObject([{ isUnanswered }]);
});

test('an all-day event has its local date', async () => {
  expect(await readEventPayloads([TOKYO_PAYLOAD], TOKYO)).toMatchObject([
    { startDate: '2027-01-11', endDate: '2027-01-11', isAllDay: true },
  ]);
});

test.each([
  ['at 09:00 on the day', '2027-01-11T00:00:00.000Z', 0],
  ['at 09:00 the day before', '2027-01-10T00:00:00.000Z', -1440],
  ['30 minutes before', '2027-01-10T14:30:00.000Z', -30],
])('an all-day alert %s counts from 09:00', async (description, date, expectedOffset) => {
  const payload = { ...TOKYO_PAYLOAD, alarms: [{ date }] };
  expect(await readAlertOffsets(payload, TOKYO)).toEqual([expectedOffset]);
});

test('an all-day occurrence is the same event after a time zone change', async () => {
  const payload = buildAllDayPayload('2027-01-11T05:00:00.000Z', '2027-01-12T04:59:59.000Z');
  const eventsInNewYork = await readEventPayloads([payload], { timeZone: 'America/New_York' });
  expect(eventsInNewYork).toEqual(await readEventPayloads([TOKYO_PAYLOAD], TOKYO));
});

test('occurrences of a series have different ids', async () => {
  const nextPayload = { ...SERIES_PAYLOAD, ...NEXT_WEEK, occurrenceDate: NEXT_WEEK.startDate };
  const [first, second] = await readEventPayloads([SERIES_PAYLOAD, nextPayload]);
  expect(first.id).not.toBe(second.id);
});

test('a moved occurrence keeps its id and its stable id', async () => {
  const movedPayload = {
    ...PAYLOAD,
    ...NEXT_WEEK,
    id: '0E9D8C7B-6A59-4837-8261-50F4E3D2C1B0',
    eventIdentifier: `${PAYLOAD.eventIdentifier}/RID=821368800`,
    externalIdentifier: `${PAYLOAD.externalIdentifier}/RID=821368800`,
    isDetached: true,
  };
  const [original] = await readEventPayloads([SERIES_PAYLOAD]);
  expect(await readEventPayloads([movedPayload])).toMatchObject([
    {
      id: original.id,
      stableId: '4f1k9@example.org|2027-01-11T14:00:00.000Z',
      startDate: NEXT_WEEK.startDate,
    },
  ]);
});

test('a colour outside sRGB becomes null', async () => {
  const source = createNativeCalendarSource();
  source.controls.setPermission('granted');
  source.controls.setCalendars([{ ...WORK_CALENDAR, color: '#117FFFFFFFFFFFFFFC6FF' }]);
  expect(await source.getCalendars()).toMatchObject([{ color: null }]);
});
