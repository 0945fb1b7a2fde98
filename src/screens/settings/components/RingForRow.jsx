import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { useHasRoomForIcons } from '../../../hooks/useHasRoomForIcons';
import { formatCalendarTitle, formatRingChoice } from '../calendarFormat';

/** Aligned with the title of its calendar's row. A choice that does not fit wraps below the title. */
export function RingForRow({ calendar, onPress }) {
  const { t } = useTranslation();
  const choice = formatRingChoice(calendar);
  const indentClass = useHasRoomForIcons() ? 'ps-12' : '';
  return (
    <PressableSurface
      accessibilityLabel={t('sync.ringFor.label', { title: formatCalendarTitle(calendar), choice })}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 py-2.5 ${indentClass}`}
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
