// Identity and unparseable dates, from the platform's raw payloads through the real adapter.
import { Platform } from 'react-native';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { startSyncedApp } from '../../support/eventSteps';
import { serializeEvent } from '../../support/native/fakeCalendarPayloads';

const UID = '4f1k9@example.org';
const NEXT_START = EVENT_START + 7 * DAY_MS;

const buildPayload = ({ uid, ...fields }) => ({
  ...serializeEvent(buildEvent(fields)),
  [Platform.OS === 'ios' ? 'externalIdentifier' : 'uid']: uid,
});

const buildOccurrencePayload = fields => ({ ...buildPayload(fields), recurrence: 'weekly' });

function syncPayloads(app, ...payloads) {
  app.calendar.setEventPayloads(payloads);
  return app.sync();
}

async function startWithPayloads(...payloads) {
  const app = await startSyncedApp({ isNative: true, events: [] });
  await syncPayloads(app, ...payloads);
  return app;
}

describe('an event that is inserted again with a new row id, title and start', () => {
  const reinsert = app =>
    syncPayloads(app, buildPayload({ id: '202', uid: UID, title: 'Review', start: NEXT_START }));

  test('stays silent after its alarm was deleted', async () => {
    const app = await startWithPayloads(buildPayload({ uid: UID }));
    await app.deleteRow();
    await reinsert(app);
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('keeps its sound and rings once, at the new start', async () => {
    const app = await startWithPayloads(buildPayload({ uid: UID }));
    await app.editRow({ soundId: 'harp' });
    await reinsert(app);
    expect(app.getRows()).toMatchObject([{ title: 'Review', soundId: 'harp' }]);
    expect(app.getTriggerTimes()).toEqual([NEXT_START]);
  });
});

test('a deleted occurrence stays silent when its series is split and moved', async () => {
  const starts = [0, 7, 14].map(dayCount => EVENT_START + dayCount * DAY_MS);
  const payloads = starts.map(start => buildOccurrencePayload({ uid: UID, start }));
  const app = await startWithPayloads(...payloads);
  await app.deleteRow(1);

  const movedPayloads = starts
    .slice(1)
    .map(start => buildOccurrencePayload({ id: '202', uid: `${UID}_R2`, start: start + HOUR_MS }));
  await syncPayloads(app, payloads[0], ...movedPayloads);

  expect(app.getTriggerTimes()).toEqual([starts[0], starts[2] + HOUR_MS]);
});

test('an unanswered invitation does not ring at night', async () => {
  const start = Date.parse('2027-01-11T03:00:00Z');
  const app = await startWithPayloads(
    buildPayload({ start, isUnanswered: true }),
    buildPayload({ id: '202', isUnanswered: true }),
  );
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
});

// The patch makes every phone write ASCII digits, which calendarPatch.test.js checks.
describe.each([
  ['a one-off event', buildPayload({ offsets: [-15] })],
  ['an occurrence', buildOccurrencePayload({ offsets: [-15] })],
])('when the dates of %s arrive in Arabic digits', (description, payload) => {
  const convertDigits = date => date.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
  const arabicPayload = {
    ...payload,
    startDate: convertDigits(payload.startDate),
    endDate: convertDigits(payload.endDate),
    alarms: payload.alarms.map(alert => ({ ...alert, date: convertDigits(alert.date) })),
  };

  test('its alarm stays', async () => {
    const app = await startWithPayloads(payload);
    await syncPayloads(app, arabicPayload);
    expect(app.getTriggerTimes()).toEqual([EVENT_START - HOUR_MS / 4]);
  });

  test('the log names it', async () => {
    const app = await startWithPayloads(arabicPayload);
    const { events } = await app.adapters.logger.readLogs();
    expect(events).toContainEqual(expect.stringContaining('eventUnreadable'));
  });
});
