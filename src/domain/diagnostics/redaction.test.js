import { redactDetail, redactMessage } from './redaction';

const ALARM_ID = '0f8fad5b-d9cb-469f-a165-70867728950e';

test.each([
  [
    "Could not open URL 'https://acme.zoom.us/j/81?pwd=x': No Activity found to handle Intent { dat=https://acme.zoom.us/... }",
    'Could not open URL * No Activity found to handle Intent *',
  ],
  ['Unable to open URL: tel:+442079460000', 'Unable to open URL *'],
  ['No such calendar 3:ana@example.org', 'No such calendar *'],
  [
    "ENOENT: no such file or directory, open '/tmp/Inbox/Our wedding song.mp3'",
    'ENOENT no such file or directory open *',
  ],
  ['The file “Grandma Rose.m4a” couldn’t be read.', "The file * couldn't be read"],
  ['Cannot decode uri=file:///sounds/alarm.mp3: timeout', 'Cannot decode uri=* timeout'],
  ['Invalid alarm.notes: Biopsy, ward 7\nPIN 4821 pwd=99', 'Invalid alarm.notes *'],
  ['Invalid event.startAt: Biopsy', 'Invalid event.startAt *'],
  ['Cannot open code=482913', 'Cannot open code=*'],
  ['Cannot open status 07700900123', 'Cannot open status *'],
  ['Cannot open property Smithfield', 'Cannot open property *'],
  ['Cannot schedule 面接 🔔 EXAM McDonald', 'Cannot schedule *'],
])('removes the private text of %j', (message, expectedMessage) => {
  expect(redactMessage(message)).toBe(expectedMessage);
});

test.each([
  'Cannot read property fireAt of undefined',
  'java.lang.SecurityException Permission Denial requires android.permission.READ_CALENDAR',
  "The operation couldn't be completed com.apple.AlarmKit.Alarm error 1",
  'Error Domain=NSCocoaErrorDomain Code=640',
  'File write failed with freeSpace=0',
  `The system limit rejected trigger ${ALARM_ID}`,
])('keeps the technical message %j', message => {
  expect(redactMessage(message)).toBe(message);
});

test.each([
  ['alarmId', ALARM_ID],
  ['type', 'alarms/saveRequested'],
  ['fireAt', '2027-01-10T10:00:00.000Z'],
  ['appVersion', '1.0.0'],
  ['count', 0],
  ['isOk', false],
  ['permission', null],
])('keeps the detail %s=%s', (key, value) => {
  expect(redactDetail(key, value)).toBe(String(value));
});

test.each([
  ['title', 'Dentist'],
  ['calendarId', '3'],
  ['id', '3:ana@example.org'],
  ['value', 'https://example.org'],
  ['value', 'song.mp3'],
  ['value', 'Two words'],
  ['alarm', { title: 'Dentist' }],
])('removes the detail %s=%j', (key, value) => {
  expect(redactDetail(key, value)).toBe('*');
});
