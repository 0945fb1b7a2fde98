// The payloads in __tests__/adapters/calendarSourcePayloads have these keys, which only the patched
// library writes.
import { readText } from '../support/projectFiles';

const LIBRARY = 'node_modules/react-native-calendar-events';
const JAVA_SOURCE = `${LIBRARY}/android/src/main/java/com/calendarevents/RNCalendarEvents.java`;
const OBJECTIVE_C_SOURCE = `${LIBRARY}/ios/RNCalendarEvents.m`;

test.each([
  'method',
  'originalInstanceTime',
  'rdate',
  'selfAttendeeStatus',
  'status',
  'ownerAccount',
  'visible',
])('Android writes the key %s', key => {
  expect(readText(JAVA_SOURCE)).toMatch(new RegExp(`putColumn\\(\\w+, "${key}"`));
});

test.each(['eventIdentifier', 'isCancelled', 'isDeclined'])('iOS writes the key %s', key => {
  expect(readText(OBJECTIVE_C_SOURCE)).toContain(`forKey:@"${key}"`);
});
