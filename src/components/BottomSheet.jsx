import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, ScrollView, StyleSheet, View } from 'react-native';
import { useIsMotionReduced } from '../context/ReducedMotionContext';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { Divider } from './Divider';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 80;
const DRAG_THRESHOLD = 6;

function animateOffsetToZero(offset) {
  const animation = Animated.spring(offset, {
    toValue: 0,
    speed: 18,
    overshootClamping: true,
    useNativeDriver: true,
  });
  animation.start();
  return animation.stop;
}

function SheetPanel({ title, onClose, isScrollable, isTall, footer, children }) {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const paddingBottom = useBottomPadding();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  const { isOverflowing, overflowProps } = useScrollOverflow();

  useEffect(() => animateOffsetToZero(offset), [offset]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_THRESHOLD,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) =>
          dy > DISMISS_DISTANCE ? onClose() : animateOffsetToZero(offset),
        onPanResponderTerminate: () => animateOffsetToZero(offset),
      }),
    [offset, onClose],
  );

  return (
    <Animated.View
      style={[isTall ? styles.tall : styles.fitted, { transform: [{ translateY: offset }] }]}
    >
      <View className="shrink grow rounded-t-sheet bg-card" style={{ paddingBottom }}>
        <View className="px-6 pb-3 pt-2.5" {...panHandlers}>
          <View className="h-1 w-10 self-center rounded-full bg-border" />
          <View className="flex-row items-center gap-3 pt-3">
            <HeaderTitle>{title}</HeaderTitle>
            <IconButton
              icon={faXmark}
              variant="neutral"
              size="small"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="px-6 pb-2"
            {...overflowProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="shrink grow px-6">{children}</View>
        )}
        {footer && <Divider className={isOverflowing ? '' : 'opacity-0'} />}
        {footer && <View className="gap-2 px-6 pt-2">{footer}</View>}
      </View>
    </Animated.View>
  );
}

/**
 * Children mount only while visible. Pass `isScrollable={false}` for a child that is itself a list,
 * and `isTall` to keep the maximum height while that list is filtered. `footer` stays in view while the
 * children scroll.
 */
export function BottomSheet({ isVisible, isScrollable = true, isTall = false, ...panelProps }) {
  const { title, onClose } = panelProps;
  return (
    <ModalLayer isVisible={isVisible} title={title} onClose={onClose} className="justify-end">
      <SheetPanel isScrollable={isScrollable} isTall={isTall} {...panelProps} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ fitted: { maxHeight: '80%' }, tall: { height: '80%' } });
