import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  buildAlarmIn,
  getSystemAlerts,
  isSounding,
  openFullScreenAlert,
  renderRingingAlarms,
} from '../../support/alertSteps';
import { enterText, isEditorOpen, openNewAlarm, pressSave } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import {
  advanceTimers,
  openTab,
  pressButton,
  pressButtonImmediately,
} from '../../support/screenSteps';

const TWO_ALARMS = [{ title: 'Exam' }, { title: 'Flight' }];

test.each([
  [400, ['Flight']],
  [500, []],
])(
  '%i ms after Stop, a tap on the card that moved up leaves %j ringing',
  async (delayMs, titles) => {
    const app = await renderRingingAlarms(TWO_ALARMS);
    await pressButton('Stop Exam');
    await advanceTimers(delayMs);

    await pressButtonImmediately('Stop Flight');

    expect(getSystemAlerts(app).map(({ trigger }) => trigger.title)).toEqual(titles);
  },
);

test.each(['Alarms', 'Import'])(
  'on %s, an alarm that has just arrived ignores a tap',
  async tab => {
    const app = await renderApp({ alarms: [buildAlarmIn(2)] });
    await openTab(tab);
    await app.advanceClock(2 * MINUTE_MS);

    await pressButtonImmediately('Stop Review');

    expect(isSounding(app)).toBe(true);
  },
);

test('a second ringing card arrives below the first', async () => {
  const alarms = TWO_ALARMS.map((fields, index) => buildAlarmIn(2 + index, fields));
  const app = await renderApp({ alarms });
  await app.advanceClock(2 * MINUTE_MS);

  await app.advanceClock(MINUTE_MS);

  const stopButtons = screen.getAllByRole('button', { name: /^Stop/ });
  expect(stopButtons[0]).toHaveAccessibleName('Stop Exam');
  expect(stopButtons[1]).toHaveAccessibleName('Stop Flight');
});

test('the second tap on Save does not reach the tab bar', async () => {
  await renderApp();
  await openNewAlarm();
  enterText('Title', 'Exam');
  await advanceTimers(1000);
  await pressSave();

  await pressButtonImmediately('Create alarm');

  expect(isEditorOpen()).toBe(false);
});

test("the second tap on the alert's Snooze does not reach the tab bar", async () => {
  await renderRingingAlarms();
  await openFullScreenAlert();
  await pressButton('Snooze 5 min');

  await pressButtonImmediately('Create alarm');

  expect(isEditorOpen()).toBe(false);
});
