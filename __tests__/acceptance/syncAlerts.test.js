import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import {
  buildEvent,
  EVENT_START,
  pressSyncNow,
  renderSyncScreen,
  returnToAlarms,
  toggleCalendar,
} from '../support/calendarSyncSteps';

test.each([
  ['the fake calendar', false],
  ["the platform's raw payloads", true],
])('alerts at 0 and -15 give two alarms, from %s', async (source, isNative) => {
  const events = [buildEvent({ offsets: [0, -15] })];
  const app = await renderSyncScreen({ events, calendars: [], isNative });

  await toggleCalendar('Work');
  await pressSyncNow();
  await returnToAlarms();

  const rows = screen.getAllByRole('button', { name: /^Design review/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveAccessibleName(/Tomorrow, 1:45 PM/);
  expect(rows[1]).toHaveAccessibleName(/Tomorrow, 2:00 PM/);
  expect(app.getTriggerTimes()).toEqual([EVENT_START - 15 * MINUTE_MS, EVENT_START]);
});
