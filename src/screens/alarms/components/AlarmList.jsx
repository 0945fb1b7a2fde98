import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { TouchDelay } from '../../../components/TouchDelay';
import { SPACING } from '../../../constants/designTokens';
import { useTimeFormat, useTodayKey } from '../../../context/TimeFormatContext';
import { useTabBarPadding } from '../../../hooks/useBottomPadding';
import {
  selectAlertingAlarms,
  selectPastAlarms,
  selectUpcomingAlarms,
} from '../../../store/alarms/selectors';
import { selectRingingAlerts } from '../../../store/alert/selectors';
import { buildListItems } from '../listItems';
import { useDecreaseCount } from '../useDecreaseCount';
import { AlarmListHeader } from './AlarmListHeader';
import { AlarmListItem } from './AlarmListItem';
import { ListPlaceholder } from './ListPlaceholder';
import { RingingBar } from './RingingBar';

// Beyond this scroll offset in dp, the buttons of the first ringing card are off screen.
const RINGING_BAR_MIN_OFFSET = 220;

export function AlarmList({ onCreate, onImport, onEdit, onDelete }) {
  const alerting = useSelector(selectAlertingAlarms);
  const upcoming = useSelector(selectUpcomingAlarms);
  const past = useSelector(selectPastAlarms);
  const [firstRingingAlarm] = useSelector(selectRingingAlerts);
  // A response moves the next row to the touch position, where a double tap would press it.
  const responseCount = useDecreaseCount(alerting.length);
  const { timeZone } = useTimeFormat();
  const todayKey = useTodayKey();
  const paddingBottom = useTabBarPadding();
  const [isPastExpanded, setIsPastExpanded] = useState(true);
  const [isScrolledDown, setIsScrolledDown] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const items = useMemo(
    () => buildListItems({ alerting, upcoming, past, isPastExpanded, timeZone }),
    [alerting, upcoming, past, isPastExpanded, timeZone],
  );
  const contentStyle = { flexGrow: 1, paddingHorizontal: SPACING[5], paddingBottom };

  return (
    <TouchDelay changeCount={responseCount} className="flex-1">
      <Animated.FlatList
        ref={listRef}
        testID="alarm-list"
        data={items}
        renderItem={({ item }) => (
          <AlarmListItem
            item={item}
            todayKey={todayKey}
            onCreate={onCreate}
            onEdit={onEdit}
            onDelete={onDelete}
            onTogglePast={() => setIsPastExpanded(!isPastExpanded)}
          />
        )}
        ListHeaderComponent={
          <AlarmListHeader todayKey={todayKey} showsNotices={alerting.length === 0} />
        }
        ListEmptyComponent={<ListPlaceholder onCreate={onCreate} onImport={onImport} />}
        initialNumToRender={11}
        maxToRenderPerBatch={6}
        windowSize={3}
        // Android's default detaches rows natively while Reanimated still animates them.
        removeClippedSubviews={false}
        itemLayoutAnimation={LinearTransition}
        skipEnteringExitingAnimations
        contentContainerStyle={contentStyle}
        onScroll={({ nativeEvent }) =>
          setIsScrolledDown(nativeEvent.contentOffset.y > RINGING_BAR_MIN_OFFSET)
        }
      />
      {firstRingingAlarm && isScrolledDown && (
        <RingingBar alarm={firstRingingAlarm} className="absolute inset-x-3 top-0" />
      )}
    </TouchDelay>
  );
}
