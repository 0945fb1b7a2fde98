// Events that must not ring.
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { alarmDeleteRequested, alarmUnmuteRequested } from '../../../src/store/alarms/actions';
import { selectMutedAlarms } from '../../../src/store/alarms/selectors';
import { syncRequested } from '../../../src/store/calendars/actions';
import { buildEvent, EVENT_START } from '../../support/calendarSyncSteps';
import { startSyncedApp, subtractMinutes } from '../../support/eventSteps';

const CANCELLATIONS = [
  ['deleted', []],
  ['cancelled', [buildEvent({ isCancelled: true })]],
  ['declined', [buildEvent({ isDeclined: true })]],
  ['titled "Canceled: Design review"', [buildEvent({ title: 'Canceled: Design review' })]],
];

async function startWithSnooze() {
  const app = await startSyncedApp();
  await app.advanceClockTo(EVENT_START);
  await app.pressOnAlertScreen('snooze');
  return app;
}

describe.each(CANCELLATIONS)('an event that is %s', (_description, events) => {
  test('loses its alarm', async () => {
    const app = await startSyncedApp();
    await app.syncEvents(...events);
    expect([...app.getTriggerTimes(), ...app.getRows()]).toEqual([]);
  });

  test('ends its snooze', async () => {
    const app = await startWithSnooze();
    await app.syncEvents(...events);
    expect([...app.getTriggerTimes(), ...app.getRows(), ...app.select(selectMutedAlarms)]).toEqual(
      [],
    );
  });
});

test('a snooze survives one empty read', async () => {
  const app = await startWithSnooze();
  await app.syncEvents();
  await app.syncEvents(buildEvent());
  expect(app.getTriggerTimes()).toEqual([EVENT_START + 5 * MINUTE_MS]);
});

test('duplicate offsets give one alarm', async () => {
  const app = await startSyncedApp({ events: [buildEvent({ offsets: [0, 0] })] });
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
});

test('an event that cannot be parsed keeps its alarm and is logged', async () => {
  const app = await startSyncedApp();
  const log = jest.spyOn(app.adapters.logger, 'log');
  await app.syncEvents(buildEvent({ startDate: '٢٠٢٧-٠١-١١' }));
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
  expect(log).toHaveBeenCalledWith('eventUnreadable', expect.objectContaining({ eventId: '101' }));
});

describe('an unanswered invitation', () => {
  const NIGHT_START = Date.parse('2027-01-11T03:00Z');
  const NIGHT_ALERT = subtractMinutes(NIGHT_START, 10);
  const buildInvitation = fields =>
    buildEvent({ start: NIGHT_START, offsets: [-10], isUnanswered: true, ...fields });

  async function startWithInvitation() {
    const app = await startSyncedApp({ events: [buildInvitation()] });
    return { ...app, mutedAlarm: app.select(selectMutedAlarms)[0] };
  }

  test('at night is not counted as added', async () => {
    const app = await startSyncedApp({ events: [] });
    app.adapters.calendarSource.controls.setEvents([buildInvitation()]);
    const { counts } = await app.dispatch(syncRequested());
    expect([counts.added, app.select(selectMutedAlarms).length]).toEqual([0, 1]);
  });

  test('does not ring at night, and its row says why', async () => {
    const app = await startWithInvitation();
    expect(app.getTriggerTimes()).toEqual([]);
    expect(app.getStatus(app.mutedAlarm)).toBe('notAccepted');
  });

  test.each([
    ['21:59', 1],
    ['22:00', 0],
    ['06:59', 0],
    ['07:00', 1],
  ])('with an alert at %s has %i triggers', async (clockTime, expectedCount) => {
    const start = Date.parse(`2027-01-12T${clockTime}Z`);
    const app = await startSyncedApp({ events: [buildInvitation({ start, offsets: [0] })] });
    expect(app.getTriggerTimes()).toHaveLength(expectedCount);
  });

  test('rings after Ring, also after the next sync', async () => {
    const app = await startWithInvitation();
    await app.dispatch(alarmUnmuteRequested(app.mutedAlarm.id));
    await app.sync();
    expect(app.getTriggerTimes()).toEqual([NIGHT_ALERT]);
  });

  test('rings once it is accepted', async () => {
    const app = await startWithInvitation();
    await app.syncEvents(buildInvitation({ isUnanswered: false }));
    expect(app.getTriggerTimes()).toEqual([NIGHT_ALERT]);
  });

  test('is muted when its sender moves it into the night', async () => {
    const app = await startSyncedApp({ events: [buildInvitation({ start: EVENT_START })] });
    await app.syncEvents(buildInvitation());
    expect(app.getTriggerTimes()).toEqual([]);
  });

  test('does not ring at once when it is moved to a few minutes from now at night', async () => {
    const app = await startSyncedApp({ events: [buildInvitation({ start: EVENT_START })] });
    await app.advanceClockTo(subtractMinutes(NIGHT_START, 5));
    await app.syncEvents(buildInvitation());
    expect([...app.getSoundingTitles(), ...app.getTriggerTimes()]).toEqual([]);
  });

  test('that is moved to a few minutes from now at night shows the time at which Ring rings it', async () => {
    const app = await startSyncedApp({ events: [buildInvitation({ start: EVENT_START })] });
    await app.advanceClockTo(subtractMinutes(NIGHT_START, 5));
    await app.syncEvents(buildInvitation());
    const [{ id, fireAt }] = app.select(selectMutedAlarms);
    await app.dispatch(alarmUnmuteRequested(id));
    expect(Date.parse(fireAt)).toBe(subtractMinutes(NIGHT_START, 1));
    expect(app.getTriggerTimes()).toEqual([Date.parse(fireAt)]);
  });

  test('has no row after it is deleted', async () => {
    const app = await startWithInvitation();
    await app.dispatch(alarmDeleteRequested(app.mutedAlarm.id));
    await app.sync();
    expect(app.select(selectMutedAlarms)).toEqual([]);
  });

  test('has no row after it has passed', async () => {
    const app = await startWithInvitation();
    await app.advanceClockTo(NIGHT_START + HOUR_MS);
    await app.sync();
    expect(app.select(selectMutedAlarms)).toEqual([]);
  });
});
