// The adapter reads these payload keys, which only the patched library writes.
import { readText } from '../support/projectFiles';

const LIBRARY = 'node_modules/react-native-calendar-events';
const JAVA_SOURCE = `${LIBRARY}/android/src/main/java/com/calendarevents/RNCalendarEvents.java`;
const OBJECTIVE_C_SOURCE = `${LIBRARY}/ios/RNCalendarEvents.m`;

test.each([
  ['method', 'calendarSourceAndroid'],
  ['originalInstanceTime', 'calendarSourceAndroid'],
  ['rdate', 'calendarSourceAndroid'],
  ['selfAttendeeStatus', 'calendarSourceAndroid'],
  ['status', 'calendarSourceAndroid'],
  ['ownerAccount', 'calendarSource'],
  ['visible', 'calendarSource'],
])('Android writes the key %s that %s reads', (key, moduleName) => {
  expect(readText(JAVA_SOURCE)).toMatch(new RegExp(`putColumn\\(\\w+, "${key}"`));
  expect(readText(`src/adapters/${moduleName}.js`)).toMatch(new RegExp(`\\b${key}\\b`));
});

test.each(['eventIdentifier', 'isCancelled', 'isDeclined'])('iOS writes the key %s', key => {
  expect(readText(OBJECTIVE_C_SOURCE)).toContain(`forKey:@"${key}"`);
  expect(readText('src/adapters/calendar/iosPayloads.js')).toContain(`payload.${key}`);
});
