import { HOUR_MS } from '../../../src/constants/time';
import { selectSetUntil } from '../../../src/store/calendars/selectors';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { startSyncedApp } from '../../support/eventSteps';
import { readStoredRecords } from '../../support/startTestProcess';

const getStart = index => EVENT_START + index * HOUR_MS;
const EVENTS = Array.from({ length: 400 }, (_, index) =>
  buildEvent({ id: `event${index}`, title: `Meeting ${index}`, start: getStart(index) }),
);
const NEARER_EVENT = buildEvent({ id: 'nearer', start: getStart(-1) });
const getLastTitles = app =>
  app
    .getRows()
    .slice(-2)
    .map(alarm => alarm.title);

test('the nearest 200 events get an alarm and a record', async () => {
  const app = await startSyncedApp({ events: [...EVENTS].reverse() });
  expect(getLastTitles(app)).toEqual(['Meeting 198', 'Meeting 199']);
  expect(readStoredRecords(app.adapters).events).toHaveLength(200);
});

test('alarms are set until the first one that is left out', async () => {
  const app = await startSyncedApp({ events: EVENTS });
  expect(app.select(selectSetUntil)).toBe(getStart(200));
});

test('a sync without changes writes only the sync time', async () => {
  const app = await startSyncedApp({ events: EVENTS });
  const setItem = jest.spyOn(app.adapters.keyValueStorage, 'setItem');
  const removeItem = jest.spyOn(app.adapters.keyValueStorage, 'removeItem');
  await app.sync();
  expect([...setItem.mock.calls, ...removeItem.mock.calls].map(([key]) => key)).toEqual([
    'calendar:1',
  ]);
});

test('the furthest alarm yields to a nearer event', async () => {
  const app = await startSyncedApp({ events: EVENTS });
  await app.syncEvents(NEARER_EVENT, ...EVENTS);
  expect(getLastTitles(app)).toEqual(['Meeting 197', 'Meeting 198']);
});

test('an edited alarm does not yield', async () => {
  const app = await startSyncedApp({ events: EVENTS });
  await app.editRow({ soundId: 'harp' }, 199);
  await app.syncEvents(NEARER_EVENT, ...EVENTS);
  expect(getLastTitles(app)).toEqual(['Meeting 197', 'Meeting 199']);
});

test('the slot of a deleted alarm goes to the next event', async () => {
  const app = await startSyncedApp({ events: EVENTS });
  await app.deleteRow();
  await app.sync();
  expect(getLastTitles(app)).toEqual(['Meeting 199', 'Meeting 200']);
});

test('a manual event with two alarms evicts two', async () => {
  const app = await startSyncedApp({ events: EVENTS });
  await app.createAlarm('exam', { fireAt: getStart(500), timings: [0, -60] });
  expect(app.getRows()).toHaveLength(200);
  expect(app.select(selectSetUntil)).toBe(getStart(198));
});

test('a sync that fails to mute an alarm does not give its slot away', async () => {
  const [firstEvent, ...otherEvents] = EVENTS.slice(0, 199);
  const invitation = {
    id: 'invitation',
    title: 'Invitation',
    start: Date.parse('2027-01-12T02:00Z'),
  };
  const app = await startSyncedApp({
    events: [firstEvent, ...otherEvents, buildEvent(invitation)],
  });
  const { keyValueStorage } = app.adapters;
  const { setItem } = keyValueStorage;
  jest
    .spyOn(keyValueStorage, 'setItem')
    .mockImplementation((key, value) =>
      value.includes('"muted"') ? Promise.reject(new Error('Disk is full')) : setItem(key, value),
    );
  await app.syncEvents(
    buildEvent({ id: firstEvent.id, title: firstEvent.title, offsets: [0, -5] }),
    ...otherEvents,
    buildEvent({ ...invitation, isUnanswered: true }),
  );
  expect(app.getTriggerTimes()).toHaveLength(200);
});
