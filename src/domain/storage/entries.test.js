import { SCHEMA_VERSION } from './migrations/list';
import { parseEntries, serializeRecord } from './entries';
import { SCHEMAS } from './schema';

const CALENDAR = { calendarId: '1', title: 'Work', color: null, enabled: true, lastSyncAt: null };

const parseCalendar = value => parseEntries([['calendar:1', JSON.stringify(value)]]);

test('a stored record without an optional field gets its default', () => {
  const { settings } = parseEntries([
    ['settings:user', JSON.stringify({ schemaVersion: SCHEMA_VERSION, onboardingDone: true })],
  ]);
  expect(settings).toMatchObject({ defaultSoundId: 'chime', onboardingDone: true });
});

test('every default is valid', () => {
  const invalidDefaults = Object.values(SCHEMAS)
    .flatMap(({ fields }) => Object.entries(fields))
    .filter(([, field]) => 'defaultValue' in field && !field.isValid(field.defaultValue));
  expect(invalidDefaults).toEqual([]);
});

test('an unknown field survives the migration', () => {
  const { migrationWrites } = parseCalendar({ schemaVersion: 1, ...CALENDAR, unknownField: 7 });
  expect(parseEntries(migrationWrites).calendars).toMatchObject([{ unknownField: 7 }]);
});

describe.each([1, SCHEMA_VERSION])('a record of version %i', schemaVersion => {
  test.each([
    ['no title', { title: undefined }],
    ['an invalid optional field', { lastSyncAt: 'yesterday' }],
    ['an id that differs from its key', { calendarId: '2' }],
  ])('with %s is damaged and is not rewritten', (_, fields) => {
    expect(parseCalendar({ schemaVersion, ...CALENDAR, ...fields })).toMatchObject({
      calendars: [],
      unreadableRecords: [{ key: 'calendar:1', reason: 'damaged' }],
      migrationWrites: [],
    });
  });
});

test('keys of other kinds are neither reported nor rewritten', () => {
  const entries = ['library', 'library:1', 'constructor:1'].map(key => [
    key,
    '{"schemaVersion":1}',
  ]);
  expect(parseEntries(entries)).toMatchObject({ unreadableRecords: [], migrationWrites: [] });
});

test('an invalid record is not serialized', () => {
  expect(() => serializeRecord('calendar', { ...CALENDAR, enabled: 'yes' })).toThrow(
    'Invalid calendar.enabled: yes',
  );
});
