import { screen } from '@testing-library/react-native';
import { chooseDate, enterText, openNewAlarm, pressSave } from '../support/editorSteps';
import { renderApp } from '../support/renderApp';

test('an alarm three years ahead is still listed after a restart', async () => {
  const app = await renderApp();
  await openNewAlarm();
  enterText('Title', 'Renew passport');
  await chooseDate(2030, 'January', 10);
  await pressSave();

  await app.restart();

  expect(
    screen.getByRole('button', { name: /^Renew passport.*January 10, 2030/ }),
  ).toBeOnTheScreen();
  expect(app.adapters.alarmScheduler.controls.getPendingTriggers()).toMatchObject([
    { title: 'Renew passport', fireAt: Date.parse('2030-01-10T11:00Z') },
  ]);
});
