import { screen } from '@testing-library/react-native';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  chooseTimeZone,
  enterText,
  getWheel,
  openAlarm,
  pressSave,
  renderNewAlarm,
  setTime,
} from '../../support/editorSteps';
import { readStoredRecords, renderApp } from '../../support/renderApp';
import { pressButton, queryButton } from '../../support/screenSteps';

const REJECT_LABEL = 'Keep the title as typed and ignore its time';

function typeTitle(line, startLength = 0) {
  for (let length = startLength + 1; length <= line.length; length += 1) {
    enterText('Title', line.slice(0, length));
  }
}

async function saveAndReadAlarms({ readAlarms }) {
  await pressSave();
  return readAlarms().map(({ title, fireAt }) => [title, fireAt]);
}

// The two taps are "+", in renderNewAlarm, and Save.
test.each([
  ['Statistics exam 18 Jan 09:30', 'Statistics exam', '2027-01-18T09:30:00.000Z'],
  ['Call mum at 3', 'Call mum', '2027-01-10T15:00:00.000Z'],
  ['laundry in 20 minutes', 'laundry', '2027-01-10T10:20:00.000Z'],
  ['Webinar tomorrow 3pm ET', 'Webinar', '2027-01-11T20:00:00.000Z'],
  ['Renew passport 03/04/2030 8:15', 'Renew passport', '2030-04-03T07:15:00.000Z'],
  ['Tax return 31 Jan', 'Tax return', '2027-01-31T11:00:00.000Z'],
  ['Sun Life call', 'Sun Life call', '2027-01-10T11:00:00.000Z'],
])('"%s" takes 2 taps and saves "%s" for %s', async (line, title, fireAt) => {
  const app = await renderNewAlarm();

  typeTitle(line);

  expect(await saveAndReadAlarms(app)).toEqual([[title, fireAt]]);
});

test('the recognized title and time replace the chips and set the pickers', async () => {
  await renderNewAlarm();

  typeTitle('Statistics exam 18 Jan 9:30');

  expect(screen.getByText(/^Statistics exam · Mon,? 18 Jan, 09:30$/)).toBeOnTheScreen();
  expect(getWheel('Minute')).toHaveAccessibilityValue({ text: '30' });
  expect(queryButton('In 15 min')).toBeNull();
});

test('a rejected time stays rejected while the line goes on', async () => {
  const app = await renderNewAlarm();
  typeTitle('Flight at 6pm');

  await pressButton(REJECT_LABEL);
  typeTitle('Flight at 6pm, leave early', 'Flight at 6pm'.length);

  expect(await saveAndReadAlarms(app)).toEqual([
    ['Flight at 6pm, leave early', '2027-01-10T11:00:00.000Z'],
  ]);
});

test('deleting the time from the line restores the default time', async () => {
  const app = await renderNewAlarm();
  typeTitle('Dentist tomorrow at 3');

  enterText('Title', 'Dentist');

  expect(await saveAndReadAlarms(app)).toEqual([['Dentist', '2027-01-10T11:00:00.000Z']]);
});

test('the other half of the day is one tap away', async () => {
  const app = await renderNewAlarm();
  typeTitle('Taxi tomorrow at 5');

  await pressButton('05:00 instead');

  expect(await saveAndReadAlarms(app)).toEqual([['Taxi', '2027-01-11T05:00:00.000Z']]);
});

test('a line that is only a time is its own title', async () => {
  const app = await renderNewAlarm();

  typeTitle('in 20 minutes');

  expect(await saveAndReadAlarms(app)).toEqual([['in 20 minutes', '2027-01-10T10:20:00.000Z']]);
});

test('a link that is typed into the line is not lost', async () => {
  const app = await renderNewAlarm();
  const line = 'Call at 3pm https://example.org/call';

  typeTitle(line);

  expect(await saveAndReadAlarms(app)).toEqual([[line, '2027-01-10T15:00:00.000Z']]);
});

describe('what the user picked wins', () => {
  test('a time picked before typing keeps the whole title', async () => {
    const app = await renderNewAlarm();
    setTime(16, 0);

    typeTitle('Flight at 6pm');

    expect(await saveAndReadAlarms(app)).toEqual([['Flight at 6pm', '2027-01-10T16:00:00.000Z']]);
  });

  test('a corrected time survives further typing', async () => {
    const app = await renderNewAlarm();
    typeTitle('18 Jan 9:30 Exam');
    setTime(9, 15);

    await app.advanceClock(MINUTE_MS);
    enterText('Title', '18 Jan 9:30 Exam B');

    expect(await saveAndReadAlarms(app)).toEqual([['Exam B', '2027-01-18T09:15:00.000Z']]);
  });

  test('a picked day takes the hour from the line', async () => {
    const app = await renderNewAlarm();
    await pressButton('Tomorrow');

    typeTitle('Dentist at 9');

    expect(await saveAndReadAlarms(app)).toEqual([['Dentist', '2027-01-11T09:00:00.000Z']]);
  });

  test('a picked hour takes the day from the line', async () => {
    const app = await renderNewAlarm();
    setTime(16, 0);

    typeTitle('Exam 18 Jan');

    expect(await saveAndReadAlarms(app)).toEqual([['Exam', '2027-01-18T16:00:00.000Z']]);
  });

  test('the line is read in a picked zone', async () => {
    const app = await renderNewAlarm();
    await chooseTimeZone('Tokyo');

    typeTitle('Train 18 Jan 06:00');

    expect(await saveAndReadAlarms(app)).toEqual([['Train', '2027-01-17T21:00:00.000Z']]);
  });
});

test('renaming a stored alarm never moves it', async () => {
  const alarm = buildAlarm({ title: 'Flight', fireAt: '2027-01-11T14:00Z' });
  const { adapters } = await renderApp({ alarms: [alarm] });
  await openAlarm('Flight');

  enterText('Title', 'Flight at 6pm');
  await pressSave();

  expect(readStoredRecords(adapters).alarms).toMatchObject([
    { title: 'Flight at 6pm', fireAt: alarm.fireAt },
  ]);
});

test('an empty title offers the titles of earlier manual alarms, newest first', async () => {
  const alarms = [
    { title: 'Laundry', createdAt: '2027-01-07T10:00:00.000Z' },
    { title: 'Tablets', createdAt: '2027-01-08T10:00:00.000Z' },
    { title: 'Laundry', createdAt: '2027-01-09T10:00:00.000Z' },
    { title: 'Stand-up', source: 'calendar', sourceId: 'stand-up' },
  ].map(fields => buildAlarm({ fireAt: '2027-01-09T14:00Z', state: 'stopped', ...fields }));
  await renderNewAlarm({ alarms });
  const getOffers = () => screen.queryAllByRole('button', { name: /^Use title/ });
  expect(getOffers().map(chip => chip.props.accessibilityLabel)).toEqual([
    'Use title: Laundry',
    'Use title: Tablets',
  ]);

  await pressButton('Use title: Tablets');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tablets');
  expect(getOffers()).toEqual([]);
});
