import { MINUTE_MS } from '../../src/constants/time';

export const START_TIME = Date.parse('2027-01-10T10:00:00.000Z');

function buildUuid(prefix, index) {
  return `${prefix}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** A trigger for `registerTrigger` that fires `index` minutes after START_TIME. */
export function buildTrigger(index, fields) {
  return {
    id: buildUuid('abcdef00', index),
    alarmId: buildUuid('fedcba00', index),
    fireAt: START_TIME + index * MINUTE_MS,
    previousFireAt: null,
    title: `Meeting ${index}`,
    body: null,
    link: null,
    sound: { kind: 'system', fileName: 'chime.wav' },
    ...fields,
  };
}

/** The fields of `trigger` that lists, events and actions report. */
export function pickReportedFields({ id, alarmId, fireAt, previousFireAt, title, link }) {
  return { id, alarmId, fireAt, previousFireAt, title, link };
}
