import { HOUR_MS } from '../../../src/constants/time';
import { selectRingingAlerts } from '../../../src/store/alert/selectors';
import {
  FIRE_AT,
  getSoundingTitles,
  pressOnSystemAlert,
  startWithExam,
} from '../../support/examAlarm';

const deliverEarly = app =>
  app.run(() => app.system.deliverEarly(app.system.getPendingTriggers()[0].id));

test('an alert an hour early is silenced', async () => {
  const app = await startWithExam('ios');
  await deliverEarly(app);
  expect(getSoundingTitles(app)).toEqual([]);
});

test('an alarm that was delivered an hour early rings at its time', async () => {
  const app = await startWithExam('ios');
  await deliverEarly(app);
  await app.advanceClock(HOUR_MS);
  expect(app.select(selectRingingAlerts)).toMatchObject([{ id: 'exam' }]);
  expect(getSoundingTitles(app)).toEqual(['Exam']);
});

test.each(['stop', 'snooze'])('%s on an early alert leaves the real alarm', async kind => {
  const app = await startWithExam('ios');
  app.kill();
  await deliverEarly(app);
  await pressOnSystemAlert(app, kind);
  expect((await app.restart()).getTriggerTimes()).toEqual([FIRE_AT]);
});

test('an alert half a minute early is the real alarm', async () => {
  const app = await startWithExam('ios');
  await app.advanceClock(HOUR_MS - 30000);
  await deliverEarly(app);
  expect(app.getAlarm('exam').state).toBe('alerting');
});
