import { Platform } from 'react-native';
import { createFakeCalendarSource } from '../../dev/adapters/fakeCalendarSource';
import { createMemoryPersistence } from '../../dev/adapters/memoryPersistence';
import {
  buildCalendarEvent,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
} from '../../dev/sampleData/buildCalendarEvent';
import { DAY_MS } from '../../src/constants/time';
import { createNativeCalendarSource } from '../support/calendarSyncNative';

const NOW = Date.parse('2027-01-10T10:00:00Z');
const timeZone = 'Europe/London';
const QUERY = { calendarIds: [WORK_CALENDAR.id], startAt: NOW, endAt: NOW + 60 * DAY_MS, timeZone };
const LOOKUP = { id: '101', calendarId: WORK_CALENDAR.id, timeZone };

const buildEvent = fields => buildCalendarEvent({ start: NOW + DAY_MS, ...fields });
const createFakeSource = () =>
  createFakeCalendarSource({ platform: Platform.OS, persistence: createMemoryPersistence() });

describe.each([
  ['real', createNativeCalendarSource],
  ['fake', createFakeSource],
])('the %s calendarSource', (name, createSource) => {
  let source;
  beforeEach(() => {
    source = createSource();
    source.controls.setCalendars([WORK_CALENDAR, PERSONAL_CALENDAR]);
  });

  test('starts undetermined and is granted by the prompt', async () => {
    expect(await source.getPermission()).toBe('undetermined');
    expect(await source.requestPermission()).toBe('granted');
  });

  test('is blocked after one refusal on iOS and after two on Android', async () => {
    source.controls.setPromptAnswer('denied');
    expect(await source.requestPermission()).toBe(Platform.OS === 'ios' ? 'blocked' : 'denied');
    expect(await source.requestPermission()).toBe('blocked');
  });

  test('rejects reads without access', async () => {
    await expect(source.getCalendars()).rejects.toThrow('permission');
    await expect(source.getEvents(QUERY)).rejects.toThrow('permission');
  });

  describe('with access', () => {
    beforeEach(() => source.controls.setPermission('granted'));

    test('lists the calendars', async () => {
      expect(await source.getCalendars()).toEqual([
        { ...WORK_CALENDAR, isVisible: true },
        { ...PERSONAL_CALENDAR, isVisible: true },
      ]);
    });

    test.each([
      ['a timed event', { offsets: [0, -15], notes: 'Agenda', location: 'Room 4' }],
      ['an event without a title or alerts', { title: null, offsets: [] }],
      ['an event with a stable id', { stableId: '4f1k9@example.org' }],
      ['an unanswered invitation', { isUnanswered: true }],
      ['an all-day event', { start: '2027-01-12', offsets: [0, -1440] }],
      ["today's all-day event", { start: '2027-01-10' }],
      ['a running event of several days', { start: '2027-01-05', endDate: '2027-01-10' }],
    ])('returns %s', async (description, fields) => {
      const event = buildEvent(fields);
      source.controls.setEvents([event]);
      expect(await source.getEvents(QUERY)).toEqual([event]);
    });

    test.each([
      ['is cancelled', { isCancelled: true }],
      ['is declined', { isDeclined: true }],
      ['is in another calendar', { calendarId: PERSONAL_CALENDAR.id }],
      ['ended before the range', { start: NOW - 1 }],
      ["was yesterday's all-day event", { start: '2027-01-09' }],
      ['starts after the range', { start: QUERY.endAt + 1 }],
    ])('omits only the event that %s', async (description, fields) => {
      source.controls.setEvents([buildEvent({ id: '102', ...fields }), buildEvent()]);
      expect(await source.getEvents(QUERY)).toEqual([buildEvent()]);
    });

    test('reports an event with an unparseable date as unreadable', async () => {
      const unreadableEvent = { id: '101', calendarId: WORK_CALENDAR.id, isUnreadable: true };
      source.controls.setEvents([buildEvent({ startDate: 'soon' }), buildEvent({ id: '102' })]);
      expect(await source.getEvents(QUERY)).toEqual([unreadableEvent, buildEvent({ id: '102' })]);
      expect(await source.getEventById(LOOKUP)).toEqual(unreadableEvent);
    });

    test.each([[[]], [['99']]])('returns no event for calendarIds %j', async calendarIds => {
      source.controls.setEvents([buildEvent()]);
      expect(await source.getEvents({ ...QUERY, calendarIds })).toEqual([]);
    });

    test('returns all of 1,001 events, in order', async () => {
      globalThis.requestIdleCallback = setImmediate;
      const events = Array.from({ length: 1001 }, (_, index) => buildEvent({ id: `${index}` }));
      source.controls.setEvents(events);
      expect(await source.getEvents(QUERY)).toEqual(events);
    });

    test('rejects a failed read', async () => {
      source.controls.setReadMode('fail');
      await expect(source.getEvents(QUERY)).rejects.toThrow('readMode');
      await expect(source.getEventById(LOOKUP)).rejects.toThrow('readMode');
    });

    test('finds a one-off event outside the range by id', async () => {
      const event = buildEvent({ start: NOW + 400 * DAY_MS });
      source.controls.setEvents([event]);
      expect(await source.getEventById(LOOKUP)).toEqual(event);
    });

    test.each([
      ['deleted', { id: '102' }],
      ['cancelled', { isCancelled: true }],
      ['declined', { isDeclined: true }],
      ['moved to another calendar', { calendarId: PERSONAL_CALENDAR.id }],
    ])('does not find an event that was %s', async (description, fields) => {
      source.controls.setEvents([buildEvent(fields)]);
      expect(await source.getEventById(LOOKUP)).toBeNull();
    });
  });
});
