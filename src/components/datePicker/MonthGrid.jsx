import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { AppText } from '../AppText';
import { PressableSurface } from '../PressableSurface';
import { LIMITED_FONT_SCALE } from '../../constants/designTokens';
import { useConventions } from '../../context/ConventionsContext';
import { useTimeFormat } from '../../context/TimeFormatContext';
import { getFirstWeekday } from '../../localization/firstWeekday';
import { addDaysToDateKey } from '../../utils/zonedTime';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };
const REFERENCE_SUNDAY = '2023-01-01';
const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

// The library takes today from the engine's cached time zone, so DayCell reads this context.
const DayContext = createContext(null);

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

function DayCell({ date: { dateString: dateKey, day } }) {
  const { t } = useTranslation();
  const { formatDateKey } = useTimeFormat();
  const { selectedDateKey, todayKey, minDateKey, maxDateKey, onSelect } = useContext(DayContext);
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
          {day}
        </AppText>
      </View>
    </PressableSurface>
  );
}

/** The days of `month`. Those from `minDateKey` to `maxDateKey` can be selected. */
export function MonthGrid({ month, ...dayState }) {
  const { languageTag } = useTimeFormat();
  return (
    <DayContext value={dayState}>
      <Calendar
        hideExtraDays
        initialDate={month}
        firstDay={getFirstWeekday(languageTag)}
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
      />
    </DayContext>
  );
}
