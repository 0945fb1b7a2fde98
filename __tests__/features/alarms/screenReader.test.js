// These tests find and operate every control by role, label and accessibility action alone.
import { AccessibilityInfo } from 'react-native';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  buildAlarmIn,
  isSounding,
  LINK,
  openFullScreenAlert,
  performAccessibilityAction,
  renderRingingAlarms,
} from '../../support/alertSteps';
import { renderApp } from '../../support/renderApp';
import { getButton, pressButton, queryButton } from '../../support/screenSteps';

test('a row is read as one summary, which a countdown tick neither changes nor announces', async () => {
  const app = await renderApp({ alarms: [buildAlarmIn(60, { link: LINK })] });
  AccessibilityInfo.announceForAccessibility.mockClear();

  await app.advanceClock(MINUTE_MS);

  expect(getButton('Review, Today, 11:00 AM, Scheduled, Manual, example.org')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('stop needs no hold', async () => {
  const app = await renderRingingAlarms();
  await openFullScreenAlert();

  await performAccessibilityAction(getButton('Hold to stop'), 'activate');

  expect(isSounding(app)).toBe(false);
  expect(getButton(/^Review, .*Stopped/)).toBeOnTheScreen();
});

test('Snooze is a labelled button, and the row then names the new time', async () => {
  await renderRingingAlarms();
  await openFullScreenAlert();

  await pressButton('Snooze 5 min');

  expect(getButton(/^Review, Today, 10:07 AM, Snoozed/)).toBeOnTheScreen();
});

test('Open is a labelled button on the ringing card', async () => {
  const { adapters } = await renderRingingAlarms();

  await pressButton('Open the link of Review');

  expect(adapters.linkOpener.controls.getOpenedLinks()).toEqual([LINK]);
});

test('delete needs no swipe, and its result is announced', async () => {
  await renderApp({ alarms: [buildAlarmIn(60)] });

  await performAccessibilityAction(getButton(/^Review/), 'delete');
  await pressButton('Delete');

  expect(queryButton(/^Review/)).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '“Review” won’t ring',
  );
});
