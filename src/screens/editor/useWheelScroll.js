import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { MIN_TOUCH_TARGET } from '../../constants/designTokens';
import { useIsMotionReduced } from '../../context/ReducedMotionContext';

export const WHEEL_ROW_HEIGHT = MIN_TOUCH_TARGET;
const SETTLE_DELAY_MS = 150;

/**
 * Connects a ScrollView of `rowCount` rows, which repeat `optionCount` options, to `selectedIndex`.
 * `onChange` runs for each row that reaches the centre, so Save always takes the visible value.
 */
export function useWheelScroll({ optionCount, rowCount, selectedIndex, onChange }) {
  const isMotionReduced = useIsMotionReduced();
  const middleCycleRow = Math.floor(rowCount / optionCount / 2) * optionCount;
  const [centerRow, setCenterRow] = useState(middleCycleRow + selectedIndex);
  const [contentOffset] = useState({ x: 0, y: centerRow * WHEEL_ROW_HEIGHT });
  const scrollViewRef = useRef(null);
  const motion = useRef({ row: centerRow, isDragged: false, isAnimating: false }).current;

  const scrollToRow = useCallback(
    (isAnimated = false) => {
      scrollViewRef.current?.scrollTo({ y: motion.row * WHEEL_ROW_HEIGHT, animated: isAnimated });
    },
    [motion],
  );

  const selectRow = useCallback(
    row => {
      if (row !== motion.row) {
        motion.row = row;
        setCenterRow(row);
        onChange(row % optionCount);
      }
    },
    [motion, onChange, optionCount],
  );

  const pressRow = useCallback(
    row => {
      const isMove = row !== motion.row;
      selectRow(row);
      // Scrolling to the current offset sends no event that could end the animation.
      motion.isAnimating ||= isMove;
      scrollToRow(!isMotionReduced);
    },
    [isMotionReduced, motion, scrollToRow, selectRow],
  );

  function followScrollOffset({ nativeEvent }) {
    const rowPosition = nativeEvent.contentOffset.y / WHEEL_ROW_HEIGHT;
    // The rows that an animation passes are not the user's choice.
    if (!motion.isAnimating) {
      selectRow(Math.min(Math.max(Math.round(rowPosition), 0), rowCount - 1));
    }
    const isAligned = Math.abs(rowPosition - motion.row) * WHEEL_ROW_HEIGHT < 1;
    motion.isAnimating &&= !isAligned;
    clearTimeout(motion.settleTimer);
    // The platform snaps after a drag, but not after a mouse wheel or a trackpad.
    if (!isAligned && !motion.isDragged) {
      motion.settleTimer = setTimeout(() => scrollToRow(!isMotionReduced), SETTLE_DELAY_MS);
    }
  }

  function handleDragStart() {
    Keyboard.dismiss();
    clearTimeout(motion.settleTimer);
    Object.assign(motion, { isDragged: true, isAnimating: false });
  }

  // Follows a value that a chip, another column or an accessibility action has set.
  useEffect(() => {
    if (centerRow % optionCount !== selectedIndex) {
      motion.row = middleCycleRow + selectedIndex;
      setCenterRow(motion.row);
      scrollToRow();
    }
  }, [centerRow, middleCycleRow, motion, optionCount, scrollToRow, selectedIndex]);

  useEffect(() => () => clearTimeout(motion.settleTimer), [motion]);

  return {
    centerRow,
    pressRow,
    scrollViewProps: {
      ref: scrollViewRef,
      contentOffset,
      onContentSizeChange: () => scrollToRow(),
      onScroll: followScrollOffset,
      onScrollBeginDrag: handleDragStart,
      onMomentumScrollEnd: () => Object.assign(motion, { isDragged: false }),
    },
  };
}
