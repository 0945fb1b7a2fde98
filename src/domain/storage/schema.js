// The record kinds and fields of the current storage format. docs/storage-format.md describes them.
import { SNOOZE_MINUTES } from '../../constants/limits';
import { DEFAULT_SOUND_ID } from '../../constants/systemSounds';
import { ALARM_STATES } from '../alarms/transitions';
import { allowNull, allowValues, isBoolean, isString, isTime, isTimeOrDate } from './validators';

const ALARM_SOURCES = ['manual', 'calendar', 'reminder', 'calendarSync'];

/**
 * `listName` is the property of the result of `parseEntries` that holds the kind's records.
 * A field without `defaultValue` is required, so a field that joins an existing kind needs one.
 */
export const SCHEMAS = {
  alarm: {
    listName: 'alarms',
    getId: alarm => alarm.id,
    fields: {
      id: { isValid: isString },
      title: { isValid: isString },
      fireAt: { isValid: isTime },
      timeZone: { isValid: isString },
      link: { isValid: allowNull(isString), defaultValue: null },
      notes: { isValid: allowNull(isString), defaultValue: null },
      soundId: { isValid: allowNull(isString), defaultValue: null },
      source: { isValid: allowValues(ALARM_SOURCES), defaultValue: 'manual' },
      sourceId: { isValid: allowNull(isString), defaultValue: null },
      sourceCalendarId: { isValid: allowNull(isString), defaultValue: null },
      sourceStartAt: { isValid: allowNull(isTimeOrDate), defaultValue: null },
      sourceAlertOffsetMin: { isValid: allowNull(Number.isInteger), defaultValue: null },
      state: { isValid: allowValues(ALARM_STATES), defaultValue: 'scheduled' },
      systemAlarmId: { isValid: allowNull(isString) },
      snoozeCount: { isValid: Number.isInteger, defaultValue: 0 },
      userEdited: { isValid: isBoolean, defaultValue: false },
      contentEdited: { isValid: isBoolean, defaultValue: false },
      alertedAt: { isValid: allowNull(isString), defaultValue: null },
      dismissedAt: { isValid: allowNull(isString), defaultValue: null },
      createdAt: { isValid: isString },
      updatedAt: { isValid: isString },
    },
  },
  sound: {
    listName: 'sounds',
    getId: sound => sound.id,
    fields: {
      id: { isValid: isString },
      name: { isValid: isString },
      fileUri: { isValid: isString },
      durationSec: { isValid: Number.isFinite },
      sizeBytes: { isValid: Number.isInteger },
      kind: { isValid: allowValues(['system', 'imported']), defaultValue: 'imported' },
      createdAt: { isValid: isString },
    },
  },
  calendar: {
    listName: 'calendars',
    getId: calendar => calendar.calendarId,
    fields: {
      calendarId: { isValid: isString },
      title: { isValid: isString },
      color: { isValid: allowNull(isString), defaultValue: null },
      enabled: { isValid: isBoolean },
      lastSyncAt: { isValid: allowNull(isTime), defaultValue: null },
    },
  },
  settings: {
    listName: 'settings',
    getId: () => 'user',
    fields: {
      defaultSoundId: { isValid: isString, defaultValue: DEFAULT_SOUND_ID },
      snoozeMinutes: { isValid: Number.isInteger, defaultValue: SNOOZE_MINUTES },
      onboardingDone: { isValid: isBoolean, defaultValue: false },
    },
  },
};

const DEFAULTS_BY_KIND = Object.fromEntries(
  Object.entries(SCHEMAS).map(([kind, { fields }]) => {
    const optionalFields = Object.entries(fields).filter(([, field]) => 'defaultValue' in field);
    const entries = optionalFields.map(([name, { defaultValue }]) => [name, defaultValue]);
    return [kind, Object.fromEntries(entries)];
  }),
);

/** Returns `fields`, those that the schema does not know included, with the missing defaults. */
export function createRecord(kind, fields) {
  return { ...DEFAULTS_BY_KIND[kind], ...fields };
}

/** Returns the name of the first invalid field of `record`, or undefined. */
export function findInvalidField(kind, record) {
  const { fields } = SCHEMAS[kind];
  return Object.keys(fields).find(name => !fields[name].isValid(record[name]));
}
