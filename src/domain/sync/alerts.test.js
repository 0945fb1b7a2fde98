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
import { toIsoString } from '../../utils/zonedTime';

const LEAD_MS = 15 * MINUTE_MS;
const buildEventAt = start => buildEvent({ start, offsets: [-15] });
const event = buildEventAt(START);
const laterEvent = buildEventAt(START + HOUR_MS);

describe('an unfired alarm', () => {
  test('moves with its event and gets a new system id', () => {
    const alarm = createSyncedAlarm(event);
    const { update, counts } = planSync({ alarms: [alarm], events: [laterEvent] });
    expect(update).toMatchObject([
      { id: alarm.id, fireAt: toIsoString(START + HOUR_MS - LEAD_MS) },
    ]);
    expect(update[0].systemAlarmId).not.toBe(alarm.systemAlarmId);
    expect(counts).toEqual({ added: 0, moved: 1, updated: 0, removed: 0 });
  });

  test('moves back with its event', () => {
    const alarms = applySync({ alarms: [createSyncedAlarm(event)], events: [laterEvent] });
    expect(getFireTimes(applySync({ alarms, events: [event] }))).toEqual([START - LEAD_MS]);
  });

  test('moves beyond the window with its event', () => {
    const events = [buildEventAt(NOW + 200 * DAY_MS)];
    const alarms = applySync({ alarms: [createSyncedAlarm(event)], events });
    expect(getFireTimes(alarms)).toEqual([NOW + 200 * DAY_MS - LEAD_MS]);
  });

  test('keeps its sound and its edited content when it moves', () => {
    const edits = { soundId: 'harp', title: 'My title', contentEdited: true };
    const { update } = planSync({
      alarms: [createSyncedAlarm(event, edits)],
      events: [laterEvent],
    });
    expect(update).toMatchObject([{ ...edits, sourceStartAt: laterEvent.startDate }]);
  });

  test('is missed when its alert time has passed and the event is ahead', () => {
    const events = [buildEventAt(NOW + 10 * MINUTE_MS)];
    expect(applySync({ alarms: [createSyncedAlarm(event)], events })).toMatchObject([
      { state: 'missed', fireAt: toIsoString(NOW - 5 * MINUTE_MS), dismissedAt: null },
    ]);
  });

  test('is removed when its event moves into the past', () => {
    const events = [buildEventAt(NOW - HOUR_MS)];
    expect(applySync({ alarms: [createSyncedAlarm(event)], events })).toEqual([]);
  });

  test('is removed when its key has a newer unfired alarm', () => {
    const successor = createSyncedAlarm(laterEvent, { createdAt: toIsoString(NOW + MINUTE_MS) });
    const alarms = [createSyncedAlarm(event), successor];
    expect(applySync({ alarms, events: [laterEvent] })).toEqual([successor]);
  });

  test('that was imported is a snapshot', () => {
    const alarms = [createSyncedAlarm(event, { source: 'calendar' })];
    expect(planSync({ alarms, events: [laterEvent] }).update).toEqual([]);
  });
});

describe('an alarm with an edited time', () => {
  const alarm = createSyncedAlarm(event, { userEdited: true, fireAt: toIsoString(NOW + HOUR_MS) });

  test('keeps its time and system id when the event moves', () => {
    expect(applySync({ alarms: [alarm], events: [laterEvent] })).toEqual([
      { ...alarm, sourceStartAt: laterEvent.startDate },
    ]);
  });

  test('is not replaced after it fires, although the event moved before', () => {
    const [followedAlarm] = applySync({ alarms: [alarm], events: [laterEvent] });
    const alarms = [{ ...followedAlarm, state: 'stopped' }];
    const now = NOW + 2 * HOUR_MS;
    expect(planSync({ alarms, events: [laterEvent], now })).toMatchObject(NO_CHANGES);
  });
});

describe('a fired alarm', () => {
  const now = START - 10 * MINUTE_MS;
  const stoppedAlarm = createSyncedAlarm(event, { state: 'stopped', soundId: 'harp' });

  test.each([
    ['stopped', { state: 'stopped' }],
    ['opened', { state: 'opened' }],
    ['alerting', { state: 'alerting' }],
    ['missed', { state: 'missed' }],
    ['snoozed', { snoozeCount: 1 }],
  ])('that is %s stays, and a later start gets a new alarm with its sound', (state, fields) => {
    const alarm = createSyncedAlarm(event, { ...fields, soundId: 'harp' });
    expect(applySync({ alarms: [alarm], events: [laterEvent], now })).toMatchObject([
      alarm,
      { state: 'scheduled', soundId: 'harp', fireAt: toIsoString(START + HOUR_MS - LEAD_MS) },
    ]);
  });

  test('passes on the sound of the latest of several', () => {
    const createdAt = toIsoString(now);
    const alarms = [stoppedAlarm, { ...stoppedAlarm, id: 'next', soundId: 'pulse', createdAt }];
    expect(planSync({ alarms, events: [laterEvent], now }).create[0].soundId).toBe('pulse');
  });

  test('is not repeated when the clock is set back', () => {
    expect(planSync({ alarms: [stoppedAlarm], events: [event] })).toMatchObject(NO_CHANGES);
  });

  test('is not repeated when the later alert time has passed too', () => {
    const events = [buildEventAt(START + MINUTE_MS)];
    expect(planSync({ alarms: [stoppedAlarm], events, now })).toMatchObject(NO_CHANGES);
  });

  test('replaces its successor when the event moves back', () => {
    const alarms = applySync({ alarms: [stoppedAlarm], events: [laterEvent], now });
    expect(applySync({ alarms, events: [event], now })).toEqual([stoppedAlarm]);
  });

  test('that was missed by an earlier move gets a successor when the event moves back', () => {
    const events = [buildEventAt(NOW + 10 * MINUTE_MS)];
    const alarms = applySync({ alarms: [createSyncedAlarm(event)], events });
    expect(getFireTimes(planSync({ alarms, events: [event] }).create)).toEqual([START - LEAD_MS]);
  });
});

describe('a cancelled record', () => {
  const cancelledRecord = createSyncedAlarm(event, { state: 'cancelled' });

  test('keeps the alarm from returning', () => {
    expect(planSync({ alarms: [cancelledRecord], events: [event] })).toMatchObject(NO_CHANGES);
  });

  test('follows a postponed event without being counted or revived', () => {
    const plan = planSync({ alarms: [cancelledRecord], events: [laterEvent] });
    expect(plan).toMatchObject({
      create: [],
      update: [{ ...cancelledRecord, sourceStartAt: laterEvent.startDate }],
      counts: { moved: 0, updated: 0 },
    });
  });

  test('does not affect the other alerts of the event', () => {
    const events = [buildEvent({ offsets: [0, -15] })];
    expect(getFireTimes(planSync({ alarms: [cancelledRecord], events }).create)).toEqual([START]);
  });

  test('does not keep a live alarm of its key from moving', () => {
    const alarms = [cancelledRecord, createSyncedAlarm(event)];
    expect(planSync({ alarms, events: [laterEvent] }).counts.moved).toBe(1);
  });
});

describe('an all-day event', () => {
  const allDayEvent = buildEvent({ start: '2027-01-12' });

  test('fires at 09:00 in the device zone', () => {
    const { create } = planSync({ events: [allDayEvent], timeZone: 'Asia/Kolkata' });
    expect(create).toMatchObject([
      { fireAt: '2027-01-12T03:30:00.000Z', sourceStartAt: '2027-01-12' },
    ]);
  });

  test('keeps its fire time after a time zone change', () => {
    const input = { alarms: [createSyncedAlarm(allDayEvent)], events: [allDayEvent] };
    expect(planSync({ ...input, timeZone: 'Asia/Tokyo' })).toMatchObject(NO_CHANGES);
  });

  test('does not fire again at 09:00 of a zone further west', () => {
    const plan = planSync({
      alarms: [createSyncedAlarm(allDayEvent, { state: 'stopped' })],
      events: [allDayEvent],
      now: Date.parse('2027-01-12T10:00:00Z'),
      timeZone: 'America/New_York',
    });
    expect(plan).toMatchObject(NO_CHANGES);
  });

  test('that moves to today after 09:00 is missed', () => {
    const events = [buildEvent({ start: '2027-01-10' })];
    expect(applySync({ alarms: [createSyncedAlarm(allDayEvent)], events })[0].state).toBe('missed');
  });

  test('that becomes a 09:00 event keeps its trigger', () => {
    const alarm = createSyncedAlarm(allDayEvent);
    const events = [buildEvent({ start: Date.parse(alarm.fireAt) })];
    expect(applySync({ alarms: [alarm], events })[0].systemAlarmId).toBe(alarm.systemAlarmId);
  });
});
