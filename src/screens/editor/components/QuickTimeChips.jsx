import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClockValue } from '../../../context/ClockContext';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { DELAY_PRESET_MINUTES, setDayOffset, setDelay } from '../../../domain/editor/formTime';
import { addDaysToDateKey, getDateKey } from '../../../utils/zonedTime';
import { GridChip } from '../../../components/GridChip';

const DAY_LABEL_KEYS = ['common.today', 'common.tomorrow'];

export function QuickTimeChips({ time, onUpdateTime }) {
  const { t } = useTranslation();
  const columnCount = useIsCompactLayout() ? 2 : 4;
  const todayKey = useClockValue(now => getDateKey(now, time.timeZone));

  return (
    <View className="flex-row flex-wrap gap-2">
      {DELAY_PRESET_MINUTES.map(minutes => (
        <GridChip
          key={minutes}
          label={t(`editor.delays.${minutes}`)}
          isSelected={time.delayMinutes === minutes}
          columnCount={columnCount}
          onPress={() => onUpdateTime((current, now) => setDelay(current, minutes, now))}
        />
      ))}
      {DAY_LABEL_KEYS.map((labelKey, dayOffset) => (
        <GridChip
          key={labelKey}
          label={t(labelKey)}
          isSelected={
            !time.delayMinutes && time.wallClock.dateKey === addDaysToDateKey(todayKey, dayOffset)
          }
          columnCount={columnCount}
          onPress={() => onUpdateTime((current, now) => setDayOffset(current, dayOffset, now))}
        />
      ))}
    </View>
  );
}
