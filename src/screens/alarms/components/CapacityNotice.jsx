import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getDateKey } from '../../../utils/zonedTime';
import { selectCapacityEnd } from '../selectors';

function useCapacityText() {
  const { t } = useTranslation();
  const { timeZone, formatDateKey } = useTimeFormat();
  const dateKey = getDateKey(useSelector(selectCapacityEnd), timeZone);
  return {
    title: t('alarms.capacity.title', { date: formatDateKey(dateKey, 'monthDay') }),
    message: t('alarms.capacity.message'),
  };
}

/** The last row of Upcoming. */
export function CapacityRow() {
  const { title, message } = useCapacityText();
  return (
    <View accessible className="gap-0.5 px-4 pb-4">
      <AppText size="label" weight="medium" color="textSecondary" className="text-center">
        {title}
      </AppText>
      <AppText size="caption" color="textMuted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}

/** Replaces the row when the alarms end within the next days. */
export function CapacityBanner() {
  return <Banner icon={faHourglassHalf} className="mb-3" {...useCapacityText()} />;
}
