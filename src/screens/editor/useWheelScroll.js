import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { SPACING } from '../../constants/designTokens';
import { useIsMotionReduced } from '../../context/ReducedMotionContext';

export const WHEEL_ROW_HEIGHT = SPACING[10];

/**
 * Connects a ScrollView of `rowCount` rows, which repeat `optionCount` options, to `selectedIndex`.
 * `onChange` runs for each row that reaches the centre, so Save always takes the visible value.
 */
export function useWheelScroll({ optionCount, rowCount, selectedIndex, onChange }) {
  const isMotionReduced = useIsMotionReduced();
  const middleCycleStartIndex = Math.floor(rowCount / optionCount / 2) * optionCount;
  const [centerRowIndex, setCenterRowIndex] = useState(middleCycleStartIndex + selectedIndex);
  const [contentOffset] = useState({ x: 0, y: centerRowIndex * WHEEL_ROW_HEIGHT });
  const scrollViewRef = useRef(null);
  // The latest `centerRowIndex`, for the scroll events that arrive before the next render.
  const rowIndexRef = useRef(centerRowIndex);
  // True from the press of a row until the ScrollView reaches that row.
  const isAnimatingRef = useRef(false);

  const scrollToSelectedRow = useCallback((animated = false) => {
    scrollViewRef.current?.scrollTo({ y: rowIndexRef.current * WHEEL_ROW_HEIGHT, animated });
  }, []);

  const selectRow = useCallback(
    rowIndex => {
      if (rowIndex !== rowIndexRef.current) {
        rowIndexRef.current = rowIndex;
        setCenterRowIndex(rowIndex);
        onChange(rowIndex % optionCount);
      }
    },
    [onChange, optionCount],
  );

  const pressRow = useCallback(
    rowIndex => {
      // Scrolling to the current offset sends no event that could reset `isAnimatingRef`.
      isAnimatingRef.current ||= rowIndex !== rowIndexRef.current;
      selectRow(rowIndex);
      scrollToSelectedRow(!isMotionReduced);
    },
    [isMotionReduced, scrollToSelectedRow, selectRow],
  );

  function handleScroll({ nativeEvent }) {
    const { y } = nativeEvent.contentOffset;
    if (isAnimatingRef.current) {
      // The rows that the animation passes are not selected.
      isAnimatingRef.current = Math.abs(y - rowIndexRef.current * WHEEL_ROW_HEIGHT) >= 1;
    } else {
      selectRow(Math.min(Math.max(Math.round(y / WHEEL_ROW_HEIGHT), 0), rowCount - 1));
    }
  }

  function handleDragStart() {
    Keyboard.dismiss();
    isAnimatingRef.current = false;
  }

  // Scrolls to a `selectedIndex` that a chip, another column or an accessibility action has set.
  useEffect(() => {
    if (centerRowIndex % optionCount !== selectedIndex) {
      rowIndexRef.current = middleCycleStartIndex + selectedIndex;
      setCenterRowIndex(rowIndexRef.current);
      scrollToSelectedRow();
    }
  }, [centerRowIndex, middleCycleStartIndex, optionCount, scrollToSelectedRow, selectedIndex]);

  return {
    centerRowIndex,
    pressRow,
    scrollViewProps: {
      ref: scrollViewRef,
      contentOffset,
      onContentSizeChange: () => scrollToSelectedRow(),
      onScroll: handleScroll,
      onScrollBeginDrag: handleDragStart,
    },
  };
}
