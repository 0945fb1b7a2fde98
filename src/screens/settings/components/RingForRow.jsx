import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { formatCalendarTitle, formatRingChoice } from '../calendarFormat';

/** A choice that does not fit beside the title wraps below it, where a ListRow would truncate it. */
export function RingForRow({ calendar, onPress }) {
  const { t } = useTranslation();
  const choice = formatRingChoice(calendar);
  return (
    <PressableSurface
      accessibilityLabel={t('sync.ringFor.label', { title: formatCalendarTitle(calendar), choice })}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-2.5 ps-12"
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText size="row" weight="medium">
          {t('sync.ringFor.title')}
        </AppText>
        <AppText size="label" color="textSecondary" className="shrink">
          {choice}
        </AppText>
      </View>
      <Icon icon={faChevronRight} size={12} color="textMuted" />
    </PressableSurface>
  );
}
