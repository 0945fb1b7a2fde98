// The record kinds and fields of the current storage format. docs/storage-format.md describes them.
import { SNOOZE_MINUTES } from '../../constants/limits';
import { DEFAULT_SOUND_ID } from '../../constants/systemSounds';
import { ALARM_STATES } from '../alarms/transitions';
import {
  allowArrayOf,
  allowNull,
  allowValues,
  isBoolean,
  isContent,
  isDate,
  isPartialContent,
  isString,
  isSuspendedAlarm,
  isTime,
  isTimeOrDate,
  isTiming,
} from './validators';

const ALARM_SOURCES = ['manual', 'calendar', 'reminder', 'calendarSync'];

export const RING_FOR_CHOICES = ['alerts', 'calls', 'all'];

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
      eventId: { isValid: isString },
      timing: { isValid: isTiming, defaultValue: 0 },
      title: { isValid: isString },
      fireAt: { isValid: isTime },
      timeZone: { isValid: isString },
      link: { isValid: allowNull(isString), defaultValue: null },
      notes: { isValid: allowNull(isString), defaultValue: null },
      location: { isValid: allowNull(isString), defaultValue: null },
      passcode: { isValid: allowNull(isString), defaultValue: null },
      alternativeLink: { isValid: allowNull(isString), defaultValue: null },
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
      isCustomized: { isValid: isBoolean, defaultValue: false },
      alertedAt: { isValid: allowNull(isString), defaultValue: null },
      dismissedAt: { isValid: allowNull(isString), defaultValue: null },
      createdAt: { isValid: isString },
      updatedAt: { isValid: isString },
    },
  },
  event: {
    listName: 'events',
    getId: event => event.id,
    fields: {
      id: { isValid: isString },
      // The source as it was last read.
      source: { isValid: allowValues(ALARM_SOURCES), defaultValue: 'manual' },
      sourceId: { isValid: allowNull(isString), defaultValue: null },
      calendarId: { isValid: allowNull(isString), defaultValue: null },
      stableId: { isValid: allowNull(isString), defaultValue: null },
      startAt: { isValid: isTimeOrDate },
      timeZone: { isValid: isString },
      content: { isValid: isContent },
      isUntitled: { isValid: isBoolean, defaultValue: false },
      hasCall: { isValid: isBoolean, defaultValue: false },
      alertOffsets: { isValid: allowArrayOf(Number.isInteger), defaultValue: [] },
      sameTitleStarts: { isValid: allowArrayOf(isTimeOrDate), defaultValue: [] },
      isUnanswered: { isValid: isBoolean, defaultValue: false },
      isMissing: { isValid: isBoolean, defaultValue: false },
      suspendedAlarms: { isValid: allowArrayOf(isSuspendedAlarm), defaultValue: [] },
      isRecovered: { isValid: isBoolean, defaultValue: false },
      isTest: { isValid: isBoolean, defaultValue: false },
      // The user's choices.
      editedContent: { isValid: isPartialContent, defaultValue: {} },
      chosenTimings: { isValid: allowNull(allowArrayOf(isTiming)), defaultValue: null },
      deletedOffsets: { isValid: allowArrayOf(Number.isInteger), defaultValue: [] },
      fixedForStartAt: { isValid: allowNull(isTimeOrDate), defaultValue: null },
      soundId: { isValid: allowNull(isString), defaultValue: null },
      isNightAllowed: { isValid: isBoolean, defaultValue: false },
    },
  },
  series: {
    listName: 'series',
    getId: series => series.id,
    fields: {
      id: { isValid: isString },
      title: { isValid: isString },
      seriesKeys: { isValid: allowArrayOf(isString) },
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
      ringFor: { isValid: allowValues(RING_FOR_CHOICES), defaultValue: 'alerts' },
      ringOffset: { isValid: Number.isInteger, defaultValue: -1 },
    },
  },
  settings: {
    listName: 'settings',
    getId: () => 'user',
    fields: {
      defaultSoundId: { isValid: isString, defaultValue: DEFAULT_SOUND_ID },
      snoozeMinutes: { isValid: Number.isInteger, defaultValue: SNOOZE_MINUTES },
      onboardingDone: { isValid: isBoolean, defaultValue: false },
      pausedUntil: { isValid: allowNull(isDate), defaultValue: null },
      importTimings: { isValid: allowArrayOf(isTiming), defaultValue: [0] },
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
