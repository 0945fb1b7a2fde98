import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SectionHeading } from '../../../components/SectionHeading';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { addMonths, getYearsInRange, setYear } from '../calendarMonths';

const MONTH_INDEXES = Array.from({ length: 12 }, (_, index) => index);

function ChipGrid({ label, children }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}

/** `month`, `minMonth` and `maxMonth` are the date keys of a month's first day. */
export function MonthChooser({ month, minMonth, maxMonth, onSelectYear, onSelectMonth }) {
  const { t } = useTranslation();
  const { formatDateKey } = useTimeFormat();
  const january = `${month.slice(0, 4)}-01-01`;

  return (
    <View className="pt-2">
      <SectionHeading isFirst title={t('editor.date.year')} />
      <ChipGrid label={t('editor.date.year')}>
        {getYearsInRange(minMonth, maxMonth).map(year => (
          <Chip
            key={year}
            role="radio"
            label={year}
            isSelected={month.startsWith(year)}
            className="grow basis-1/4"
            onPress={() => onSelectYear(setYear(month, year))}
          />
        ))}
      </ChipGrid>
      <SectionHeading title={t('editor.date.month')} />
      <ChipGrid label={t('editor.date.month')}>
        {MONTH_INDEXES.map(index => addMonths(january, index)).map(option => {
          const isDisabled = option < minMonth || option > maxMonth;
          return (
            <Chip
              key={option}
              role="radio"
              label={formatDateKey(option, 'monthName')}
              accessibilityLabel={formatDateKey(option, 'month')}
              isSelected={option === month}
              disabled={isDisabled}
              className={`grow basis-1/5 ${isDisabled ? 'opacity-40' : ''}`}
              onPress={() => onSelectMonth(option)}
            />
          );
        })}
      </ChipGrid>
    </View>
  );
}
