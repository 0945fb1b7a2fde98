import { useMemo, useState } from 'react';
import { PanResponder, View } from 'react-native';
import { SPACING } from '../../constants/designTokens';
import { useClock } from '../../context/ClockContext';
import { useConventions } from '../../context/ConventionsContext';
import { getLatestFireTime } from '../../domain/alarms/validation';
import { getDateKey } from '../../utils/zonedTime';
import { addMonths, clampMonth, getMonth } from './calendarMonths';
import { MonthChooser } from './MonthChooser';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

// The height of the weekday header and six weeks, so that every month gives the sheet one height.
const BODY_STYLE = { minHeight: SPACING[6] + 6 * SPACING[12] };
const SWIPE_DISTANCE = SPACING[8];

/** Offers the days from `minDateKey`, by default today in `timeZone`, to the furthest alarm time. */
export function DatePicker({ selectedDateKey, minDateKey, timeZone, onSelect }) {
  const now = useClock().getTime();
  const todayKey = getDateKey(now, timeZone);
  const maxDateKey = getDateKey(getLatestFireTime(now), timeZone);
  const range = { minMonth: getMonth(todayKey), maxMonth: getMonth(maxDateKey) };
  const [requestedMonth, setRequestedMonth] = useState(
    getMonth(selectedDateKey ?? minDateKey ?? todayKey),
  );
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const month = clampMonth(requestedMonth, range.minMonth, range.maxMonth);

  const nextMonthSwipeSign = useConventions().direction === 'rtl' ? 1 : -1;
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(dy)),
        onPanResponderRelease: (_, { dx }) =>
          setRequestedMonth(addMonths(month, nextMonthSwipeSign * Math.sign(dx))),
      }),
    [month, nextMonthSwipeSign],
  );

  function selectMonth(selectedMonth) {
    setRequestedMonth(selectedMonth);
    setIsChoosingMonth(false);
  }

  return (
    <>
      <MonthHeader
        month={month}
        {...range}
        isExpanded={isChoosingMonth}
        onToggle={() => setIsChoosingMonth(!isChoosingMonth)}
        onStep={monthCount => setRequestedMonth(addMonths(month, monthCount))}
      />
      <View style={BODY_STYLE} {...panHandlers}>
        {isChoosingMonth ? (
          <MonthChooser
            month={month}
            {...range}
            onSelectYear={setRequestedMonth}
            onSelectMonth={selectMonth}
          />
        ) : (
          <MonthGrid
            month={month}
            selectedDateKey={selectedDateKey}
            todayKey={todayKey}
            minDateKey={minDateKey ?? todayKey}
            maxDateKey={maxDateKey}
            onSelect={onSelect}
          />
        )}
      </View>
    </>
  );
}
