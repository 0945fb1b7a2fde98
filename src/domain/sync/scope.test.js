import {
  buildEvent,
  createSyncedAlarm,
  NOW,
} from '../../../__tests__/support/calendarSyncPlanning';
import { DAY_MS } from '../../constants/time';
import { toIsoString } from '../../utils/zonedTime';
import { findMissingEvents, getReadRange } from './scope';

const event = buildEvent();

function findMissing(alarms, events = []) {
  return findMissingEvents({ alarms, events, calendarIds: [event.calendarId], now: NOW });
}

test('the read range is from 2 days back to 88 days ahead', () => {
  expect(getReadRange(NOW)).toEqual({ startAt: NOW - 2 * DAY_MS, endAt: NOW + 88 * DAY_MS });
});

test('an event with two alarms is missing once', () => {
  const alarms = [createSyncedAlarm(event), createSyncedAlarm(buildEvent({ offsets: [-15] }))];
  expect(findMissing(alarms)).toEqual([{ calendarId: event.calendarId, id: event.id }]);
});

test('an event that was read is not missing', () => {
  expect(findMissing([createSyncedAlarm(event)], [event])).toEqual([]);
});

test('the event of a cancelled record is looked up', () => {
  expect(findMissing([createSyncedAlarm(event, { state: 'cancelled' })])).toHaveLength(1);
});

test.each([
  ['that started before the read range', { sourceStartAt: toIsoString(NOW - 3 * DAY_MS) }],
  [
    'that is an occurrence after the read range',
    { sourceId: '7|a', sourceStartAt: toIsoString(NOW + 89 * DAY_MS) },
  ],
  ['of a fired alarm', { state: 'stopped' }],
  ['of an imported alarm', { source: 'calendar' }],
  ['in a calendar that was not read', { sourceCalendarId: '2' }],
])('an event %s is not looked up', (description, fields) => {
  expect(findMissing([createSyncedAlarm(event, fields)])).toEqual([]);
});
