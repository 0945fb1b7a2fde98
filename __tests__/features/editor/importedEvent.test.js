import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseTimeZone,
  enterText,
  getCheckedRingTimes,
  getTriggerTimes,
  getWheel,
  openAlarm,
  pressSave,
  stepWheel,
} from '../../support/editorSteps';
import { pressButton } from '../../support/screenSteps';
import { EVENT, renderWithEvent, replaceRingTime, ZOOM_LINK } from '../../support/sourceEventSteps';

async function importEvent(event) {
  const app = await renderWithEvent({ event });
  await pressButton('Import', 'tab');
  await pressButton(/^Add alarm/);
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
