import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { FieldError } from '../../../components/FieldError';
import { ListRow } from '../../../components/ListRow';
import { PressableSurface } from '../../../components/PressableSurface';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { setTimeZone, setWallClock } from '../../../domain/editor/formTime';
import { getTimeZoneCity } from '../../../domain/timeZones/search';
import { DatePicker } from '../../../components/datePicker/DatePicker';
import { RingStatus } from './RingStatus';
import { TimeNotes } from './TimeNotes';
import { TimeWheel } from './TimeWheel';
import { TimeZoneList } from './TimeZoneList';

export const TimeCard = memo(function MemoizedTimeCard({
  time,
  isTimeChanged,
  error,
  onUpdateTime,
  ref,
}) {
  const { t } = useTranslation();
  const { formatDateKey } = useTimeFormat();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const { dateKey, hour, minute } = time.wallClock;
  const city = getTimeZoneCity(time.timeZone);

  function openSheet(sheet) {
    Keyboard.dismiss();
    setVisibleSheet(sheet);
  }

  function closeSheet() {
    setVisibleSheet(null);
  }

  const changeWallClock = useCallback(
    changes => onUpdateTime((current, now) => setWallClock(current, changes, now)),
    [onUpdateTime],
  );

  function selectDate(selectedDateKey) {
    changeWallClock({ dateKey: selectedDateKey });
    closeSheet();
  }

  function selectTimeZone(timeZone) {
    onUpdateTime((current, now) => setTimeZone(current, timeZone, now));
    closeSheet();
  }

  return (
    <Card hasRows ref={ref}>
      <ListRow
        icon={faCalendar}
        title={formatDateKey(dateKey)}
        value={dateKey.slice(0, 4)}
        accessibilityLabel={t('editor.date.row', { date: formatDateKey(dateKey, 'dayWithYear') })}
        onPress={() => openSheet('date')}
      />
      <Divider className="mb-1" />
      <TimeWheel hour={hour} minute={minute} onChange={changeWallClock} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1 py-1">
          {error ? (
            <FieldError message={error} />
          ) : (
            <RingStatus fireAt={time.fireAt} isTimeChanged={isTimeChanged} />
          )}
        </View>
        <PressableSurface
          accessibilityLabel={t('editor.zone.row', { city })}
          onPress={() => openSheet('timeZone')}
          className="min-h-12 max-w-value justify-center"
        >
          <Badge icon={faGlobe} label={city} />
        </PressableSurface>
      </View>
      <TimeNotes time={time} />
      <BottomSheet
        isVisible={visibleSheet === 'date'}
        title={t('editor.date.sheetTitle')}
        onClose={closeSheet}
      >
        <DatePicker
          selectedDateKey={time.wallClock.dateKey}
          timeZone={time.timeZone}
          onSelect={selectDate}
        />
      </BottomSheet>
      <BottomSheet
        isTall
        isScrollable={false}
        isVisible={visibleSheet === 'timeZone'}
        title={t('editor.zone.sheetTitle')}
        onClose={closeSheet}
      >
        <TimeZoneList time={time} onSelect={selectTimeZone} />
      </BottomSheet>
    </Card>
  );
});
