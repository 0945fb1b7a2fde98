import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TabHeader } from '../../../components/TabHeader';
import { CALENDAR_WINDOW_DAYS } from '../../../constants/limits';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getLastDayOffset } from '../../../domain/import/items';
import { addDaysToDateKey } from '../../../utils/zonedTime';
import { ImportNotices } from './ImportNotices';

const SOURCES = ['calendar', 'reminder'];

export function ImportHeader({ source, onSourceChange, pageCount, todayKey, isStale }) {
  const { t } = useTranslation();
  const { formatDateKey } = useTimeFormat();

  function formatSubtitle() {
    if (pageCount <= 1) {
      return t(`import.${source}.subtitle`, { days: CALENDAR_WINDOW_DAYS });
    }
    const lastDateKey = addDaysToDateKey(todayKey, getLastDayOffset(pageCount - 1));
    return t('import.subtitleUntil', { date: formatDateKey(lastDateKey, 'dayWithYear') });
  }

  return (
    <View className="px-5 pb-4">
      <TabHeader title={t('import.title')} subtitle={formatSubtitle()} />
      <SegmentedControl
        options={SOURCES.map(value => ({ value, label: t(`import.${value}.segment`) }))}
        value={source}
        onChange={onSourceChange}
      />
      <ImportNotices source={source} isStale={isStale} />
    </View>
  );
}
