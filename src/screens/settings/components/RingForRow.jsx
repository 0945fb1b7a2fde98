import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { formatCalendarTitle, formatRingChoice } from '../calendarFormat';

export function RingForRow({ calendar, onPress }) {
  const { t } = useTranslation();
  const choice = formatRingChoice(calendar);
  return (
    <ListRow
      leading={<View className="w-9" />}
      title={t('sync.ringFor.title')}
      value={choice}
      accessibilityLabel={t('sync.ringFor.label', { title: formatCalendarTitle(calendar), choice })}
      onPress={onPress}
    />
  );
}
