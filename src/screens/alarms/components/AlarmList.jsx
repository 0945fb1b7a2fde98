import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { TouchDelay } from '../../../components/TouchDelay';
import { useTimeFormat, useTodayKey } from '../../../context/TimeFormatContext';
import { useTabBarPadding } from '../../../hooks/useBottomPadding';
import { useChangeCount } from '../../../hooks/useChangeCount';
import { selectRingingAlerts } from '../../../store/alert/selectors';
import { buildListItems, getResponseRowsKey } from '../listItems';
import { selectListSections } from '../selectors';
import { useClockSelector } from '../useClockSelector';
import { useExpandedSections } from '../useExpandedSections';
import { AlarmListHeader } from './AlarmListHeader';
import { AlarmListItem } from './AlarmListItem';
import { StickyDayHeading } from './ListHeadings';
import { ListPlaceholder } from './ListPlaceholder';
import { RingingBar } from './RingingBar';

// These items stay mounted. The others mount and unmount in batches with scrolling, and do not fade.
const INITIAL_ITEM_COUNT = 14;
// Beyond this scroll offset in dp, the buttons of the first ringing card are off screen.
const RINGING_BAR_MIN_OFFSET = 220;
// The sticky heading hides about half a row, and must not name the day of a row that it hides.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

/** A day's heading that is itself the top item needs no copy above it. */
const getStickyDateKey = item => (item?.type === 'dayHeading' ? undefined : item?.dateKey);

export function AlarmList({ onEdit, onDelete }) {
  const sections = useClockSelector(selectListSections);
  const [firstRingingAlarm] = useSelector(selectRingingAlerts);
  // Such a change moves another control to the position at which the user is about to tap.
  const layoutChangeCount = useChangeCount(useMemo(() => getResponseRowsKey(sections), [sections]));
  const { timeZone } = useTimeFormat();
  const todayKey = useTodayKey();
  const paddingBottom = useTabBarPadding();
  const { isMissedExpanded, isUpcomingExpanded, isPastExpanded, toggles } =
    useExpandedSections(sections);
  const [isScrolledDown, setIsScrolledDown] = useState(false);
  const [topDateKey, setTopDateKey] = useState();
  const trackTopItem = useCallback(
    ({ viewableItems }) => setTopDateKey(getStickyDateKey(viewableItems[0]?.item)),
    [],
  );
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const items = useMemo(
    () =>
      buildListItems(sections, {
        isMissedExpanded,
        isUpcomingExpanded,
        isPastExpanded,
        timeZone,
        todayKey,
      }),
    [sections, isMissedExpanded, isUpcomingExpanded, isPastExpanded, timeZone, todayKey],
  );

  const contentStyle = { flexGrow: 1, paddingBottom };

  return (
    <TouchDelay changeCount={layoutChangeCount} className="flex-1">
      <Animated.FlatList
        ref={listRef}
        testID="alarm-list"
        data={items}
        renderItem={({ item: { key, ...item }, index }) => (
          <AlarmListItem
            {...item}
            shouldFade={index < INITIAL_ITEM_COUNT}
            todayKey={todayKey}
            toggles={toggles}
            onEdit={onEdit}
            onDelete={onDelete}
          />
        )}
        ListHeaderComponent={
          <AlarmListHeader
            todayKey={todayKey}
            showsNotices={sections.ringing.length === 0}
            hasPast={sections.past.length > 0}
            isShowingPast={!isUpcomingExpanded}
            onTogglePast={toggles.toggleUpcoming}
          />
        }
        ListEmptyComponent={<ListPlaceholder />}
        initialNumToRender={INITIAL_ITEM_COUNT}
        maxToRenderPerBatch={8}
        windowSize={3}
        // Android's default detaches rows natively while Reanimated still animates them.
        removeClippedSubviews={false}
        itemLayoutAnimation={LinearTransition}
        skipEnteringExitingAnimations
        contentContainerStyle={contentStyle}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackTopItem}
        onScroll={({ nativeEvent }) =>
          setIsScrolledDown(nativeEvent.contentOffset.y > RINGING_BAR_MIN_OFFSET)
        }
      />
      {topDateKey && <StickyDayHeading dateKey={topDateKey} todayKey={todayKey} />}
      {firstRingingAlarm && isScrolledDown && (
        <RingingBar alarm={firstRingingAlarm} className="absolute inset-x-3 top-0" />
      )}
    </TouchDelay>
  );
}
