import {
  applySync,
  buildEvent,
  getFireTimes,
  NO_CHANGES,
  planSync,
  START,
} from '../../../__tests__/support/calendarSyncPlanning';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { HOUR_MS } from '../../constants/time';

const buildHourlyEvents = count =>
  Array.from({ length: count }, (_, index) =>
    buildEvent({ id: `event-${index}`, start: START + index * HOUR_MS }),
  );
const nearEvent = buildEvent({ id: 'near', start: START - HOUR_MS });
const fullEvents = buildHourlyEvents(200);
const fullAlarms = applySync({ events: fullEvents });

test('the furthest alerts beyond 200 are skipped and counted', () => {
  const { create, skippedCount } = planSync({ events: buildHourlyEvents(205).reverse() });
  expect(getFireTimes(create)).toEqual(getFireTimes(fullAlarms));
  expect(skippedCount).toBe(5);
});

test('manual alarms count toward the limit, however far ahead', () => {
  const alarms = [buildAlarm({ fireAt: START + 9000 * HOUR_MS })];
  expect(planSync({ alarms, events: fullEvents }).create).toHaveLength(199);
});

test('finished alarms do not count toward the limit', () => {
  const alarms = [buildAlarm({ fireAt: START, state: 'stopped' })];
  expect(planSync({ alarms, events: fullEvents }).create).toHaveLength(200);
});

test('the furthest alarm is evicted by a nearer alert', () => {
  const plan = planSync({ alarms: fullAlarms, events: [...fullEvents, nearEvent] });
  expect(plan).toMatchObject({
    create: [{ sourceId: 'near' }],
    cancel: [fullAlarms[199].id],
    skippedCount: 1,
  });
});

test.each([
  ['an edited time', { userEdited: true }],
  ['edited content', { contentEdited: true }],
  ['a chosen sound', { soundId: 'harp' }],
])('an alarm with %s is not evicted', (description, fields) => {
  const alarms = [...fullAlarms.slice(0, 199), { ...fullAlarms[199], ...fields }];
  const { cancel } = planSync({ alarms, events: [...fullEvents, nearEvent] });
  expect(cancel).toEqual([fullAlarms[198].id]);
});

test('an evicted alarm is recreated when capacity is free', () => {
  const alarms = applySync({ alarms: fullAlarms, events: [...fullEvents, nearEvent] });
  const { create } = planSync({ alarms, events: fullEvents, deletedEvents: [nearEvent] });
  expect(create).toMatchObject([{ sourceId: 'event-199' }]);
});

test('an alarm that moves behind a skipped alert is evicted by it', () => {
  const [firstEvent, ...otherEvents] = buildHourlyEvents(201);
  const movedEvent = buildEvent({ id: firstEvent.id, start: START + 500 * HOUR_MS });
  expect(planSync({ alarms: fullAlarms, events: [movedEvent, ...otherEvents] })).toMatchObject({
    create: [{ sourceId: 'event-200' }],
    update: [],
    cancel: [fullAlarms[0].id],
  });
});

test('alerts at the same time do not take turns at the limit', () => {
  const events = fullEvents.concat(buildEvent({ id: 'tie', start: START + 199 * HOUR_MS }));
  const input = { alarms: applySync({ events }), events: [...events].reverse() };
  expect(planSync(input)).toMatchObject(NO_CHANGES);
});

test('a snooze above the limit displaces nothing', () => {
  const alarms = [...fullAlarms, buildAlarm({ fireAt: START, snoozeCount: 1 })];
  expect(planSync({ alarms, events: fullEvents })).toMatchObject(NO_CHANGES);
});

test('a repeated sync at the limit changes nothing after a time zone change', () => {
  const allDayEvent = buildEvent({ id: 'allDay', start: '2027-03-06', offsets: [0, -15] });
  const earlierEvents = [...fullEvents.slice(2), allDayEvent];
  const input = { events: [...earlierEvents, nearEvent], timeZone: 'Asia/Kolkata' };
  const alarms = applySync({ alarms: applySync({ events: earlierEvents }), ...input });
  expect(planSync({ alarms, ...input })).toMatchObject(NO_CHANGES);
});
