import { getFireTime } from '../../domain/alarms/record';
import { getTimeZoneCity } from '../../domain/timeZones/cityName';
import { i18n } from '../../localization/i18n';
import { getDateKey, isSupportedTimeZone } from '../../utils/zonedTime';

/** Returns, for example, 'Tue 6:00 AM in Tokyo', or null if the device zone has that time too. */
export function formatAlarmZoneTime(alarm, { timeZone, formatClockTime, formatDateKey }) {
  if (alarm.timeZone === timeZone || !isSupportedTimeZone(alarm.timeZone)) {
    return null;
  }
  const fireTime = getFireTime(alarm);
  const alarmZoneDateKey = getDateKey(fireTime, alarm.timeZone);
  const isSameDay = alarmZoneDateKey === getDateKey(fireTime, timeZone);
  const alarmZoneTime = formatClockTime(fireTime, alarm.timeZone);
  if (isSameDay && alarmZoneTime === formatClockTime(fireTime)) {
    return null;
  }
  return i18n.t('alarms.ownZoneTime', {
    time: isSameDay
      ? alarmZoneTime
      : i18n.t('alarms.dayAndTime', {
          day: formatDateKey(alarmZoneDateKey, 'weekday'),
          time: alarmZoneTime,
        }),
    city: getTimeZoneCity(alarm.timeZone),
  });
}
