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
  'isOrganizer',
  'uid',
  'rowSyncId',
  'ownerAccount',
  'visible',
])('Android writes the key %s', key => {
  expect(readText(JAVA_SOURCE)).toMatch(new RegExp(`putColumn\\(\\w+, "${key}"`));
});

test.each([
  'eventIdentifier',
  'isCancelled',
  'isDeclined',
  'isPending',
  'isOrganizer',
  'externalIdentifier',
])('iOS writes the key %s', key => {
  expect(readText(OBJECTIVE_C_SOURCE)).toContain(`forKey:@"${key}"`);
});

// The default locale writes other digits in Arabic, Persian or Bengali.
test.each(['findEvents', 'findReminderByEventId', 'serializeEvent'])(
  'the date formats of %s on Android have a fixed locale',
  methodName => {
    const [body] = readText(JAVA_SOURCE).match(
      new RegExp(`private \\w+ ${methodName}\\(.*?\\n    }\\n`, 's'),
    );
    const lastArguments = body.match(/(?<=new SimpleDateFormat\(.*)[^ (]+(?=\);)/g);
    expect(new Set(lastArguments)).toEqual(new Set(['Locale.US']));
  },
);
