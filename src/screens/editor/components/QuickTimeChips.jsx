import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClockValue } from '../../../context/ClockContext';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { addDaysToDateKey, getDateKey } from '../../../utils/zonedTime';
import { GridChip } from '../../../components/GridChip';

// Taps add up, so each chip is selected while it accounts for a part of the delay.
const DELAY_CHIPS = [
  { minutes: 15, isPartOf: delayMinutes => delayMinutes % 60 > 0 },
  { minutes: 60, isPartOf: delayMinutes => delayMinutes >= 60 },
];
const DAY_LABEL_KEYS = ['common.today', 'common.tomorrow'];

export const QuickTimeChips = memo(function MemoizedQuickTimeChips({ time, actions }) {
  const { t } = useTranslation();
  const columnCount = useIsCompactLayout() ? 2 : 4;
  const todayKey = useClockValue(now => getDateKey(now, time.timeZone));
  const { delayMinutes = 0, wallClock } = time;

  return (
    <View className="flex-row flex-wrap gap-2">
      {DELAY_CHIPS.map(({ minutes, isPartOf }) => (
        <GridChip
          key={minutes}
          label={t(`editor.delays.${minutes}`)}
          accessibilityHint={t('editor.delayHint')}
          isSelected={isPartOf(delayMinutes)}
          columnCount={columnCount}
          onPress={() => actions.pickDelay(minutes)}
        />
      ))}
      {DAY_LABEL_KEYS.map((labelKey, dayOffset) => {
        const dateKey = addDaysToDateKey(todayKey, dayOffset);
        return (
          <GridChip
            key={labelKey}
            label={t(labelKey)}
            isSelected={delayMinutes === 0 && wallClock.dateKey === dateKey}
            columnCount={columnCount}
            onPress={() => actions.pickDate(dateKey)}
          />
        );
      })}
    </View>
  );
});
