import { screen } from '@testing-library/react-native';
import { buildCalendarRecord, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { HOUR_MS } from '../../../src/constants/time';
import { buildAlarmIn } from '../../support/alertSteps';
import { pressSave, toggleRingTime } from '../../support/editorSteps';
import { buildEventIn, pressAddAlarm, renderImport } from '../../support/importSteps';
import { openTab, pressButton, queryButton } from '../../support/screenSteps';

const EVENT = buildEventIn(1, 'Flight');
const ADDED_LABEL = 'Added. Edit the alarm for Flight';

function renderWithAlarm(fields) {
  const alarm = buildAlarmIn(60, {
    source: 'calendar',
    sourceId: EVENT.id,
    sourceCalendarId: EVENT.calendarId,
    sourceStartAt: EVENT.startDate,
    ...fields,
  });
  return renderImport({ events: [EVENT], alarms: [alarm] });
}

test('only the imported event shows Added', async () => {
  await renderImport({ events: [EVENT, buildEventIn(2, 'Dentist')] });
  await pressAddAlarm('Flight');
  await toggleRingTime('1 hour before');
  await pressSave();
  await openTab('Import');

  expect(screen.getAllByRole('button', { name: /^Added/ })).toEqual([queryButton(ADDED_LABEL)]);
});

test('an event that sync covers shows Added', async () => {
  await renderImport({
    events: [buildEventIn(1, 'Flight', { offsets: [-15] })],
    calendars: [buildCalendarRecord(WORK_CALENDAR)],
  });

  expect(queryButton(ADDED_LABEL)).toBeOnTheScreen();
});

test('Added opens the existing alarm', async () => {
  await renderWithAlarm({ title: 'Leave for the airport' });
  await pressButton(ADDED_LABEL);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leave for the airport');
});

test.each([
  ['was deleted', { source: 'calendarSync', sourceAlertOffsetMin: 0, state: 'cancelled' }],
  ['was stopped', { state: 'stopped' }],
  ['is for the same id in another calendar', { sourceCalendarId: '2' }],
])('an event whose alarm %s can be added', async (name, fields) => {
  await renderWithAlarm(fields);

  expect(queryButton('Add alarm for Flight')).toBeOnTheScreen();
});

test('an event whose alarm passed without permission to ring can be added', async () => {
  const app = await renderWithAlarm();
  app.adapters.alarmScheduler.controls.setPermission('denied');
  await app.moveToForeground();
  await app.advanceClock(2 * HOUR_MS);
  await app.moveToForeground();

  expect(queryButton('Add alarm for Flight')).toBeOnTheScreen();
});
