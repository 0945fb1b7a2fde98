// What format 1 accepted. It is released, so this file does not follow changes to schema.js.
import {
  allowNull,
  allowValues,
  isBoolean,
  isNullableString,
  isString,
  isTime,
  isTimeOrDate,
} from '../validators';

const VALIDATORS_BY_KIND = {
  alarm: {
    title: isString,
    fireAt: isTime,
    timeZone: isString,
    link: isNullableString,
    notes: isNullableString,
    soundId: isNullableString,
    source: allowValues(['manual', 'calendar', 'reminder', 'calendarSync']),
    sourceId: isNullableString,
    sourceCalendarId: isNullableString,
    sourceStartAt: allowNull(isTimeOrDate),
    sourceAlertOffsetMin: allowNull(Number.isInteger),
    state: allowValues([
      'scheduled',
      'alerting',
      'missed',
      'snoozed',
      'stopped',
      'opened',
      'cancelled',
    ]),
    systemAlarmId: isNullableString,
    snoozeCount: Number.isInteger,
    userEdited: isBoolean,
    contentEdited: isBoolean,
    alertedAt: isNullableString,
    dismissedAt: isNullableString,
    createdAt: isString,
    updatedAt: isString,
  },
  sound: {
    name: isString,
    fileUri: isString,
    durationSec: Number.isFinite,
    sizeBytes: Number.isInteger,
    kind: allowValues(['system', 'imported']),
    createdAt: isString,
  },
  calendar: {
    title: isString,
    color: isNullableString,
    enabled: isBoolean,
    lastSyncAt: allowNull(isTime),
  },
  settings: {
    defaultSoundId: isString,
    snoozeMinutes: Number.isInteger,
    onboardingDone: isBoolean,
  },
};

export function isFormat1Record({ kind, id, record }) {
  const idByKind = {
    alarm: record.id,
    sound: record.id,
    calendar: record.calendarId,
    settings: 'user',
  };
  return (
    idByKind[kind] === id &&
    Object.entries(VALIDATORS_BY_KIND[kind]).every(([name, isValid]) => isValid(record[name]))
  );
}
