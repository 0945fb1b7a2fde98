import { getFireTime } from '../../domain/alarms/record';
import { getTimeZoneCity } from '../../domain/timeZones/search';
import { i18n } from '../../localization/i18n';
import { getDateKey, isSupportedTimeZone } from '../../utils/zonedTime';

/** Returns, for example, 'Tue 6:00 AM in Tokyo', or null where the alarm's zone agrees with the device. */
export function formatOwnZoneTime(alarm, { timeZone, formatClockTime, formatDateKey }) {
  if (alarm.timeZone === timeZone || !isSupportedTimeZone(alarm.timeZone)) {
    return null;
  }
  const fireTime = getFireTime(alarm);
  const ownDateKey = getDateKey(fireTime, alarm.timeZone);
  const isSameDay = ownDateKey === getDateKey(fireTime, timeZone);
  const ownTime = formatClockTime(fireTime, alarm.timeZone);
  if (isSameDay && ownTime === formatClockTime(fireTime)) {
    return null;
  }
  return i18n.t('alarms.ownZoneTime', {
    time: isSameDay ? ownTime : `${formatDateKey(ownDateKey, 'weekday')} ${ownTime}`,
    city: getTimeZoneCity(alarm.timeZone),
  });
}
