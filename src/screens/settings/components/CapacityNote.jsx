import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { selectSetUntil } from '../../../store/calendars/selectors';
import { getDateKey } from '../../../utils/zonedTime';

export function CapacityNote() {
  const { t } = useTranslation();
  const { timeZone, formatDateKey } = useTimeFormat();
  const setUntil = useSelector(selectSetUntil);
  return setUntil ? (
    <AppText size="label" color="textSecondary" className="px-1 pt-3">
      {t('sync.capacity', { date: formatDateKey(getDateKey(setUntil, timeZone)) })}
    </AppText>
  ) : null;
}
