import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../../src/constants/time';
import {
  getCalendarSwitch,
  mockHangingCalendarCall,
  openSyncScreen,
  pressSyncNow,
  renderSyncApp,
  renderSyncScreen,
} from '../../support/calendarSyncSteps';
import { advanceTimers, pressButton } from '../../support/screenSteps';

const HANGING_CALLS = [
  ['getPermission', 10 * SECOND_MS],
  ['getCalendars', 30 * SECOND_MS],
];

test.each(HANGING_CALLS)('the list offers Retry when %s hangs', async (methodName, timeoutMs) => {
  const hangingCall = mockHangingCalendarCall(await renderSyncApp({ calendars: [] }), methodName);
  await openSyncScreen();
  await advanceTimers(timeoutMs);
  expect(screen.getByText("Couldn't read your calendars")).toBeOnTheScreen();

  hangingCall.mockRestore();
  await pressButton('Retry');
  expect(getCalendarSwitch('Work')).toBeOnTheScreen();
});

test.each(HANGING_CALLS)('a sync offers Retry when %s hangs', async (methodName, timeoutMs) => {
  const hangingCall = mockHangingCalendarCall(await renderSyncScreen(), methodName);
  await pressSyncNow();
  await advanceTimers(timeoutMs);
  expect(screen.getByText("Couldn't sync")).toBeOnTheScreen();

  hangingCall.mockRestore();
  await pressButton('Retry');
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});
