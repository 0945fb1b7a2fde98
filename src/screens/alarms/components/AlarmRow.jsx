import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { CardSegment } from '../../../components/CardSegment';
import { ClockTime } from '../../../components/ClockTime';
import { MINUTE_MS } from '../../../constants/time';
import { useConventions } from '../../../context/ConventionsContext';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { getFireTime, isMuted } from '../../../domain/alarms/record';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { selectCalendarColor } from '../../../store/calendars/selectors';
import { formatAlarmZoneTime } from '../alarmZoneTime';
import { formatStartLabel } from '../rowText';
import { AlarmSummaryButton } from './AlarmSummaryButton';
import { CountdownLabel } from './CountdownLabels';
import { RowButtons } from './RowButtons';
import { StatusLine } from './StatusLine';
import { SwipeToDelete } from './SwipeToDelete';

const MIN_SHOWN_LEAD_MS = 5 * MINUTE_MS;
// On a narrower screen the time goes above the title, so that the status stays on one line.
const MIN_TIME_COLUMN_SCREEN_WIDTH = 372;

function CalendarColorBar({ calendarId, isDimmed }) {
  const color = useSelector(state => selectCalendarColor(state, calendarId));
  return color && !isDimmed ? (
    <View className="w-1 self-stretch rounded-full" style={{ backgroundColor: color }} />
  ) : (
    <View className="w-1 self-stretch rounded-full bg-inactive" />
  );
}

/** One row of a card. `type` is 'upcoming', 'past', or 'starting', which shows the event's start. */
export function AlarmRow({ type, alarm, status, todayKey, isFirst, isLast, onEdit, onDelete }) {
  const timeFormat = useTimeFormat();
  const isCompact = useIsCompactLayout(MIN_TIME_COLUMN_SCREEN_WIDTH);
  const hasButtonsBelow = useHasLargeText();
  // '下午 12:45' is wider than '12:45 PM'.
  const periodColumnClass = useConventions().isPeriodFirst ? 'w-20' : 'me-1 w-17';
  const columnClass = timeFormat.uses24HourClock ? 'w-17' : periodColumnClass;
  const timestamp = type === 'starting' ? Date.parse(alarm.sourceStartAt) : getFireTime(alarm);
  const showsStart = type === 'upcoming' && status !== 'eventMoved';
  const startLabel = showsStart ? formatStartLabel(alarm, MIN_SHOWN_LEAD_MS, timeFormat) : null;
  const details = [startLabel, formatAlarmZoneTime(alarm, timeFormat)].filter(Boolean);
  const isDimmed = isMuted(alarm);
  const color = isDimmed ? 'textMuted' : 'text';

  const time = (
    <View className={isCompact ? 'flex-row flex-wrap items-baseline gap-x-2' : columnClass}>
      <ClockTime timestamp={timestamp} size="headline" color={color} periodColor="textSecondary" />
      {!isDimmed && <CountdownLabel isShort timestamp={timestamp} todayKey={todayKey} />}
    </View>
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete isInCard onDelete={() => onDelete(alarm)}>
        <View className={`bg-card px-4 ${hasButtonsBelow ? '' : 'flex-row items-center gap-1'}`}>
          <View className={hasButtonsBelow ? '' : 'flex-1'}>
            <AlarmSummaryButton
              {...{ alarm, status, startLabel, todayKey, onEdit, onDelete }}
              className="flex-row items-center py-3"
            >
              {!isCompact && time}
              <CalendarColorBar calendarId={alarm.sourceCalendarId} isDimmed={isDimmed} />
              <View className="ms-2.5 flex-1 gap-0.5">
                {isCompact && time}
                <AppText size="row" weight="medium" color={color} numberOfLines={2}>
                  {alarm.title}
                </AppText>
                {details.map(detail => (
                  <AppText key={detail} size="caption" color="textSecondary">
                    {detail}
                  </AppText>
                ))}
                <StatusLine alarm={alarm} status={status} />
              </View>
            </AlarmSummaryButton>
          </View>
          <RowButtons
            alarm={alarm}
            status={status}
            isStarting={type === 'starting'}
            className={hasButtonsBelow ? 'pb-3' : 'py-2.5'}
          />
        </View>
      </SwipeToDelete>
    </CardSegment>
  );
}
