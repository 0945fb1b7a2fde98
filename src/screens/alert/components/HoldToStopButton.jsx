import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LIMITED_FONT_SCALE } from '../../../constants/designTokens';

const HOLD_DURATION_MS = 1000;
const RELEASE_DURATION_MS = 180;

export function HoldToStopButton({ onStop }) {
  const { t } = useTranslation();
  const [progress] = useState(() => new Animated.Value(0));
  const [isHintVisible, setIsHintVisible] = useState(false);
  // A timer, because Pressable cancels its own long press when the finger drifts 10 dp.
  const holdTimer = useRef(null);

  useEffect(() => () => clearTimeout(holdTimer.current), []);

  function animateTrack(toValue, duration) {
    const config = { toValue, duration, easing: Easing.linear, useNativeDriver: true };
    Animated.timing(progress, config).start();
  }

  function startHold() {
    clearTimeout(holdTimer.current);
    animateTrack(1, HOLD_DURATION_MS);
    holdTimer.current = setTimeout(onStop, HOLD_DURATION_MS);
  }

  function endHold() {
    clearTimeout(holdTimer.current);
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
      <Animated.View style={[styles.track, { transform: [{ scaleX: progress }] }]}>
        <View className="flex-1 bg-danger" />
      </Animated.View>
      <View>
        <Icon
          icon={isHintVisible ? faHandPointer : faStop}
          color={isHintVisible ? 'accent' : 'white'}
        />
      </View>
      <AppText
        size="headline"
        weight="bold"
        color="white"
        selectable={false}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className="shrink"
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, transformOrigin: 'left' },
});
