import { screen } from '@testing-library/react-native';
import { buildAlarm } from '../../dev/sampleData/buildAlarm';
import { openAlarm, pressSave, stepWheel } from '../support/editorSteps';
import { renderApp } from '../support/renderApp';

test('moving an alarm by one hour updates the list and the system schedule', async () => {
  const alarm = buildAlarm({ title: 'Dentist', fireAt: '2027-01-11T14:15Z' });
  const { adapters } = await renderApp({ alarms: [alarm] });

  await openAlarm('Dentist');
  stepWheel('Hour', 1);
  await pressSave();

  expect(screen.getByRole('button', { name: /^Dentist.*3:15 PM/ })).toBeOnTheScreen();
  expect(adapters.alarmScheduler.controls.getPendingTriggers()).toMatchObject([
    { alarmId: alarm.id, fireAt: Date.parse('2027-01-11T15:15Z') },
  ]);
});
