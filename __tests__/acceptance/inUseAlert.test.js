import { MINUTE_MS } from '../../src/constants/time';
import { buildAlarmIn, getSystemAlerts } from '../support/alertSteps';
import { renderApp } from '../support/renderApp';
import { getButton, getHeadingTitles } from '../support/screenSteps';

describe('in-use alert', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ alarms: [buildAlarmIn(2)] });
    await app.moveToBackground();
    await app.advanceClock(2 * MINUTE_MS);
  });

  test('a compact alert appears and the phone vibrates', () => {
    expect(getSystemAlerts(app)).toMatchObject([{ presentation: 'compact', isVibrating: true }]);
  });

  test('the Alerting now section lists the alarm with Stop', async () => {
    await app.moveToForeground();

    expect(getHeadingTitles()).toContain('Alerting now');
    expect(getButton('Stop Review')).toBeOnTheScreen();
  });
});
