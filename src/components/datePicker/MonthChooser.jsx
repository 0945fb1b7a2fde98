import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '../SectionHeading';
import { useTimeFormat } from '../../context/TimeFormatContext';
import { addMonths, getYearsInRange, setYear } from './calendarMonths';
import { GridChip } from '../GridChip';

const MONTH_INDEXES = Array.from({ length: 12 }, (_, index) => index);

function ChoiceGroup({ label, children }) {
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
      <ChoiceGroup label={t('editor.date.year')}>
        {getYearsInRange(minMonth, maxMonth).map(year => (
          <GridChip
            key={year}
            role="radio"
            label={year}
            isSelected={month.startsWith(year)}
            columnCount={3}
            onPress={() => onSelectYear(setYear(month, year))}
          />
        ))}
      </ChoiceGroup>
      <SectionHeading title={t('editor.date.month')} />
      <ChoiceGroup label={t('editor.date.month')}>
        {MONTH_INDEXES.map(index => addMonths(january, index)).map(option => (
          <GridChip
            key={option}
            role="radio"
            label={formatDateKey(option, 'monthName')}
            isSelected={option === month}
            disabled={option < minMonth || option > maxMonth}
            columnCount={4}
            onPress={() => onSelectMonth(option)}
          />
        ))}
      </ChoiceGroup>
    </View>
  );
}
