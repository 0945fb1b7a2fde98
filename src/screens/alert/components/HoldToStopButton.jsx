import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LIMITED_FONT_SCALE } from '../../../constants/designTokens';
import { useConventions } from '../../../context/ConventionsContext';

const HOLD_DURATION_MS = 1000;
const RELEASE_DURATION_MS = 180;

export function HoldToStopButton({ onStop }) {
  const { t } = useTranslation();
  const transformOrigin = useConventions().direction === 'rtl' ? 'right' : 'left';
  const [progress] = useState(() => new Animated.Value(0));
  const [isHintVisible, setIsHintVisible] = useState(false);
  // Pressable cancels `onLongPress` when the touch moves 10 dp, so a timer measures the hold.
  const holdTimerRef = useRef(null);

  useEffect(() => () => clearTimeout(holdTimerRef.current), []);

  function animateTrack(toValue, duration) {
    const config = { toValue, duration, easing: Easing.linear, useNativeDriver: true };
    Animated.timing(progress, config).start();
  }

  function startHold() {
    clearTimeout(holdTimerRef.current);
    animateTrack(1, HOLD_DURATION_MS);
    holdTimerRef.current = setTimeout(onStop, HOLD_DURATION_MS);
  }

  function endHold() {
    clearTimeout(holdTimerRef.current);
    animateTrack(0, RELEASE_DURATION_MS);
    setIsHintVisible(true);
  }

  const label = isHintVisible ? t('alert.holdHint') : t('alert.holdToStop');
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t('alert.screenReaderHint')}
      accessibilityActions={[{ name: 'activate', label: t('alert.stop') }]}
      onAccessibilityAction={onStop}
      // VoiceOver's double tap arrives here, not as the activate action.
      onAccessibilityTap={onStop}
      onPressIn={startHold}
      onPressOut={endHold}
      className="min-h-16 flex-row items-center justify-center gap-2 overflow-hidden rounded-full bg-shade px-6"
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { transformOrigin, transform: [{ scaleX: progress }] }]}
      >
        <View className="flex-1 bg-danger" />
      </Animated.View>
      <Icon
        icon={isHintVisible ? faHandPointer : faStop}
        color={isHintVisible ? 'accent' : 'white'}
      />
      <AppText
        size="headline"
        weight="bold"
        color="white"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
