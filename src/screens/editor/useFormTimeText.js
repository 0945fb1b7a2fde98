import { useTranslation } from 'react-i18next';
import { useTimeFormat, useTodayKey } from '../../context/TimeFormatContext';
import { getTimeZoneCity } from '../../domain/timeZones/cityName';
import { addDaysToDateKey, getDateKey } from '../../utils/zonedTime';

/** Returns a formatter of `{ fireAt, timeZone }` as 'Mon 18 Jan, 09:30', with a foreign zone's city. */
export function useFormTimeText() {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const todayKey = useTodayKey();

  function formatDay(dateKey, isDeviceZone) {
    const isNear = dateKey === todayKey || dateKey === addDaysToDateKey(todayKey, 1);
    if (isNear && isDeviceZone) {
      return format.formatRelativeDay(dateKey, todayKey);
    }
    const isThisYear = dateKey.slice(0, 4) === todayKey.slice(0, 4);
    return format.formatDateKey(dateKey, isThisYear ? 'shortDayWithWeekday' : 'dayWithYear');
  }

  return function formatFormTime({ fireAt, timeZone }) {
    const isDeviceZone = timeZone === format.timeZone;
    const time = t('common.dayAndTime', {
      day: formatDay(getDateKey(fireAt, timeZone), isDeviceZone),
      time: format.formatClockTime(fireAt, timeZone),
    });
    return isDeviceZone ? time : t('editor.zone.time', { time, city: getTimeZoneCity(timeZone) });
  };
}
