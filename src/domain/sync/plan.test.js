import {
  applySync,
  buildEvent,
  createSyncedAlarm,
  getFireTimes,
  NO_CHANGES,
  NOW,
  planSync,
  START,
} from '../../../__tests__/support/calendarSyncPlanning';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';

const JOIN_LINK = 'https://zoom.us/j/123456789';

describe('new events', () => {
  test('each alert gives one alarm at the start plus its offset', () => {
    const { create } = planSync({ events: [buildEvent({ offsets: [0, -15] })] });
    expect(getFireTimes(create)).toEqual([START - 15 * MINUTE_MS, START]);
  });

  test('an alarm has the content and key of its event and the default sound', () => {
    const event = buildEvent({ offsets: [-15], notes: `Join ${JOIN_LINK}`, location: 'Room 4' });
    expect(createSyncedAlarm(event)).toMatchObject({
      title: 'Design review',
      link: JOIN_LINK,
      notes: `Join ${JOIN_LINK}`,
      soundId: null,
      state: 'scheduled',
      source: 'calendarSync',
      sourceCalendarId: event.calendarId,
      sourceId: event.id,
      sourceStartAt: event.startDate,
      sourceAlertOffsetMin: -15,
    });
  });

  test('an event without a title gets the fallback title', () => {
    expect(createSyncedAlarm(buildEvent({ title: null })).title).toBe('Untitled event');
  });

  test('duplicate offsets give one alarm', () => {
    expect(planSync({ events: [buildEvent({ offsets: [-5, -5] })] }).create).toHaveLength(1);
  });

  test('an event that is listed twice gives one alarm', () => {
    expect(planSync({ events: [buildEvent(), buildEvent()] }).create).toHaveLength(1);
  });

  test('each occurrence of a series has its own alarm', () => {
    const events = [buildEvent({ id: '7|a' }), buildEvent({ id: '7|b', start: START + DAY_MS })];
    expect(getFireTimes(planSync({ events }).create)).toEqual([START, START + DAY_MS]);
  });

  test('equal event ids in two calendars are different keys', () => {
    const events = [buildEvent(), buildEvent({ calendarId: '2' })];
    expect(planSync({ events }).create).toHaveLength(2);
  });

  test.each([
    ['has no alert', { offsets: [] }],
    ['is in a calendar outside the sync', { calendarId: '3' }],
    ['is first seen after its alert time', { start: NOW + 5 * MINUTE_MS, offsets: [-15] }],
    ['has its alert just beyond 60 days', { start: NOW + 60 * DAY_MS + MINUTE_MS }],
  ])('an event that %s gives no alarm', (description, fields) => {
    expect(planSync({ events: [buildEvent(fields)] })).toMatchObject(NO_CHANGES);
  });

  test.each([
    ['exactly 60 days ahead', { start: NOW + 60 * DAY_MS }],
    ['4 weeks before an event in 80 days', { start: NOW + 80 * DAY_MS, offsets: [-40320] }],
    ['after an event that has started', { start: NOW - HOUR_MS, offsets: [90] }],
  ])('an alert %s gives an alarm', (description, fields) => {
    expect(planSync({ events: [buildEvent(fields)] }).create).toHaveLength(1);
  });

  test('the notes of an event that gives no alarm are never read', () => {
    const readNotes = jest.fn();
    const event = buildEvent({ start: NOW + 70 * DAY_MS });
    planSync({ events: [Object.defineProperty(event, 'notes', { get: readNotes })] });
    expect(readNotes).not.toHaveBeenCalled();
  });

  test('a repeated sync changes nothing', () => {
    const events = [
      buildEvent({ offsets: [0, -15] }),
      buildEvent({ id: '2', start: '2027-02-01' }),
    ];
    expect(planSync({ events, alarms: applySync({ events }) })).toMatchObject(NO_CHANGES);
  });
});

describe('changed content', () => {
  const changedEvent = buildEvent({ title: 'Budget', notes: JOIN_LINK });

  test('title, link and notes follow the event', () => {
    const alarm = createSyncedAlarm(buildEvent());
    const { update, counts } = planSync({ alarms: [alarm], events: [changedEvent] });
    expect(update).toEqual([{ ...alarm, title: 'Budget', link: JOIN_LINK, notes: JOIN_LINK }]);
    expect(counts).toEqual({ added: 0, moved: 0, updated: 1, removed: 0 });
  });

  test('content follows the event after a time edit', () => {
    const alarms = [createSyncedAlarm(buildEvent(), { userEdited: true })];
    expect(applySync({ alarms, events: [changedEvent] })[0].title).toBe('Budget');
  });

  test.each([
    ['edited content', { contentEdited: true }],
    ['a snoozed alarm', { snoozeCount: 1 }],
    ['a stopped alarm', { state: 'stopped' }],
  ])('%s does not follow the event', (description, fields) => {
    const alarms = [createSyncedAlarm(buildEvent(), fields)];
    expect(planSync({ alarms, events: [changedEvent] })).toMatchObject(NO_CHANGES);
  });
});

describe('removed sources', () => {
  const event = buildEvent();

  test.each([
    ['an unedited alarm', {}],
    ['an alarm with an edited time', { userEdited: true }],
  ])('a deleted event cancels %s and leaves no record', (description, fields) => {
    const alarms = [createSyncedAlarm(event, fields)];
    expect(applySync({ alarms, deletedEvents: [event] })).toEqual([]);
  });

  test.each([
    ['snoozed', { snoozeCount: 1 }],
    ['alerting', { state: 'alerting' }],
    ['missed', { state: 'missed' }],
    ['cancelled', { state: 'cancelled' }],
    ['imported', { source: 'calendar' }],
  ])('a deleted event leaves an alarm that is %s', (description, fields) => {
    const alarms = [createSyncedAlarm(event, fields)];
    expect(planSync({ alarms, deletedEvents: [event] })).toMatchObject(NO_CHANGES);
  });

  test('a removed alert cancels only its own alarm', () => {
    const alarms = applySync({ events: [buildEvent({ offsets: [0, -15] })] });
    expect(getFireTimes(applySync({ alarms, events: [event] }))).toEqual([START]);
  });

  test('absence from the read alone cancels nothing', () => {
    expect(planSync({ alarms: [createSyncedAlarm(event)] })).toMatchObject(NO_CHANGES);
  });

  test('a deletion in a calendar outside the sync cancels nothing', () => {
    const input = { alarms: [createSyncedAlarm(event)], deletedEvents: [event], calendarIds: [] };
    expect(planSync(input)).toMatchObject(NO_CHANGES);
  });

  test('an event that returns gets its alarm again', () => {
    const alarms = applySync({ alarms: [createSyncedAlarm(event)], deletedEvents: [event] });
    expect(planSync({ alarms, events: [event] }).create).toHaveLength(1);
  });
});
