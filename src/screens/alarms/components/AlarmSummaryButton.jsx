import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableSurface } from '../../../components/PressableSurface';
import { usePressFeedback } from '../../../hooks/usePressFeedback';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getFireTime } from '../../../domain/alarms/record';
import { describeLink } from '../../../domain/links/description';

/**
 * The part of a row that opens the Editor. A screen reader gets one summary, which omits the
 * countdown so that clock ticks are not announced, and Delete as an accessibility action. The button
 * overlays `children`, because the label of a button must repeat all text inside it (WCAG 2.5.3).
 */
export function AlarmSummaryButton({
  alarm,
  status,
  alarmZoneTime,
  todayKey,
  onEdit,
  onDelete,
  className,
  children,
}) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormat();
  const { pressedStyle, pressHandlers } = usePressFeedback();
  const summaryParts = [
    alarm.title,
    formatDayAndTime(getFireTime(alarm), todayKey),
    alarmZoneTime,
    t(`alarms.states.${status}`),
    alarm.source && t(`common.sources.${alarm.source}`),
    alarm.link && describeLink(alarm.link).label,
  ];
  return (
    <View>
      <View aria-hidden className={className} style={pressedStyle}>
        {children}
      </View>
      <PressableSurface
        accessibilityLabel={summaryParts.filter(Boolean).join(', ')}
        accessibilityHint={t('alarms.actions.editHint')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete(alarm)}
        onPress={onEdit}
        className="absolute inset-0 rounded-card"
        {...pressHandlers}
      />
    </View>
  );
}
