// The text and sound that the system scheduler shows and plays for an alarm.
import { getAlarmContent } from '../../domain/alarms/content';
import { getAlertDetails } from '../../domain/events/alertDetails';
import { convertAlarmToTrigger } from '../../domain/triggers/payload';
import { i18n } from '../../localization/i18n';
import { formatTimeSpan } from '../../utils/timeSpanFormat';
import { isDateKey } from '../../utils/zonedTime';

function formatStartsIn({ sourceStartAt, fireAt }) {
  if (sourceStartAt === null || isDateKey(sourceStartAt) || sourceStartAt <= fireAt) {
    return null;
  }
  const timeSpan = formatTimeSpan(Date.parse(sourceStartAt) - Date.parse(fireAt));
  return i18n.t('notification.startsIn', { timeSpan });
}

function formatBody(alarm) {
  const { location, passcode, notes } = getAlertDetails(alarm);
  const passcodeLine = passcode && i18n.t('notification.passcode', { passcode });
  return [formatStartsIn(alarm), location, passcodeLine, notes].filter(Boolean).join('\n') || null;
}

export function createTrigger(alarm, sound, previousFireAt) {
  const body = formatBody(alarm);
  return { ...convertAlarmToTrigger(alarm), previousFireAt, body, sound };
}

/** Changes whenever `createTrigger` would return other content for the same trigger id. */
export function getTriggerSignature(alarm, sound) {
  return JSON.stringify([
    getAlarmContent(alarm),
    alarm.sourceStartAt,
    sound.fileName,
    i18n.language,
  ]);
}
