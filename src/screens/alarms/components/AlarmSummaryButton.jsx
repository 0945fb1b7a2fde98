import { useTranslation } from 'react-i18next';
import { PressableSurface } from '../../../components/PressableSurface';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getFireTime } from '../../../domain/alarmRecord';
import { describeLink } from '../../../domain/linkDescription';

/**
 * The part of a row that opens the Editor. A screen reader gets one summary, which omits the
 * countdown so that ticks are not announced, and Delete as an action in place of the swipe.
 */
export function AlarmSummaryButton({
  alarm,
  status,
  ownZoneTime,
  todayKey,
  onEdit,
  onDelete,
  ...pressableProps
}) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormat();
  const summaryParts = [
    alarm.title,
    formatDayAndTime(getFireTime(alarm), todayKey),
    ownZoneTime,
    t(`alarms.states.${status}`),
    alarm.source && t(`common.sources.${alarm.source}`),
    alarm.link && describeLink(alarm.link).label,
  ];
  return (
    <PressableSurface
      accessibilityLabel={summaryParts.filter(Boolean).join(', ')}
      accessibilityHint={t('alarms.actions.editHint')}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={() => onDelete(alarm)}
      onPress={() => onEdit(alarm)}
      {...pressableProps}
    />
  );
}
