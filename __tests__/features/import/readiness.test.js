// "Will it ring?" covers imported alarms while no calendar syncs.
import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../src/constants/time';
import { pressSave } from '../../support/editorSteps';
import { buildEventIn, pressAddAlarm, renderImport } from '../../support/importSteps';
import { openTab } from '../../support/screenSteps';

async function importEvent() {
  const app = await renderImport({ events: [buildEventIn(2, 'Exam')] });
  await pressAddAlarm('Exam');
  await pressSave();
  await openTab('Settings');
  return { ...app, calendar: app.adapters.calendarSource.controls };
}

test.each([
  ['Calendar access is off', calendar => calendar.setPermission('blocked')],
  ["Calendars aren't syncing", calendar => calendar.setReadMode('fail')],
])('Settings says "%s" when an import cannot follow its event', async (title, breakCalendar) => {
  const app = await importEvent();
  breakCalendar(app.calendar);
  await app.moveToForeground();
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('revoked access is no problem once the imported alarm has passed', async () => {
  const app = await importEvent();
  app.calendar.setPermission('blocked');
  await app.advanceClock(3 * DAY_MS);
  await app.moveToForeground();
  expect(screen.getByText('Ready to ring')).toBeOnTheScreen();
});
