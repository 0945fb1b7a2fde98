import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { PressableSurface } from '../PressableSurface';
import { LIMITED_FONT_SCALE } from '../../constants/designTokens';
import { useConventions } from '../../context/ConventionsContext';
import { useTimeFormat } from '../../context/TimeFormatContext';
import { getFirstWeekday } from '../../localization/firstWeekday';
import { addDaysToDateKey } from '../../utils/zonedTime';
import { getMonth, listWeeks } from './calendarMonths';

const REFERENCE_SUNDAY = '2023-01-01';
const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

function WeekdayHeader({ firstDay }) {
  const { formatDateKey } = useTimeFormat();
  const { weekdayColumnStyle } = useConventions();
  return (
    <View aria-hidden className="flex-row py-1">
      {WEEKDAY_INDEXES.map(index => (
        <AppText
          key={index}
          size="caption"
          weight="medium"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className="flex-1 text-center"
        >
          {formatDateKey(addDaysToDateKey(REFERENCE_SUNDAY, firstDay + index), weekdayColumnStyle)}
        </AppText>
      ))}
    </View>
  );
}

function getDayAppearance({ isSelected, isToday }) {
  if (isSelected) {
    return { background: 'bg-primary', color: 'onPrimary', weight: 'bold' };
  }
  return isToday
    ? { background: 'bg-primary-tint', color: 'primary', weight: 'bold' }
    : { background: 'bg-transparent', color: 'text', weight: 'medium' };
}

function DayCell({ dateKey, selectedDateKey, todayKey, minDateKey, maxDateKey, onSelect }) {
  const { t } = useTranslation();
  const { formatDateKey } = useTimeFormat();
  const isSelected = dateKey === selectedDateKey;
  const isToday = dateKey === todayKey;
  const isDisabled = dateKey < minDateKey || dateKey > maxDateKey;
  const { background, color, weight } = getDayAppearance({ isSelected, isToday });
  const date = formatDateKey(dateKey, 'fullDay');

  return (
    <PressableSurface
      accessibilityLabel={isToday ? t('editor.date.today', { date }) : date}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onSelect(dateKey)}
      className={`h-12 w-full items-center justify-center ${isDisabled ? 'opacity-30' : ''}`}
    >
      <View className={`h-9 w-9 items-center justify-center rounded-full ${background}`}>
        <AppText weight={weight} color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {Number(dateKey.slice(8))}
        </AppText>
      </View>
    </PressableSurface>
  );
}

/** The days of `month`. Those from `minDateKey` to `maxDateKey` can be selected. */
export function MonthGrid({ month, ...dayState }) {
  const { languageTag } = useTimeFormat();
  const firstDay = getFirstWeekday(languageTag);
  return (
    <View>
      <WeekdayHeader firstDay={firstDay} />
      {listWeeks(month, firstDay).map(week => (
        <View key={week[0]} className="flex-row">
          {week.map(dateKey => (
            <View key={dateKey} className="flex-1">
              {getMonth(dateKey) === month && <DayCell dateKey={dateKey} {...dayState} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
