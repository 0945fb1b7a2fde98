import { act, screen } from '@testing-library/react-native';
import { PanResponder } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { HOUR_MS } from '../../../src/constants/time';
import arabicAlarms from '../../../src/localization/ar/alarms.json';
import arabicEditor from '../../../src/localization/ar/editor.json';
import germanAlarms from '../../../src/localization/de/alarms.json';
import germanAlert from '../../../src/localization/de/alert.json';
import { renderSyncApp } from '../../support/calendarSyncSteps';
import { getWheel } from '../../support/editorSteps';
import { launchAlertApp, renderApp, START_TIME } from '../../support/renderApp';
import { getButton, pressButton } from '../../support/screenSteps';
import { startApp } from '../../support/alarmRequests';

const ALARM = buildAlarm({ title: 'Review', fireAt: START_TIME + HOUR_MS });

const createOptions = languageTag => ({
  alarms: [ALARM],
  setUpDevice: ({ deviceLocale }) => deviceLocale.controls.set({ languageTag }),
});

/** Returns the direction that the layout of `element` inherits. */
function getDirection(element) {
  const styles = [element.props.style].flat(Infinity);
  return styles.findLast(style => style?.direction)?.direction ?? getDirection(element.parent);
}

test('a German phone shows German text and dates', async () => {
  await renderApp(createOptions('de-DE'));

  expect(screen.getByRole('heading', { name: germanAlarms.title })).toBeOnTheScreen();
  expect(screen.getByText('Sonntag, 10. Januar')).toBeOnTheScreen();
});

test.each(['ru-RU', 'zh-CN'])('a single hidden calendar is named in %s', async languageTag => {
  await renderSyncApp({
    setUpCalendar(controls, { deviceLocale }) {
      controls.setCalendars([{ ...WORK_CALENDAR, isVisible: false }]);
      deviceLocale.controls.set({ languageTag });
    },
  });

  expect(getButton(new RegExp(WORK_CALENDAR.title))).toBeOnTheScreen();
});

test('a Hebrew phone shows English text and dates, left to right', async () => {
  await renderApp(createOptions('he-IL'));

  expect(getDirection(screen.getByText(/^Sunday.*January/))).toBe('ltr');
});

test('an open screen follows a change of language', async () => {
  const app = await renderApp(createOptions('en-US'));

  app.adapters.deviceLocale.controls.set({ languageTag: 'de-DE' });
  await app.moveToForeground();

  expect(screen.getByRole('heading', { name: germanAlarms.title })).toBeOnTheScreen();
  expect(screen.queryByText(/Scheduled|Upcoming|Sunday/)).toBeNull();
});

test('the lock-screen alert is translated', async () => {
  const app = await startApp(createOptions('de-DE'));
  await app.advanceClock(HOUR_MS);
  app.kill();

  await launchAlertApp(app.adapters);

  expect(screen.getByText(germanAlert.holdToStop)).toBeOnTheScreen();
});

test('the groups of a passcode stay in order in Arabic', async () => {
  const alarms = [{ ...ALARM, link: 'https://zoom.us/j/1', passcode: '480213' }];
  const app = await startApp({ ...createOptions('ar-EG'), alarms });
  await app.advanceClock(HOUR_MS);
  app.kill();

  await launchAlertApp(app.adapters);

  expect(getDirection(screen.getByText('480 213'))).toBe('ltr');
});

test.each([
  ['de-DE', germanAlarms.add, -80, 'Februar 2027'],
  ['ar-EG', arabicAlarms.add, 80, 'فبراير 2027'],
])('a swipe against the direction of %s shows the next month', async (tag, label, dx, month) => {
  const createResponder = jest.spyOn(PanResponder, 'create');
  await renderApp(createOptions(tag));
  await pressButton(label);
  await pressButton(/2027/);
  const [{ onPanResponderRelease }] = createResponder.mock.lastCall;

  act(() => onPanResponderRelease({}, { dx }));

  expect(screen.getByText(month)).toBeOnTheScreen();
});

describe('in Arabic', () => {
  beforeEach(() => renderApp(createOptions('ar-EG')));

  test('a row runs right to left and is swiped to the right', () => {
    const { renderLeftActions, renderRightActions } = screen.UNSAFE_getByType(Swipeable).props;

    expect(getDirection(getButton(/^Review/))).toBe('rtl');
    expect([renderLeftActions, renderRightActions]).toEqual([expect.any(Function), undefined]);
  });

  test('the hours of the time wheel stay left of the minutes', async () => {
    await pressButton(arabicAlarms.add);

    expect(getDirection(getWheel(arabicEditor.wheel.hour))).toBe('ltr');
    expect(getDirection(getWheel(arabicEditor.wheel.period))).toBe('rtl');
  });
});
