import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ListRow } from '../../../components/ListRow';
import { usePalette } from '../../../hooks/usePalette';
import { selectCalendarAlarmCount } from '../../../store/calendars/selectors';
import { formatCalendarTitle } from '../calendarFormat';
import { SwitchIndicator } from './SwitchIndicator';

// The alpha channel that turns a calendar's six-digit colour into its tint.
const TINT_ALPHA = '2E';

function CalendarSwatch({ color }) {
  const { textMuted } = usePalette();
  const backgroundColor = color ?? textMuted;
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-tile"
      style={{ backgroundColor: backgroundColor + TINT_ALPHA }}
    >
      <View className="h-4 w-4 rounded-full" style={{ backgroundColor }} />
    </View>
  );
}

export function CalendarRow({ calendar, onToggle }) {
  const { t } = useTranslation();
  const { calendarId, color, enabled, isHidden } = calendar;
  const alarmCount = useSelector(state => selectCalendarAlarmCount(state, calendarId));
  const title = formatCalendarTitle(calendar);

  function getSubtitle() {
    if (isHidden) {
      return t('sync.calendar.hidden');
    }
    if (!enabled) {
      return null;
    }
    return alarmCount > 0
      ? t('sync.calendar.alarmCount', { count: alarmCount })
      : t('sync.calendar.noAlarms');
  }

  return (
    <ListRow
      role="switch"
      aria-checked={enabled}
      leading={<CalendarSwatch color={color} />}
      title={title}
      subtitle={getSubtitle()}
      trailing={<SwitchIndicator isOn={enabled} />}
      onPress={() => onToggle({ calendarId, title, color, enabled: !enabled }, alarmCount)}
    />
  );
}
