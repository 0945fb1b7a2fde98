import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { useTimeFormat } from '../../../context/TimeFormatContext';

export function DayHeading({ dateKey, todayKey }) {
  const { formatRelativeDay } = useTimeFormat();
  return (
    <AppText role="heading" size="headline" weight="bold" className="px-1 pb-2 pt-1">
      {formatRelativeDay(dateKey, todayKey)}
    </AppText>
  );
}

function TitleWithCount({ title, count, role }) {
  return (
    <>
      <AppText
        role={role}
        size="caption"
        weight="bold"
        color="textSecondary"
        className="uppercase tracking-heading"
      >
        {title}
      </AppText>
      {count > 0 && (
        <View className="rounded-full bg-border px-2 py-0.5">
          <AppText size="caption" weight="bold" color="textSecondary">
            {count}
          </AppText>
        </View>
      )}
      <Divider className="flex-1" />
    </>
  );
}

export function UpcomingHeading({ count }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-1 pb-2.5 pt-2">
      <TitleWithCount role="heading" title={t('alarms.sections.upcoming')} count={count} />
    </View>
  );
}

export function PastHeading({ count, isExpanded, onToggle }) {
  const { t } = useTranslation();
  return (
    <PressableSurface
      accessibilityLabel={t('alarms.pastSummary', { count })}
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="min-h-12 flex-row items-center gap-2 px-1"
    >
      <TitleWithCount title={t('alarms.sections.past')} count={count} />
      <Icon icon={isExpanded ? faChevronUp : faChevronDown} size={13} color="textSecondary" />
    </PressableSurface>
  );
}
