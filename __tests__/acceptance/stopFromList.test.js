import { Platform } from 'react-native';
import { getSystemAlerts, isSounding, renderRingingAlarms } from '../support/alertSteps';
import { actOnDevice } from '../support/renderApp';
import { getButton, pressButton } from '../support/screenSteps';

test('Stop in the list ends an alarm whose system alert was swiped away', async () => {
  const app = await renderRingingAlarms();
  const [{ trigger }] = getSystemAlerts(app);
  await actOnDevice(() => app.adapters.alarmScheduler.controls.swipeAway(trigger.id));
  // On iOS a swipe ends the sound. This one is not reported, so the alarm stays in the list.
  expect(isSounding(app)).toBe(Platform.OS === 'android');

  await pressButton('Stop Review');

  expect(isSounding(app)).toBe(false);
  expect(getButton(/^Review, .*Stopped/)).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('a swipe that AlarmKit reports has already stopped the alarm', async () => {
    const app = await renderRingingAlarms();
    const [{ trigger }] = getSystemAlerts(app);

    await actOnDevice(() =>
      app.adapters.alarmScheduler.controls.swipeAway(trigger.id, { isReported: true }),
    );

    expect(isSounding(app)).toBe(false);
    expect(getButton(/^Review, .*Stopped/)).toBeOnTheScreen();
  });
}
