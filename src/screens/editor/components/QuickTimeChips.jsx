import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useClockValue } from '../../../context/ClockContext';
import { useIsCompactLayout } from '../../../context/useIsCompactLayout';
import { DELAY_PRESET_MINUTES, setDayOffset, setDelay } from '../../../domain/formTime';
import { addDaysToDateKey, getDateKey } from '../../../utils/zonedTime';

const DAY_LABEL_KEYS = ['common.today', 'common.tomorrow'];

export function QuickTimeChips({ time, onUpdateTime }) {
  const { t } = useTranslation();
  const chipClass = useIsCompactLayout() ? 'min-w-32 grow' : 'grow';
  const todayKey = useClockValue(now => getDateKey(now, time.timeZone));

  return (
    <View className="flex-row flex-wrap gap-2">
      {DELAY_PRESET_MINUTES.map(minutes => (
        <Chip
          key={minutes}
          label={t(`editor.delays.${minutes}`)}
          isSelected={time.delayMinutes === minutes}
          className={chipClass}
          onPress={() => onUpdateTime((current, now) => setDelay(current, minutes, now))}
        />
      ))}
      {DAY_LABEL_KEYS.map((labelKey, dayOffset) => (
        <Chip
          key={labelKey}
          label={t(labelKey)}
          isSelected={
            !time.delayMinutes && time.wallClock.dateKey === addDaysToDateKey(todayKey, dayOffset)
          }
          className={chipClass}
          onPress={() => onUpdateTime((current, now) => setDayOffset(current, dayOffset, now))}
        />
      ))}
    </View>
  );
}
