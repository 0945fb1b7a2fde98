import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { DAY_MINUTES, MINUTE_MS } from '../../../constants/time';
import { useClockValue } from '../../../context/ClockContext';
import { listTimingOptions } from '../../../domain/editor/form';
import { EVENING_BEFORE, isFixedTiming } from '../../../domain/events/timings';
import { formatTimeSpan } from '../../../utils/timeSpanFormat';
import { useFormTimeText } from '../useFormTimeText';

const COMMON_TIMINGS = [0, -10, -60, EVENING_BEFORE];
const MINUTES_BY_UNIT = { weeks: 7 * DAY_MINUTES, days: DAY_MINUTES, hours: 60 };

function formatOffset(minutes, t) {
  const unit = Object.keys(MINUTES_BY_UNIT).find(name => minutes % MINUTES_BY_UNIT[name] === 0);
  return unit
    ? t(`editor.ring.${unit}`, { count: minutes / MINUTES_BY_UNIT[unit] })
    : formatTimeSpan(minutes * MINUTE_MS);
}

/** "Ring" as a multiple choice: the common and the selected timings, and the others on request. */
export function TimingChips({ schedule, onToggle }) {
  const { t } = useTranslation();
  const formatFormTime = useFormTimeText();
  const [isExpanded, setIsExpanded] = useState(false);
  // A chip that was selected on opening stays when it is turned off, so that it can be turned on.
  const [initialTimings] = useState(schedule.timings);
  const nextMinute = useClockValue(now => Math.ceil(now / MINUTE_MS) * MINUTE_MS);
  const options = useMemo(() => listTimingOptions(schedule, nextMinute), [schedule, nextMinute]);
  const visibleOptions = options.filter(
    ({ timing, isSelected }) =>
      isExpanded || isSelected || [...COMMON_TIMINGS, ...initialTimings].includes(timing),
  );

  function getLabels({ timing, fireAt }) {
    if (timing === 0) {
      return { label: t(schedule.source ? 'editor.ring.atStart' : 'editor.ring.atThisTime') };
    }
    if (timing === EVENING_BEFORE) {
      return { label: t('editor.ring.eveningBefore') };
    }
    if (isFixedTiming(timing)) {
      return { label: formatFormTime({ fireAt, timeZone: schedule.time.timeZone }) };
    }
    const span = formatOffset(Math.abs(timing), t);
    return timing < 0
      ? { label: span, accessibilityLabel: t('editor.ring.before', { span }) }
      : { label: t('editor.ring.after', { span }) };
  }

  return (
    <View role="group" aria-label={t('editor.ring.title')} className="flex-row flex-wrap gap-2">
      {visibleOptions.map(option => (
        <Chip
          key={option.timing}
          role="checkbox"
          icon={option.isSelected ? faCheck : undefined}
          isSelected={option.isSelected}
          disabled={option.isDisabled}
          className={`max-w-full ${option.isDisabled ? 'opacity-40' : ''}`}
          onPress={() => onToggle(option.timing)}
          {...getLabels(option)}
        />
      ))}
      {visibleOptions.length < options.length && (
        <Chip
          label={t('editor.ring.more')}
          accessibilityLabel={t('editor.ring.moreLabel')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
