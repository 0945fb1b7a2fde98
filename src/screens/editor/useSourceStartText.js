import { useTranslation } from 'react-i18next';
import { useTimeFormat, useTodayKey } from '../../context/TimeFormatContext';
import { isDateKey } from '../../utils/zonedTime';

export function useSourceStartText({ startAt }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatRelativeDay } = useTimeFormat();
  const todayKey = useTodayKey();
  return isDateKey(startAt)
    ? t('editor.source.allDay', { day: formatRelativeDay(startAt, todayKey) })
    : formatDayAndTime(Date.parse(startAt), todayKey);
}
