import { getSystemAlerts, renderRingingAlarms } from '../../support/alertSteps';
import { advanceTimers, pressButton } from '../../support/screenSteps';

const TWO_ALARMS = [{ title: 'Exam' }, { title: 'Flight' }];

test('a tap directly after Stop does not stop the alarm that moves into its position', async () => {
  const app = await renderRingingAlarms(TWO_ALARMS);
  await pressButton('Stop Exam');
  await advanceTimers(400);

  await pressButton('Stop Flight');

  expect(getSystemAlerts(app)).toMatchObject([{ trigger: { title: 'Flight' }, isSounding: true }]);
});

test('the next alarm can be stopped half a second later', async () => {
  const app = await renderRingingAlarms(TWO_ALARMS);
  await pressButton('Stop Exam');
  await advanceTimers(500);

  await pressButton('Stop Flight');

  expect(getSystemAlerts(app)).toEqual([]);
});
