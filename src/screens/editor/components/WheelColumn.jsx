import { memo, useMemo } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LIMITED_FONT_SCALE } from '../../../constants/designTokens';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useWheelScroll, WHEEL_ROW_HEIGHT } from '../useWheelScroll';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_BY_ACTION = { increment: 1, decrement: -1 };
// A looping column repeats its options and mounts only the rows near the centre.
const LOOP_CYCLE_COUNT = 7;
const MOUNTED_ROW_RADIUS = 11;

function getMountedRowIndexes(centerRowIndex, rowCount) {
  const firstIndex = Math.max(0, centerRowIndex - MOUNTED_ROW_RADIUS);
  const lastIndex = Math.min(rowCount - 1, centerRowIndex + MOUNTED_ROW_RADIUS);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => firstIndex + index);
}

const WheelRow = memo(function MemoizedWheelRow({ rowIndex, text, isCentered, onPress }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress(rowIndex)}
      className="absolute inset-x-0 h-10 items-center justify-center"
      style={{ top: (rowIndex + 1) * WHEEL_ROW_HEIGHT }}
    >
      <AppText
        size={isCentered ? 'time' : 'headline'}
        weight={isCentered ? 'bold' : 'regular'}
        color={isCentered ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {text}
      </AppText>
    </Pressable>
  );
});

/** One column of a wheel. `options` holds `{ text, spokenText }`. It shows three rows. */
export const WheelColumn = memo(function MemoizedWheelColumn({
  label,
  options,
  selectedIndex,
  isLooping = false,
  onChange,
  onPressSelected,
}) {
  const columnClass = useIsCompactLayout() ? 'w-12' : 'w-16';
  const optionCount = options.length;
  const rowCount = isLooping ? optionCount * LOOP_CYCLE_COUNT : optionCount;
  const { centerRowIndex, pressRow, scrollViewProps } = useWheelScroll({
    optionCount,
    rowCount,
    selectedIndex,
    onChange,
  });
  // Android truncates snapToInterval to whole pixels, and that error grows with each row.
  const snapOffsets = useMemo(
    () => Array.from({ length: rowCount }, (_, rowIndex) => rowIndex * WHEEL_ROW_HEIGHT),
    [rowCount],
  );

  function handleAccessibilityAction({ nativeEvent }) {
    const step = STEP_BY_ACTION[nativeEvent.actionName] ?? 0;
    onChange((selectedIndex + step + optionCount) % optionCount);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuenow={selectedIndex}
      aria-valuetext={options[selectedIndex].spokenText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      className={columnClass}
      style={{ height: 3 * WHEEL_ROW_HEIGHT }}
    >
      <ScrollView
        // TalkBack would focus the ScrollView separately from the adjustable column.
        importantForAccessibility="no-hide-descendants"
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        scrollsToTop={false}
        overScrollMode="never"
        scrollEventThrottle={16}
        snapToOffsets={snapOffsets}
        contentContainerStyle={{ height: (rowCount + 2) * WHEEL_ROW_HEIGHT }}
        {...scrollViewProps}
      >
        {getMountedRowIndexes(centerRowIndex, rowCount).map(rowIndex => (
          <WheelRow
            key={rowIndex}
            rowIndex={rowIndex}
            text={options[rowIndex % optionCount].text}
            isCentered={rowIndex === centerRowIndex}
            onPress={rowIndex === centerRowIndex && onPressSelected ? onPressSelected : pressRow}
          />
        ))}
      </ScrollView>
    </View>
  );
});
