import { screen } from '@testing-library/react-native';
import {
  buildCalendarRecord,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
} from '../../../dev/sampleData/buildCalendarEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { buildEvent, EVENT_START, renderSyncApp } from '../../support/calendarSyncSteps';
import { enterText, openAlarm, pressSave, stepWheel } from '../../support/editorSteps';
import { readStoredRecords, START_TIME } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';
import { chooseSound, getTriggerFileNames, openSoundSheet } from '../../support/soundSteps';

const LATER_START = EVENT_START + 3 * HOUR_MS;

async function editAlarm(edit) {
  await openAlarm('Design review');
  await edit();
  await pressSave();
}

async function deleteAlarm() {
  await openAlarm('Design review');
  await pressButton('Delete alarm');
  await pressButton('Delete');
}

function changeEvent(app, fields) {
  app.calendar.setEvents([buildEvent(fields)]);
  return app.moveToForeground();
}

test('a deleted alarm does not come back after a restart', async () => {
  const app = await renderSyncApp();
  await deleteAlarm();
  await app.restart();
  expect(app.getTriggerTimes()).toEqual([]);
});

test('a deleted alarm does not come back when its event is postponed by months', async () => {
  const app = await renderSyncApp();
  await deleteAlarm();
  await changeEvent(app, { start: EVENT_START + 120 * DAY_MS });
  await app.advanceClock(100 * DAY_MS);
  await app.moveToForeground();
  expect(app.getTriggerTimes()).toEqual([]);
});

test('a detached alarm neither follows its event nor gets a second alarm', async () => {
  const app = await renderSyncApp();
  await editAlarm(() => pressButton('Detach from source'));
  await changeEvent(app, { start: LATER_START });
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
});

test('an edited time stays when the event moves', async () => {
  const app = await renderSyncApp();
  await editAlarm(() => stepWheel('Hour', -1));
  await changeEvent(app, { start: LATER_START });
  expect(app.getTriggerTimes()).toEqual([EVENT_START - HOUR_MS]);
});

test('an edited title stays, and the alarm still moves', async () => {
  const app = await renderSyncApp();
  await editAlarm(() => enterText('Title', 'Bring the mock-ups'));
  await changeEvent(app, { start: LATER_START, title: 'Renamed' });
  expect(screen.getByRole('button', { name: /^Bring the mock-ups.*5:00 PM/ })).toBeOnTheScreen();
});

test('a chosen sound stays, and the alarm still moves', async () => {
  const app = await renderSyncApp();
  await editAlarm(async () => {
    await openSoundSheet();
    await chooseSound('Harp');
  });
  await changeEvent(app, { start: LATER_START });
  expect(app.getTriggerTimes()).toEqual([LATER_START]);
  expect(getTriggerFileNames(app)).toEqual(['harp.wav']);
});

describe('an alarm that sync removed while the Editor was open', () => {
  async function editRemovedAlarm({ elapsedMs }) {
    const app = await renderSyncApp();
    await openAlarm('Design review');
    app.calendar.setEvents([]);
    await app.moveToForeground();
    await app.advanceClock(elapsedMs);
    enterText('Notes', 'Bring the mock-ups');
    return app;
  }
  const PAST_ALARM_TIME_MS = EVENT_START - START_TIME + MINUTE_MS;

  test('is not saved after its time, and the form says why', async () => {
    const app = await editRemovedAlarm({ elapsedMs: PAST_ALARM_TIME_MS });
    await pressSave();
    expect(screen.getByRole('alert', { name: 'Choose a time in the future' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring the mock-ups');
    expect(readStoredRecords(app.adapters).alarms).toEqual([]);
  });

  test('is saved after its time once it has a new time', async () => {
    const app = await editRemovedAlarm({ elapsedMs: PAST_ALARM_TIME_MS });
    await pressSave();
    stepWheel('Hour', 1);
    await pressSave();
    expect(app.getTriggerTimes()).toEqual([EVENT_START + HOUR_MS]);
  });

  test('is saved as an imported alarm before its time', async () => {
    const app = await editRemovedAlarm({ elapsedMs: HOUR_MS });
    await pressSave();
    expect(readStoredRecords(app.adapters).alarms).toMatchObject([
      { source: 'calendar', state: 'scheduled', notes: 'Bring the mock-ups' },
    ]);
  });
});

test('one meeting in two calendars rings once', async () => {
  const app = await renderSyncApp({
    calendars: [buildCalendarRecord(WORK_CALENDAR), buildCalendarRecord(PERSONAL_CALENDAR)],
    events: [buildEvent(), buildEvent({ id: '102', calendarId: PERSONAL_CALENDAR.id })],
  });
  expect(app.getTriggerTimes()).toEqual([EVENT_START]);
});
