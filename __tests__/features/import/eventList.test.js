import { screen } from '@testing-library/react-native';
import { PERSONAL_CALENDAR, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { seedBusyCalendar } from '../../../dev/sampleData/busyCalendar';
import { buildInvitation } from '../../../dev/sampleData/invitations';
import * as linkDetection from '../../../src/domain/links/detection';
import { pressSave } from '../../support/editorSteps';
import {
  buildEventIn,
  getRowSummaries,
  pressAddAlarm,
  renderImport,
} from '../../support/importSteps';
import { readStoredRecords } from '../../support/renderApp';
import { getHeadingTitles } from '../../support/screenSteps';

test('events are grouped by day', async () => {
  await renderImport({
    events: [buildEventIn(3, 'Demo'), buildEventIn(0.25, 'Budget'), buildEventIn(1, 'Flight')],
  });

  expect(getHeadingTitles()).toEqual(['Import', 'Today', 'Tomorrow', 'Wed, January 13']);
});

test('a row has the title, the time and the links', async () => {
  const fields = { location: 'Room 4', notes: 'meet.google.com/abc-defg-hij' };
  await renderImport({ events: [buildEventIn(0.25, 'Budget', fields)] });

  expect(getRowSummaries()).toEqual(['Budget, 4:00 PM, Meet, 1 more link']);
});

test('the list spans from now to the end of the 60th day', async () => {
  await renderImport({
    events: [
      buildEventIn(-0.01, 'Started'),
      buildEventIn(0, 'Today', { start: '2027-01-10' }),
      buildEventIn(60.5, 'Last'),
      buildEventIn(61, 'Later'),
    ],
  });

  expect(getRowSummaries()).toEqual(['Today, All day', 'Last, 10:00 PM']);
});

test('a hidden calendar is left out', async () => {
  await renderImport({
    events: [buildEventIn(1, 'Shown'), buildEventIn(1, 'Hidden', { calendarId: '2' })],
    setUpDevice: ({ calendarSource }) =>
      calendarSource.controls.setCalendars([
        WORK_CALENDAR,
        { ...PERSONAL_CALENDAR, isVisible: false },
      ]),
  });

  expect(getRowSummaries()).toEqual(['Shown, 10:00 AM']);
});

test('an all-day event rings at 09:00 local time', async () => {
  const events = [buildEventIn(0, 'Tax return', { start: '2027-01-13' })];
  const app = await renderImport({ events, timeZone: 'America/New_York' });
  await pressAddAlarm('Tax return');
  await pressSave();

  expect(readStoredRecords(app.adapters).alarms[0].fireAt).toBe('2027-01-13T14:00:00.000Z');
});

test('times follow the phone to a new time zone', async () => {
  const app = await renderImport({ events: [buildEventIn(1, 'Call')] });
  app.adapters.deviceLocale.controls.set({ timeZone: 'Asia/Kolkata', uses24HourClock: true });
  await app.moveToForeground();

  expect(getRowSummaries()).toEqual(['Call, 15:30']);
});

test('links are detected only for the mounted rows of 5,000 events', async () => {
  const detectLinks = jest.spyOn(linkDetection, 'detectLinks');
  await renderImport({ setUpDevice: adapters => seedBusyCalendar(adapters, 5000) });

  expect(getRowSummaries()).toHaveLength(11);
  expect(detectLinks).toHaveBeenCalledTimes(11);
  detectLinks.mockRestore();
});

describe('an unusual event', () => {
  const LONG_NOTES = buildInvitation({ variant: 0, length: 100000, isHtml: true });

  function renderWithValidEvent(fields) {
    return renderImport({ events: [buildEventIn(1, 'Odd', fields), buildEventIn(2, 'Ordinary')] });
  }

  test.each([
    ['no title', { title: null }, ['Untitled event, 10:00 AM']],
    ['a 500-character title', { title: 'x'.repeat(500) }, [`${'x'.repeat(120)}, 10:00 AM`]],
    ['100 KB of notes', { notes: LONG_NOTES }, [expect.stringMatching(/^Odd, 10:00 AM, Zoom/)]],
    ['an unparseable date', { startDate: 'soon' }, []],
  ])('with %s hides no other', async (name, fields, expectedSummaries) => {
    await renderWithValidEvent(fields);

    expect(getRowSummaries()).toEqual([...expectedSummaries, 'Ordinary, 10:00 AM']);
  });

  test.each([
    ['no title', { title: null }, 'Untitled event'],
    ['a 500-character title', { title: 'x'.repeat(500) }, 'x'.repeat(120)],
    ['100 KB of notes', { notes: LONG_NOTES }, 'Odd'],
  ])('with %s can be saved as it is', async (name, fields, expectedTitle) => {
    const app = await renderWithValidEvent(fields);
    await pressAddAlarm(expectedTitle);
    await pressSave();

    expect(readStoredRecords(app.adapters).alarms).toMatchObject([{ title: expectedTitle }]);
  });

  test('with HTML notes is edited as plain text', async () => {
    await renderWithValidEvent({ notes: '<p>Q&amp;A</p><p>Bring <b>ID</b></p>' });
    await pressAddAlarm('Odd');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Q&A\nBring ID');
  });
});
