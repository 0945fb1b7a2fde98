// Converts between an alarm and the payload that the system scheduler holds for it.
import { createAlarm, getFireTime } from '../../domain/alarms/record';
import { i18n } from '../../localization/i18n';
import { formatTimeSpan } from '../../utils/timeSpanFormat';
import { isDateKey, toIsoString } from '../../utils/zonedTime';

function formatStartsIn({ sourceStartAt, fireAt }) {
  if (sourceStartAt === null || isDateKey(sourceStartAt) || sourceStartAt <= fireAt) {
    return null;
  }
  const timeSpan = formatTimeSpan(Date.parse(sourceStartAt) - Date.parse(fireAt));
  return i18n.t('notification.startsIn', { timeSpan });
}

export function convertAlarmToTrigger(alarm) {
  return {
    id: alarm.systemAlarmId,
    alarmId: alarm.id,
    fireAt: getFireTime(alarm),
    previousFireAt: null,
    title: alarm.title,
    link: alarm.link,
  };
}

export function createTrigger(alarm, sound, previousFireAt) {
  const body = [formatStartsIn(alarm), alarm.notes].filter(Boolean).join('\n') || null;
  return { ...convertAlarmToTrigger(alarm), previousFireAt, body, sound };
}

/** Changes whenever `createTrigger` would return other content for the same trigger id. */
export function getTriggerSignature(alarm, sound) {
  return JSON.stringify([
    alarm.title,
    alarm.link,
    alarm.notes,
    alarm.sourceStartAt,
    sound.fileName,
  ]);
}

/** Describes a ringing alarm whose record is not available. The result is never stored. */
export function convertTriggerToAlarm({ id, alarmId, fireAt, title, link }) {
  return createAlarm({
    id: alarmId,
    systemAlarmId: id,
    title,
    link,
    fireAt: toIsoString(fireAt),
    timeZone: 'UTC',
    state: 'alerting',
    now: fireAt,
  });
}
