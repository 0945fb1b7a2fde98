import { NativeModules } from 'react-native';
import { WORK_CALENDAR } from '../../dev/sampleData/buildCalendarEvent';
import {
  createNativeCalendarSource,
  readAlertOffsets,
  readEventPayloads,
} from '../support/calendarSyncNative';

const PAYLOAD = {
  id: '41',
  calendar: { id: '1' },
  title: 'Design review',
  description: 'Agenda',
  startDate: '2027-01-11T14:00:00.000Z',
  endDate: '2027-01-11T15:00:00.000Z',
  allDay: false,
  location: null,
  availability: 'busy',
  selfAttendeeStatus: '1',
  alarms: [],
};
const ALL_DAY_PAYLOAD = {
  ...PAYLOAD,
  allDay: true,
  startDate: '2027-01-11T00:00:00.000Z',
  endDate: '2027-01-12T00:00:00.000Z',
};
const SERIES_PAYLOAD = {
  ...PAYLOAD,
  recurrence: 'weekly',
  recurrenceRule: { frequency: 'weekly' },
};
const NEXT_WEEK = { startDate: '2027-01-18T14:00:00.000Z', endDate: '2027-01-18T15:00:00.000Z' };

test('the description becomes the notes', async () => {
  expect(await readEventPayloads([PAYLOAD])).toMatchObject([{ notes: 'Agenda', url: null }]);
});

test.each([
  ['dated 15 minutes after the start is 15 minutes before', '14:15', '1', [-15]],
  ['dated at the start is at the start', '14:00', '0', [0]],
  ['with the default minutes is 10 minutes before', '13:59', '1', [-10]],
  ['of the alarm method is kept', '14:05', '4', [-5]],
  ['by email is omitted', '14:15', '2', []],
  ['by SMS is omitted', '14:15', '3', []],
])('an alert %s', async (description, time, method, expectedOffsets) => {
  const alarms = [{ date: `2027-01-11T${time}:00.000Z`, method }];
  expect(await readAlertOffsets({ ...PAYLOAD, alarms })).toEqual(expectedOffsets);
});

test.each([
  ['at 09:00 the day before', '2027-01-11T15:00:00.000Z', -1440],
  ['at 08:00 on the day', '2027-01-10T16:00:00.000Z', -60],
  ['at the time of the event', '2027-01-11T00:00:00.000Z', 0],
  ['with the default minutes', '2027-01-10T23:59:00.000Z', 0],
  ['30 minutes before', '2027-01-11T00:30:00.000Z', -30],
  ['2 hours before', '2027-01-11T02:00:00.000Z', -120],
  ['at 21:59 the day before', '2027-01-11T02:01:00.000Z', -661],
  ['at 07:00 the day before', '2027-01-11T17:00:00.000Z', -1560],
  ['1 day before', '2027-01-12T00:00:00.000Z', -1440],
  ['at 06:00 on the day', '2027-01-10T18:00:00.000Z', -180],
])('an all-day alert %s counts from 09:00', async (description, date, expectedOffset) => {
  const payload = { ...ALL_DAY_PAYLOAD, alarms: [{ date, method: '1' }] };
  expect(await readAlertOffsets(payload)).toEqual([expectedOffset]);
});

test('an all-day event is listed on its date in the evening west of UTC', async () => {
  const query = { timeZone: 'America/Los_Angeles', startAt: Date.parse('2027-01-12T04:00:00Z') };
  expect(await readEventPayloads([ALL_DAY_PAYLOAD], query)).toMatchObject([
    { startDate: '2027-01-11', endDate: '2027-01-11' },
  ]);
});

test.each([
  ['a rule', SERIES_PAYLOAD],
  ['a list of dates', { ...PAYLOAD, rdate: '20270118T140000Z' }],
])('occurrences of a series with %s have different ids', async (description, payload) => {
  const [first, second] = await readEventPayloads([payload, { ...payload, ...NEXT_WEEK }]);
  expect(first.id).not.toBe(second.id);
});

test('a moved occurrence keeps its id', async () => {
  const originalInstanceTime = String(Date.parse(PAYLOAD.startDate));
  const movedPayload = {
    ...PAYLOAD,
    ...NEXT_WEEK,
    id: '77',
    originalId: '41',
    originalInstanceTime,
  };
  const [original] = await readEventPayloads([SERIES_PAYLOAD]);
  expect(await readEventPayloads([movedPayload])).toMatchObject([
    { id: original.id, startDate: NEXT_WEEK.startDate },
  ]);
});

test.each([
  ['its UID', { uid: '4f1k9@example.org', rowSyncId: '5:12' }, '4f1k9@example.org'],
  ['its sync id when it has no UID', { rowSyncId: '5:12' }, '5:12'],
  ['null in a local calendar', {}, null],
])('the stable id of an event is %s', async (description, fields, stableId) => {
  expect(await readEventPayloads([{ ...PAYLOAD, ...fields }])).toMatchObject([{ stableId }]);
});

test('a moved occurrence has the stable id of its series and its original start', async () => {
  const movedPayload = {
    ...PAYLOAD,
    ...NEXT_WEEK,
    rowSyncId: '4f1k9_20270111T140000Z',
    syncId: '4f1k9',
    originalInstanceTime: String(Date.parse(PAYLOAD.startDate)),
  };
  const events = await readEventPayloads([{ ...SERIES_PAYLOAD, rowSyncId: '4f1k9' }, movedPayload]);
  const stableId = '4f1k9|2027-01-11T14:00:00.000Z';
  expect(events).toMatchObject([{ stableId }, { stableId }]);
});

test.each([
  ['an invitation without a reply', { selfAttendeeStatus: '3', isOrganizer: '0' }, true],
  ["the organiser's own event", { selfAttendeeStatus: '3', isOrganizer: '1' }, false],
  ['a tentative reply', { selfAttendeeStatus: '4', isOrganizer: '0' }, false],
  ['an event without attendees', { selfAttendeeStatus: '0' }, false],
])('isUnanswered of %s', async (description, fields, isUnanswered) => {
  expect(await readEventPayloads([{ ...PAYLOAD, ...fields }])).toMatchObject([{ isUnanswered }]);
});

test('an edited occurrence with an unparseable date reports its series as unreadable', async () => {
  const payload = { ...PAYLOAD, id: '77', originalId: '41', originalInstanceTime: '0' };
  expect(await readEventPayloads([{ ...payload, startDate: '' }])).toEqual([
    { id: '41', calendarId: WORK_CALENDAR.id, isUnreadable: true },
  ]);
});

test('an occurrence id is not passed to the native lookup, which parses an integer', async () => {
  const [{ id, calendarId }] = await readEventPayloads([SERIES_PAYLOAD]);
  const source = createNativeCalendarSource();
  const findById = jest.spyOn(NativeModules.RNCalendarEvents, 'findById');
  expect(await source.getEventById({ id, calendarId, timeZone: 'UTC' })).toBeNull();
  expect(findById).not.toHaveBeenCalled();
});

test('a hidden calendar is reported as not visible', async () => {
  const source = createNativeCalendarSource();
  source.controls.setPermission('granted');
  source.controls.setCalendars([{ ...WORK_CALENDAR, isVisible: false }]);
  expect(await source.getCalendars()).toMatchObject([{ isVisible: false }]);
});

describe('a calendar with an owner', () => {
  async function readCalendarId(ownerAccount) {
    const source = createNativeCalendarSource();
    source.controls.setPermission('granted');
    source.controls.setCalendars([{ ...WORK_CALENDAR, ownerAccount }]);
    return (await source.getCalendars())[0].id;
  }

  test('differs from the calendar that has its number on another phone', async () => {
    expect(await readCalendarId('sam@example.org')).not.toBe(
      await readCalendarId('kim@example.org'),
    );
  });

  test('is queried by its number, and its events carry its id', async () => {
    const calendarId = await readCalendarId('sam@example.org');
    const events = await readEventPayloads([PAYLOAD], { calendarIds: [calendarId] });
    expect(events).toMatchObject([{ calendarId }]);
  });
});

test('the prompt asks for read access only', async () => {
  const source = createNativeCalendarSource();
  const requestPermissions = jest.spyOn(NativeModules.RNCalendarEvents, 'requestPermissions');
  await source.requestPermission();
  expect(requestPermissions).toHaveBeenCalledWith(true);
});

test('an interrupted prompt returns the current permission', async () => {
  const source = createNativeCalendarSource();
  NativeModules.RNCalendarEvents.requestPermissions = () =>
    Promise.reject(new Error('Request was cancelled'));
  expect(await source.requestPermission()).toBe('undetermined');
});
