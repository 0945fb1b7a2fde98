import { renderRingingAlarms } from '../../support/alertSteps';
import { actOnDevice } from '../../support/renderApp';
import { getButton } from '../../support/screenSteps';

test.each([
  { title: 'First', position: 1 },
  { title: 'Second', position: 2 },
])('a tap on the system alert of $title shows that alarm', async ({ title, position }) => {
  const app = await renderRingingAlarms([{ title: 'First' }, { title: 'Second' }]);
  const { controls } = app.adapters.alarmScheduler;
  const { trigger } = controls.getAlerts().find(alert => alert.trigger.title === title);

  await actOnDevice(() => controls.pressBody(trigger.id));

  expect(getButton(`Alarm ${position} of 2. Show the next one`)).toBeOnTheScreen();
});
