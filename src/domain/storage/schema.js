// Storage format 1: one key `<kind>:<id>` per record, whose value is the record's JSON with a
// `schemaVersion`. docs/storage-format.md describes the fields.
import { isDateKey } from '../../utils/zonedTime';
import { ALARM_STATES } from '../alarms/transitions';

const SCHEMA_VERSION = 1;
const SETTINGS_ID = 'user';
const ISO_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

const isString = value => typeof value === 'string';
const isBoolean = value => typeof value === 'boolean';
const isTime = value => ISO_TIME_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
const isTimeOrDate = value => isTime(value) || isDateKey(value);
const allowNull = isValid => value => value === null || isValid(value);
const allowValues = values => value => values.includes(value);

const SCHEMAS = {
  alarm: {
    getId: alarm => alarm.id,
    fields: Object.entries({
      title: isString,
      fireAt: isTime,
      timeZone: isString,
      link: allowNull(isString),
      notes: allowNull(isString),
      soundId: allowNull(isString),
      source: allowValues(['manual', 'calendar', 'reminder', 'calendarSync']),
      sourceId: allowNull(isString),
      sourceCalendarId: allowNull(isString),
      sourceStartAt: allowNull(isTimeOrDate),
      sourceAlertOffsetMin: allowNull(Number.isInteger),
      state: allowValues(ALARM_STATES),
      systemAlarmId: allowNull(isString),
      snoozeCount: Number.isInteger,
      userEdited: isBoolean,
      contentEdited: isBoolean,
      alertedAt: allowNull(isString),
      dismissedAt: allowNull(isString),
      createdAt: isString,
      updatedAt: isString,
    }),
  },
  sound: {
    getId: sound => sound.id,
    fields: Object.entries({
      name: isString,
      fileUri: isString,
      durationSec: Number.isFinite,
      sizeBytes: Number.isInteger,
      kind: allowValues(['system', 'imported']),
      createdAt: isString,
    }),
  },
  calendar: {
    getId: calendar => calendar.calendarId,
    fields: Object.entries({
      title: isString,
      color: allowNull(isString),
      enabled: isBoolean,
      lastSyncAt: allowNull(isTime),
    }),
  },
  settings: {
    getId: () => SETTINGS_ID,
    fields: Object.entries({
      defaultSoundId: isString,
      snoozeMinutes: Number.isInteger,
      onboardingDone: isBoolean,
    }),
  },
};

export function getRecordKey(kind, id) {
  return `${kind}:${id}`;
}

function findInvalidField(kind, record) {
  return SCHEMAS[kind].fields.find(([name, isValid]) => !isValid(record[name]))?.[0];
}

/** Returns the `[key, value]` entry of `record`. Throws if a later load would reject it. */
export function serializeRecord(kind, record) {
  const invalidField = findInvalidField(kind, record);
  if (invalidField) {
    throw new TypeError(`Invalid ${kind}.${invalidField}: ${String(record[invalidField])}`);
  }
  const key = getRecordKey(kind, SCHEMAS[kind].getId(record));
  return [key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...record })];
}

function parseJsonObject(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

function parseRecord(kind, id, text) {
  const { schemaVersion, ...record } = parseJsonObject(text);
  if (schemaVersion > SCHEMA_VERSION) {
    return { reason: 'newer' };
  }
  const isValid =
    schemaVersion === SCHEMA_VERSION &&
    SCHEMAS[kind].getId(record) === id &&
    !findInvalidField(kind, record);
  return isValid ? { record } : { reason: 'damaged' };
}

/** Sorts storage `entries` into valid records and `unreadableRecords`. Ignores other keys. */
export function parseEntries(entries) {
  const recordsByKind = new Map(Object.keys(SCHEMAS).map(kind => [kind, []]));
  const unreadableRecords = [];
  for (const [key, text] of entries) {
    const [kind] = key.split(':', 1);
    if (recordsByKind.has(kind)) {
      const id = key.slice(kind.length + 1);
      const { record, reason } = parseRecord(kind, id, text);
      if (record) {
        recordsByKind.get(kind).push(record);
      } else {
        unreadableRecords.push({ key, kind, id, reason });
      }
    }
  }
  return {
    alarms: recordsByKind.get('alarm'),
    sounds: recordsByKind.get('sound'),
    calendars: recordsByKind.get('calendar'),
    settings: recordsByKind.get('settings')[0] ?? null,
    unreadableRecords,
  };
}
