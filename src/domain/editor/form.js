// The Editor's form is `{ ...content, soundId, time, sourceFields, isDetached }`. The content
// fields hold what the user typed, and `time` is described in formTime.js.
import { MAX_NOTES_LENGTH } from '../../constants/limits';
import { isSupportedTimeZone, toIsoString } from '../../utils/zonedTime';
import { CONTENT_FIELDS } from '../alarms/content';
import { getFireTime, MANUAL_SOURCE_FIELDS } from '../alarms/record';
import { normalizeAlarmText } from '../alarms/validation';
import { getAlertTime } from '../events/alertTime';
import { createDefaultTime, createFormTime, createLeadTime, findLeadTimeOffset } from './formTime';
import { extractSourceContent } from '../events/content';

function createForm(record, time) {
  const sourceEntries = Object.entries(MANUAL_SOURCE_FIELDS).map(([field, defaultValue]) => [
    field,
    record[field] ?? defaultValue,
  ]);
  return {
    ...Object.fromEntries(CONTENT_FIELDS.map(field => [field, record[field] ?? ''])),
    soundId: record.soundId ?? null,
    time,
    sourceFields: Object.fromEntries(sourceEntries),
    isDetached: false,
  };
}

/** Returns the form for a stored `alarm`, for an imported `draft`, or for a new alarm. */
export function createAlarmForm({ alarm, draft, now, deviceTimeZone }) {
  if (alarm) {
    const timeZone = isSupportedTimeZone(alarm.timeZone) ? alarm.timeZone : deviceTimeZone;
    return createForm(alarm, createFormTime(getFireTime(alarm), timeZone));
  }
  if (draft) {
    const time = createLeadTime(draft.sourceStartAt, 0, deviceTimeZone);
    return createForm({ ...draft, link: draft.links[0]?.url }, time);
  }
  return createForm({}, createDefaultTime(now, deviceTimeZone));
}

/** Returns the alarm fields that `form` describes. */
export function getAlarmValues(form) {
  const { time } = form;
  const sourceFields = form.isDetached ? MANUAL_SOURCE_FIELDS : form.sourceFields;
  const { sourceStartAt } = sourceFields;
  return {
    ...normalizeAlarmText(form),
    fireAt: toIsoString(time.fireAt),
    timeZone: time.timeZone,
    soundId: form.soundId,
    ...sourceFields,
    sourceAlertOffsetMin: sourceStartAt ? findLeadTimeOffset(time, sourceStartAt) : null,
  };
}

export function getChangedFields(initialValues, values) {
  return Object.keys(values).filter(field => values[field] !== initialValues[field]);
}

// Notes at the length limit are truncated, and their last word can be part of a link.
function removeTruncatedWord(notes) {
  return notes.length < MAX_NOTES_LENGTH ? notes : notes.replace(/(?:^|\s)\S+$/, '');
}

/** Returns the links in the fields of an imported or synced alarm, as `DetectedLink[]`. */
export function getLinkChoices({ title, link, notes, sourceFields }) {
  return sourceFields.source === 'manual'
    ? []
    : extractSourceContent({ title, url: link, notes: removeTruncatedWord(notes) }).links;
}

/** True if the form has a source whose `sourceStartAt` is after `now`, which lead times require. */
export function hasUpcomingSource({ sourceFields, isDetached, time }, now) {
  const { sourceStartAt: startDate } = sourceFields;
  if (isDetached || !startDate) {
    return false;
  }
  return getAlertTime({ startDate, offsetMinutes: 0, timeZone: time.timeZone }) > now;
}
