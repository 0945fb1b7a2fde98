// Steps for a ringing alarm, in the list and on the full-screen alert.
import { fireEvent, screen } from '@testing-library/react-native';
import { buildAlarm } from '../../dev/sampleData/buildAlarm';
import { MINUTE_MS } from '../../src/constants/time';
import { actOnDevice, renderApp, START_TIME } from './renderApp';
import { advanceTimers, getButton, pressElement } from './screenSteps';

export const LINK = 'https://example.org/call';

/** Row text is hidden from screen readers, which get the row's summary in its place. */
export function queryAllRowTexts(text) {
  return screen.queryAllByText(text, { includeHiddenElements: true });
}

/** Returns an alarm that fires `minuteCount` minutes after START_TIME. */
export function buildAlarmIn(minuteCount, fields) {
  return buildAlarm({ title: 'Review', fireAt: START_TIME + minuteCount * MINUTE_MS, ...fields });
}

/** Renders the app with one alarm for each item of `fieldsList` and lets all of them ring. */
export async function renderRingingAlarms(fieldsList = [{ link: LINK }]) {
  const app = await renderApp({ alarms: fieldsList.map(fields => buildAlarmIn(2, fields)) });
  await app.advanceClock(2 * MINUTE_MS);
  return app;
}

export function getSystemAlerts({ adapters }) {
  return adapters.alarmScheduler.controls.getAlerts();
}

export function isSounding(app) {
  return getSystemAlerts(app).some(alert => alert.isSounding);
}

/** Opens the in-app alert on its first alarm and waits until it accepts touches. */
export async function openFullScreenAlert() {
  await pressElement(screen.getAllByRole('button', { name: 'Show full screen' })[0]);
  await advanceTimers(500);
}

export async function holdStop(durationMs) {
  const button = getButton('Hold to stop');
  fireEvent(button, 'pressIn');
  await advanceTimers(durationMs);
  fireEvent(button, 'pressOut');
}

/** Performs an action that the element offers to a screen reader. */
export function performAccessibilityAction(element, actionName) {
  expect(element.props.accessibilityActions.map(action => action.name)).toContain(actionName);
  return actOnDevice(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
