import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { useTodayKey } from '../../context/TimeFormatContext';
import { useTabBarPadding } from '../../hooks/useBottomPadding';
import { usePalette } from '../../hooks/usePalette';
import { OVERDUE_GROUP } from '../../domain/import/rows';
import {
  selectImportList,
  selectImportRows,
  selectIsImportRefreshing,
} from '../../store/import/selectors';
import {
  importListHidden,
  importListShown,
  importRefreshRequested,
} from '../../store/import/slice';
import { GroupHeading } from './components/GroupHeading';
import { ImportHeader } from './components/ImportHeader';
import { ImportPlaceholder } from './components/ImportPlaceholder';
import { ImportRow } from './components/ImportRow';
import { LaterEventsButton } from './components/LaterEventsButton';

const INITIAL_ROW_COUNT = 12;
const MOUNTED_SCREEN_COUNT = 7;

export function ImportScreen() {
  const dispatch = useDispatch();
  const palette = usePalette();
  const todayKey = useTodayKey();
  const paddingBottom = useTabBarPadding();
  const [source, setSource] = useState('calendar');
  const { status, pageCount } = useSelector(state => selectImportList(state, source));
  const rows = useSelector(state => selectImportRows(state, source));
  const isRefreshing = useSelector(selectIsImportRefreshing);
  const hasRows = rows.length > 0;

  const listRef = useRef(null);
  useScrollToTop(listRef);

  useFocusEffect(
    useCallback(() => {
      dispatch(importListShown(source));
      return () => dispatch(importListHidden());
    }, [dispatch, source]),
  );

  const renderRow = useCallback(
    ({ item: { group, item, isFirst, isLast } }) =>
      item ? (
        <ImportRow
          item={item}
          isFirst={isFirst}
          isLast={isLast}
          isOverdue={group === OVERDUE_GROUP}
        />
      ) : (
        <GroupHeading group={group} todayKey={todayKey} />
      ),
    [todayKey],
  );

  return (
    <Screen>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        contentContainerStyle={{ paddingBottom }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => dispatch(importRefreshRequested())}
            tintColor={palette.primary}
            colors={[palette.primary]}
            progressBackgroundColor={palette.card}
          />
        }
        ListHeaderComponent={
          <ImportHeader
            source={source}
            onSourceChange={setSource}
            pageCount={pageCount}
            todayKey={todayKey}
            isStale={hasRows && status === 'failed'}
          />
        }
        ListEmptyComponent={
          <ImportPlaceholder source={source} status={status} pageCount={pageCount} />
        }
        ListFooterComponent={
          hasRows && pageCount > 0 ? (
            <View className="px-5 pt-1">
              <LaterEventsButton pageCount={pageCount} />
            </View>
          ) : null
        }
      />
    </Screen>
  );
}
