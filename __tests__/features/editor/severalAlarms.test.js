import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/constants/time';
import {
  enterText,
  getCheckedRingTimes,
  getTriggerTimes,
  isEditorOpen,
  pressSave,
  renderNewAlarm,
  setTime,
  stepWheel,
  toggleRingTime,
} from '../../support/editorSteps';
import { buildEventIn, pressAddAlarm, renderImport } from '../../support/importSteps';
import { pressButton } from '../../support/screenSteps';

async function fillExamWithTwoAlarms() {
  const app = await renderNewAlarm();
  enterText('Title', 'Statistics exam 18 Jan 9:30');
  await toggleRingTime('1 hour before');
  await toggleRingTime('Evening before');
  await toggleRingTime('At this time');
  return app;
}

test('each chosen lead time is listed and becomes an alarm', async () => {
  const app = await fillExamWithTwoAlarms();
  expect(screen.getByText('2 alarms: Sun 20:00 and Mon 08:30')).toBeOnTheScreen();

  await pressSave();

  expect(getTriggerTimes(app)).toEqual(['2027-01-17T20:00:00.000Z', '2027-01-18T08:30:00.000Z']);
});

test('editing one alarm of an event moves all of them', async () => {
  const app = await fillExamWithTwoAlarms();
  await pressSave();
  await pressButton(/^Statistics exam.*08:30/);
  expect(getCheckedRingTimes()).toEqual(['1 hour before', 'Evening before']);

  stepWheel('Hour', 2);
  await pressSave();

  expect(getTriggerTimes(app)).toEqual(['2027-01-17T20:00:00.000Z', '2027-01-18T10:30:00.000Z']);
});

test('a Save that fails for one alarm stores none', async () => {
  const app = await fillExamWithTwoAlarms();
  const { alarmScheduler } = app.adapters;
  const { registerTrigger } = alarmScheduler;
  jest
    .spyOn(alarmScheduler, 'registerTrigger')
    .mockImplementationOnce(registerTrigger)
    .mockRejectedValueOnce(new Error('The system refused the trigger'));

  await pressSave();

  expect(isEditorOpen()).toBe(true);
  expect(app.readAlarms()).toEqual([]);
  expect(getTriggerTimes(app)).toEqual([]);
});

test('"More…" shows all twelve choices', async () => {
  await renderNewAlarm();

  await pressButton('More times to ring');

  expect(screen.getAllByRole('checkbox').map(chip => chip.props.accessibilityLabel)).toEqual([
    'At this time',
    ...['1 min', '5 min', '10 min', '15 min', '30 min'].map(span => `${span} before`),
    ...['1 hour', '2 hours', '3 hours', 'Evening', '1 day', '1 week'].map(span => `${span} before`),
  ]);
});

test('a lead time is disabled once it is past', async () => {
  const app = await renderNewAlarm();
  setTime(12, 0);
  expect(screen.getByRole('checkbox', { name: '1 hour before' })).toBeEnabled();

  await app.advanceClock(HOUR_MS);

  expect(screen.getByRole('checkbox', { name: '1 hour before' })).toBeDisabled();
});

test('a chosen lead time that a new time puts in the past is reported', async () => {
  await renderNewAlarm();
  setTime(12, 0);
  await toggleRingTime('1 hour before');

  setTime(10, 30);

  expect(screen.getByText("1 chosen time has passed and won't ring.")).toBeOnTheScreen();
});

test('the last choice cannot be turned off', async () => {
  await renderNewAlarm();

  await toggleRingTime('At this time');

  expect(getCheckedRingTimes()).toEqual(['At this time']);
});

test('six imported exams with two alarms each take 16 taps', async () => {
  const exams = [2, 3, 4, 5, 6, 7].map(dayCount => buildEventIn(dayCount, `Exam ${dayCount}`));
  const [firstExam, ...otherExams] = exams;
  const taps = [
    () => pressAddAlarm(firstExam.title),
    ...['Evening before', '1 hour before', 'At start'].map(name => () => toggleRingTime(name)),
    pressSave,
    ...otherExams.flatMap(({ title }) => [() => pressAddAlarm(title), pressSave]),
  ];

  // The first tap opens the Import tab.
  const app = await renderImport({ events: exams });
  for (const tap of taps) {
    await tap();
  }

  expect(1 + taps.length).toBeLessThanOrEqual(16);
  expect(getTriggerTimes(app)).toEqual(
    [11, 12, 13, 14, 15, 16].flatMap(day => [
      `2027-01-${day}T20:00:00.000Z`,
      `2027-01-${day + 1}T09:00:00.000Z`,
    ]),
  );
});
