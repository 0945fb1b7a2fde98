import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../context/TimeFormatContext';
import { getDateKey } from '../../utils/zonedTime';

/** Returns an item's time as one `text`, and as the two lines of the row's time column. */
export function useItemTime({ startAt, isAllDay }, isOverdue) {
  const { t } = useTranslation();
  const { timeZone, formatClockParts, formatClockTime, formatDateKey } = useTimeFormat();
  if (isAllDay) {
    return {
      text: t('import.allDay'),
      firstLine: t('import.allDayFirstLine'),
      secondLine: t('import.allDaySecondLine'),
    };
  }
  const { digits, period } = formatClockParts(startAt);
  const time = formatClockTime(startAt);
  if (isOverdue) {
    // The overdue group has no day heading.
    const day = formatDateKey(getDateKey(startAt, timeZone), 'shortDay');
    return { text: t('common.dayAndTime', { day, time }), firstLine: day, secondLine: time };
  }
  return { text: time, firstLine: digits, secondLine: period };
}
