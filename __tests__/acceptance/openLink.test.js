import {
  getSystemAlerts,
  isSounding,
  LINK,
  openFullScreenAlert,
  renderRingingAlarms,
} from '../support/alertSteps';
import { actOnDevice } from '../support/renderApp';
import { getButton, pressButton } from '../support/screenSteps';

const PRESS_OPEN_BY_SURFACE = {
  'the list': () => pressButton('Open the link of Review'),
  async 'the full-screen alert'() {
    await openFullScreenAlert();
    await pressButton('Open example.org');
  },
  "the system's alert"(app) {
    const [{ trigger }] = getSystemAlerts(app);
    return actOnDevice(() => app.adapters.alarmScheduler.controls.pressAction(trigger.id, 'open'));
  },
};

describe('open link', () => {
  test.each(Object.entries(PRESS_OPEN_BY_SURFACE))(
    'Open on %s ends the sound, opens the link and marks the alarm opened',
    async (_, pressOpen) => {
      const app = await renderRingingAlarms();

      await pressOpen(app);

      expect(isSounding(app)).toBe(false);
      expect(app.adapters.linkOpener.controls.getOpenedLinks()).toEqual([LINK]);
      expect(getButton(/^Review, .*Opened/)).toBeOnTheScreen();
    },
  );
});
