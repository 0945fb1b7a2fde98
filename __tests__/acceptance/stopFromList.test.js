import { getSystemAlerts, isSounding, renderRingingAlarms } from '../support/alertSteps';
import { actOnDevice } from '../support/renderApp';
import { getButton, pressButton } from '../support/screenSteps';

test('Stop in the list ends an alarm whose system alert was swiped away', async () => {
  const app = await renderRingingAlarms();
  const [{ trigger }] = getSystemAlerts(app);
  await actOnDevice(() => app.adapters.alarmScheduler.controls.swipeAway(trigger.id));
  expect(isSounding(app)).toBe(true);

  await pressButton('Stop Review');

  expect(isSounding(app)).toBe(false);
  expect(getButton(/^Review, .*Stopped/)).toBeOnTheScreen();
});
