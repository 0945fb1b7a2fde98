import { MINUTE_MS } from '../../src/constants/time';
import { buildAlarmIn, getButton, getHeadingTitles, getSystemAlerts } from '../support/alertSteps';
import { renderApp } from '../support/renderApp';

describe('acceptance check 4: in-use alert', () => {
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
