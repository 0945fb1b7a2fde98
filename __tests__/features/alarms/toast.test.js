import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { MINUTE_MS } from '../../../src/constants/time';
import { noticePosted } from '../../../src/store/notices/slice';
import { buildAlarmIn, openFullScreenAlert, renderRingingAlarms } from '../../support/alertSteps';
import { enterText, openNewAlarm, pressSave } from '../../support/editorSteps';
import { actOnDevice, renderApp } from '../../support/renderApp';
import { advanceTimers, openSettingsRow } from '../../support/screenSteps';

const postNotice = ({ store }, tone = 'success') =>
  actOnDevice(() => store.dispatch(noticePosted({ key: 'common.alarmDeleted', tone })));
const queryToast = () => screen.queryByText('Alarm deleted');
const getToastContainer = () => screen.getByTestId('toastAnimatedContainer');

test.each([
  [false, true],
  [true, false],
])('with reduced motion %s, a spring moves the toast: %s', async (isReduced, expectedHasSpring) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isReduced);
  const app = await renderApp();
  const spring = jest.spyOn(Animated, 'spring').mockClear();

  await postNotice(app);

  expect(screen.getByText('Alarm deleted')).toBeOnTheScreen();
  expect(spring.mock.calls.length > 0).toBe(expectedHasSpring);
});

test('a toast ends by itself', async () => {
  await postNotice(await renderApp());

  await advanceTimers(3500);

  expect(queryToast()).toBeNull();
});

test('a toast ends when an alarm starts to ring', async () => {
  const app = await renderApp({ alarms: [buildAlarmIn(2)] });
  await postNotice(app);

  await app.advanceClock(2 * MINUTE_MS);

  expect(queryToast()).toBeNull();
});

test('a toast ends when the Editor opens', async () => {
  await postNotice(await renderApp(), 'error');

  await openNewAlarm();

  expect(queryToast()).toBeNull();
});

test('the result of Save shows above the tab bar', async () => {
  await renderApp();
  await openNewAlarm();
  enterText('Title', 'Exam');

  await pressSave();

  expect(getToastContainer()).toHaveTextContent(/Alarm set/);
  expect(getToastContainer()).toHaveStyle({ bottom: 0 });
});

test.each([
  ["the alert's Stop", openFullScreenAlert],
  ["the Editor's error", openNewAlarm],
  ["the Sound library's error", () => openSettingsRow('Sound library')],
])('a toast is at the top, away from %s', async (_, openScreen) => {
  const app = await renderRingingAlarms();
  await openScreen();

  await postNotice(app, 'error');

  expect(queryToast()).toBeOnTheScreen();
  expect(getToastContainer()).toHaveStyle({ top: 0 });
});
