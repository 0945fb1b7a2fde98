import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ClockTime } from '../../../components/ClockTime';
import { GradientFill } from '../../../components/GradientFill';
import { MINUTE_MS } from '../../../constants/time';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getFireTime } from '../../../domain/alarms/record';
import { describeLink } from '../../../domain/links/description';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { getDateKey } from '../../../utils/zonedTime';
import { formatAlarmZoneTime } from '../alarmZoneTime';
import { formatStartLabel } from '../rowText';
import { OpenButton } from './AlarmActionButtons';
import { AlarmSummaryButton } from './AlarmSummaryButton';
import { CountdownLabel } from './CountdownLabels';

const GRADIENT_COLORS = ['alertMiddle', 'forest'];

export function NextAlarmCard({ alarm, status, todayKey, onEdit, onDelete }) {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat();
  const isOpenInCorner = !useHasLargeText();
  const fireTime = getFireTime(alarm);
  const dateKey = getDateKey(fireTime, timeFormat.timeZone);
  const startLabel = formatStartLabel(alarm, MINUTE_MS, timeFormat);
  const lines = [
    [
      dateKey !== todayKey && timeFormat.formatRelativeDay(dateKey, todayKey),
      startLabel,
      alarm.link && describeLink(alarm.link).label,
    ],
    [formatAlarmZoneTime(alarm, timeFormat)],
    [t(`common.sources.${alarm.source}`), t(`alarms.states.${status}`)],
  ].map(parts => parts.filter(Boolean).join(' · '));

  return (
    <View className="overflow-hidden rounded-card bg-alert-middle">
      <GradientFill isDiagonal colors={GRADIENT_COLORS} />
      <AlarmSummaryButton
        {...{ alarm, status, startLabel, todayKey, onEdit, onDelete }}
        className="px-4 pb-4 pt-3"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 pb-1">
          <ClockTime timestamp={fireTime} size="hero" color="white" />
          <View className="rounded-full bg-accent px-3 py-1">
            <CountdownLabel
              timestamp={fireTime}
              todayKey={todayKey}
              size="label"
              weight="bold"
              color="onAccent"
            />
          </View>
        </View>
        <AppText size="headline" weight="bold" color="white" numberOfLines={2}>
          {alarm.title}
        </AppText>
        <View className={`pt-1 ${alarm.link && isOpenInCorner ? 'pe-28' : ''}`}>
          {lines.filter(Boolean).map(line => (
            <AppText key={line} size="label" color="alertTextSecondary" numberOfLines={2}>
              {line}
            </AppText>
          ))}
        </View>
      </AlarmSummaryButton>
      <OpenButton
        alarm={alarm}
        variant="whiteOnDark"
        size="compact"
        className={isOpenInCorner ? 'absolute bottom-4 end-4' : 'mx-4 mb-4'}
      />
    </View>
  );
}
