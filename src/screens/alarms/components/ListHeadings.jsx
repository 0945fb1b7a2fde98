import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { SectionHeading } from '../../../components/SectionHeading';
import { useTimeFormat } from '../../../context/TimeFormatContext';

/** `section` is a key of `alarms.sections`. */
export function ListHeading({ section }) {
  const { t } = useTranslation();
  const color = section === 'alerting' ? 'dangerText' : undefined;
  return <SectionHeading isFirst title={t(`alarms.sections.${section}`)} color={color} />;
}

export function DayHeading({ dateKey, todayKey }) {
  const { capitalizeDate, formatRelativeDay } = useTimeFormat();
  return (
    <AppText role="heading" size="row" weight="bold" className="px-1 py-1.5">
      {capitalizeDate(formatRelativeDay(dateKey, todayKey, 'fullDay'))}
    </AppText>
  );
}

/**
 * Repeats the heading of the topmost day above the list. A sticky list cell would need an opaque
 * background at every position, which would show as a band on the screen's gradient.
 */
export function StickyDayHeading(headingProps) {
  return (
    <View
      aria-hidden
      testID="sticky-day-heading"
      className="pointer-events-none absolute inset-x-0 top-0 border-b border-card-outline bg-background-top px-5"
    >
      <DayHeading {...headingProps} />
    </View>
  );
}

/** The heading of a section that can collapse. */
export function SectionToggle({ section, count, isExpanded = false, onToggle }) {
  const { t } = useTranslation();
  const textProps = { size: 'caption', weight: 'bold', color: 'textSecondary' };
  return (
    <PressableSurface
      accessibilityLabel={t(`alarms.summaries.${section}`, { count })}
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="min-h-12 flex-row items-center gap-2 px-1"
    >
      <AppText isCapitalized {...textProps}>
        {t(`alarms.sections.${section}`)}
      </AppText>
      <View className="rounded-full bg-border px-2 py-0.5">
        <AppText {...textProps}>{count}</AppText>
      </View>
      <Divider className="flex-1" />
      <Icon icon={isExpanded ? faChevronUp : faChevronDown} size={13} color="textSecondary" />
    </PressableSurface>
  );
}
