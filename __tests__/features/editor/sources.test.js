import { fireEvent, screen } from '@testing-library/react-native';
import { buildCalendarRecord, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import {
  chooseTimeZone,
  enterText,
  getCheckedRingTimes,
  getTriggerTimes,
  getWheel,
  openAlarm,
  pressSave,
  stepWheel,
  toggleRingTime,
} from '../../support/editorSteps';
import { readStoredRecords, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';

const ZOOM_LINK = 'https://zoom.us/j/123456789';
const EVENT = {
  id: 'review',
  calendarId: WORK_CALENDAR.id,
  title: 'Design review',
  startDate: '2027-01-12T14:00:00.000Z',
  notes: `Agenda https://example.org/agenda\nSlides https://example.org/slides\nJoin ${ZOOM_LINK}`,
  alarms: [{ relativeOffset: -10 }],
};

async function renderWithEvent({ event, isSynced = false }) {
  const app = await renderApp({
    calendars: [buildCalendarRecord(WORK_CALENDAR, { enabled: isSynced })],
    setUpDevice({ calendarSource: { controls } }) {
      controls.setPermission('granted');
      controls.setCalendars([WORK_CALENDAR]);
      controls.setEvents([{ ...EVENT, ...event }]);
    },
  });
  const readAlarms = () =>
    readStoredRecords(app.adapters).alarms.filter(alarm => alarm.state !== 'cancelled');
  return { ...app, readAlarms };
}

async function importEvent(event) {
  const app = await renderWithEvent({ event });
  await pressButton('Import', 'tab');
  await pressButton(/^Add alarm/);
  return app;
}

async function replaceRingTime(previousName, name) {
  await pressButton('More times to ring');
  await toggleRingTime(name);
  await toggleRingTime(previousName);
}

function moveEvent(app, startDate) {
  app.adapters.calendarSource.controls.setEvents([{ ...EVENT, startDate }]);
  return app.moveToForeground();
}

async function editSyncedAlarm(event) {
  const app = await renderWithEvent({ event, isSynced: true });
  await openAlarm(EVENT.title);
  return app;
}

describe('an imported event', () => {
  test('rings at its start by default', async () => {
    const { readAlarms } = await importEvent();

    expect(getCheckedRingTimes()).toEqual(['At start']);
    await pressSave();

    expect(readAlarms()).toMatchObject([
      { source: 'calendar', sourceId: 'review', fireAt: EVENT.startDate, sourceAlertOffsetMin: 0 },
    ]);
  });

  test.each([
    ['5 min before', -5, '2027-01-12T13:55:00.000Z'],
    ['15 min before', -15, '2027-01-12T13:45:00.000Z'],
    ['1 hour before', -60, '2027-01-12T13:00:00.000Z'],
    ['1 day before', -1440, '2027-01-11T14:00:00.000Z'],
  ])('can ring %s', async (name, sourceAlertOffsetMin, fireAt) => {
    const { readAlarms } = await importEvent();

    await replaceRingTime('At start', name);
    await pressSave();

    expect(readAlarms()).toMatchObject([
      { fireAt, sourceAlertOffsetMin, sourceStartAt: EVENT.startDate },
    ]);
  });

  test('shows a time set on the wheel in place of its lead time', async () => {
    await importEvent();

    stepWheel('Minute', 7);

    expect(getCheckedRingTimes()).toEqual(['Tue, Jan 12, 2:07 PM']);
  });

  test('counts its lead time from 09:00 when it lasts all day', async () => {
    const { readAlarms } = await importEvent({ startDate: '2027-01-12', isAllDay: true });

    await replaceRingTime('At start', '1 hour before');
    await pressSave();

    expect(readAlarms()).toMatchObject([{ fireAt: '2027-01-12T08:00:00.000Z' }]);
  });

  test('offers its other links, by address where two share a host', async () => {
    const { readAlarms } = await importEvent();
    expect(screen.getByRole('radio', { name: 'Use link: Zoom' })).toBeChecked();

    await pressButton('Use link: example.org/slides', 'radio');
    await pressSave();

    expect(readAlarms()).toMatchObject([{ link: 'https://example.org/slides' }]);
  });

  test('shows many links on request', async () => {
    const hosts = ['a', 'b', 'c', 'd', 'e', 'f'].map(name => `https://${name}.example.org/`);
    await importEvent({ notes: hosts.join('\n') });

    await pressButton('2 more');

    expect(screen.getAllByRole('radio', { name: /^Use link/ })).toHaveLength(6);
  });

  test('keeps its own title in the source field', async () => {
    await importEvent();

    enterText('Title', 'Present the mock-ups');

    expect(
      screen.getByLabelText('Source: Design review, Calendar event · Tue, January 12, 2:00 PM'),
    ).toBeOnTheScreen();
  });

  test('shows its link by service and host until the field is focused', async () => {
    await importEvent();
    const queryHost = () => screen.queryByText('zoom.us', { includeHiddenElements: true });
    expect(queryHost()).toBeOnTheScreen();

    fireEvent(screen.getByLabelText('Link'), 'focus');

    expect(queryHost()).toBeNull();
    expect(screen.getByLabelText('Link')).toHaveDisplayValue(ZOOM_LINK);
  });

  test('keeps its instant in another time zone', async () => {
    const app = await importEvent();

    await chooseTimeZone('Tokyo');
    expect(getWheel('Hour')).toHaveAccessibilityValue({ text: '11 PM' });
    await pressSave();

    expect(getTriggerTimes(app)).toEqual([EVENT.startDate]);
  });

  test('returns to Import after Save', async () => {
    await importEvent();

    await pressSave();

    expect(screen.getByRole('tab', { name: 'Import' })).toBeSelected();
  });

  test("shows the event's title as its source after a rename", async () => {
    await importEvent();
    enterText('Title', 'Present the mock-ups');
    await pressSave();

    await pressButton('Alarms', 'tab');
    await openAlarm('Present the mock-ups');

    expect(screen.getByLabelText(/^Source: Design review,/)).toBeOnTheScreen();
  });

  test('is saved as a manual alarm after detaching', async () => {
    const { readAlarms } = await importEvent();

    await pressButton('Detach from source');
    await pressSave();

    expect(readAlarms()).toMatchObject([{ source: 'manual', sourceId: null, link: ZOOM_LINK }]);
  });
});

describe('a synced alarm', () => {
  test('shows its real lead time as selected', async () => {
    await editSyncedAlarm({ alarms: [{ relativeOffset: -45 }] });

    expect(getCheckedRingTimes()).toEqual(['45 min before']);
  });

  test('offers the other call of its event, and no help link', async () => {
    const notes = [
      `Join ${ZOOM_LINK}`,
      'If that fails: https://meet.google.com/abc-defg-hij',
      'Need help? https://support.zoom.us/hc/en-us',
    ].join('\n');

    await editSyncedAlarm({ notes });

    const choices = screen.getAllByRole('radio', { name: /^Use link/ });
    expect(choices.map(choice => choice.props.accessibilityLabel).sort()).toEqual([
      'Use link: Meet',
      'Use link: Zoom',
    ]);
  });

  test('counts a lead time from the new start when its event moves meanwhile', async () => {
    const app = await editSyncedAlarm();
    await moveEvent(app, '2027-01-14T16:00:00.000Z');
    expect(screen.getByText('Starts: Thu, January 14, 4:00 PM')).toBeOnTheScreen();

    await replaceRingTime('10 min before', '5 min before');
    await pressSave();

    expect(getTriggerTimes(app)).toEqual(['2027-01-14T15:55:00.000Z']);
  });

  test('closes without a question after a move that sync made', async () => {
    const app = await editSyncedAlarm();
    await moveEvent(app, '2027-01-14T16:00:00.000Z');

    await pressButton('Close');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('stays where it is after detaching when its event moves', async () => {
    const app = await editSyncedAlarm();
    await pressButton('Detach from source');
    await pressSave();

    await moveEvent(app, '2027-01-14T16:00:00.000Z');

    expect(getTriggerTimes(app)).toEqual(['2027-01-12T13:50:00.000Z']);
  });

  test('stays one alarm through a sync after its lead time changes', async () => {
    const app = await editSyncedAlarm();
    await replaceRingTime('10 min before', '1 hour before');
    await pressSave();

    await app.moveToForeground();

    expect(app.readAlarms()).toMatchObject([{ fireAt: '2027-01-12T13:00:00.000Z' }]);
  });

  test('is not recreated by sync after detaching', async () => {
    const app = await editSyncedAlarm();
    await pressButton('Detach from source');
    await pressSave();

    await app.moveToForeground();

    expect(app.readAlarms()).toMatchObject([{ source: 'manual' }]);
  });

  test('stays synced and unedited when detaching is undone', async () => {
    const { readAlarms } = await editSyncedAlarm();

    await pressButton('Detach from source');
    await pressButton('Undo detach');
    await pressSave();

    expect(readAlarms()).toMatchObject([
      { source: 'calendarSync', userEdited: false, contentEdited: false },
    ]);
  });

  test('keeps a move that sync made while the Editor was open', async () => {
    const app = await editSyncedAlarm();
    enterText('Notes', 'Bring the prototype');
    await moveEvent(app, '2027-01-12T16:00:00.000Z');

    await pressSave();

    expect(app.readAlarms()).toMatchObject([
      { notes: 'Bring the prototype', fireAt: '2027-01-12T15:50:00.000Z', userEdited: false },
    ]);
  });
});
