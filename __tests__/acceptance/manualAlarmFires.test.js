import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MINUTE_MS } from '../../src/constants/time';
import { getSystemAlerts, LINK } from '../support/alertSteps';
import { createAlarmInEditor } from '../support/editorSteps';
import { actOnDevice, launchAlertApp, launchApp, renderApp } from '../support/renderApp';

async function fireAlarmOnLockedPhone() {
  const app = await renderApp();
  await createAlarmInEditor({ title: 'Board call', link: LINK, hour: 10, minute: 2 });
  await app.moveToBackground();
  await actOnDevice(() => app.adapters.alarmScheduler.controls.setLocked(true));
  app.kill();
  await app.advanceClock(2 * MINUTE_MS);
  return app;
}

describe('manual alarm fires', () => {
  test('the system presents the title and the link full screen', async () => {
    const app = await fireAlarmOnLockedPhone();

    expect(getSystemAlerts(app)).toMatchObject([
      {
        presentation: 'fullScreen',
        isSounding: true,
        trigger: { title: 'Board call', link: LINK },
        actions: expect.arrayContaining(['open', 'stop']),
      },
    ]);
  });

  test("the app's alert shows the title, with Open above Stop", async () => {
    const { adapters } = await fireAlarmOnLockedPhone();

    // On iOS the system owns the lock screen, and a tap on its alert opens the app's own.
    if (Platform.OS === 'ios') {
      await launchApp(adapters);
      const [{ trigger }] = getSystemAlerts({ adapters });
      await actOnDevice(() => adapters.alarmScheduler.controls.pressBody(trigger.id));
    } else {
      await launchAlertApp(adapters);
    }

    expect(screen.getByRole('heading', { name: 'Board call' })).toBeOnTheScreen();
    const buttons = screen.getAllByRole('button', { name: /^(Open example|Hold to stop|Snooze)/ });
    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
      'Open example.org',
      'Hold to stop',
      'Snooze 5 min',
    ]);
  });
});
