import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { DatePicker } from '../../../components/datePicker/DatePicker';
import { ListRow } from '../../../components/ListRow';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { useSheet } from '../useSheet';

export function DateRow({ time, onSelect }) {
  const { t } = useTranslation();
  const { formatDateKey } = useTimeFormat();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const { dateKey } = time.wallClock;

  function selectDate(selectedDateKey) {
    onSelect(selectedDateKey);
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon={faCalendar}
        title={formatDateKey(dateKey)}
        value={dateKey.slice(0, 4)}
        accessibilityLabel={t('editor.date.row', { date: formatDateKey(dateKey, 'dayWithYear') })}
        onPress={openSheet}
      />
      <BottomSheet title={t('editor.date.sheetTitle')} {...sheetProps}>
        <DatePicker selectedDateKey={dateKey} timeZone={time.timeZone} onSelect={selectDate} />
      </BottomSheet>
    </>
  );
}
