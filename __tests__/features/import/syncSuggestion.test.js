import { buildCalendarRecord, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { getCalendarSwitch } from '../../support/calendarSyncSteps';
import { buildEventIn, renderImport } from '../../support/importSteps';
import { openTab, pressButton, queryButton } from '../../support/screenSteps';

const SUGGESTION = /^Ring for every meeting/;
const events = [buildEventIn(1, 'Stand-up')];

test('the suggestion opens Calendar sync, above Settings', async () => {
  await renderImport({ events });
  await pressButton(SUGGESTION);
  expect(getCalendarSwitch('Work')).not.toBeChecked();

  await pressButton('Back');
  expect(queryButton('Calendar sync, Off')).toBeOnTheScreen();
});

test('the suggestion opens Calendar sync a second time', async () => {
  await renderImport({ events });
  await pressButton(SUGGESTION);
  await pressButton('Back');
  await openTab('Import');

  await pressButton(SUGGESTION);

  expect(getCalendarSwitch('Work')).toBeOnTheScreen();
});

test('there is no suggestion once a calendar is on', async () => {
  await renderImport({ events, calendars: [buildCalendarRecord(WORK_CALENDAR)] });
  expect(queryButton(SUGGESTION)).toBeNull();
});
