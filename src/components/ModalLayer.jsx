import { useEffect, useEffectEvent, useRef } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useIsInterrupted } from '../context/InterruptionContext';
import { useIsMotionReduced } from '../context/ReducedMotionContext';
import { PaletteScope } from './PaletteScope';

/** Android draws a Modal above a screen that opens, and iOS dismisses it without calling `onClose`. */
function useCloseOnInterruption(isVisible, onClose) {
  const shouldClose = useIsInterrupted() && isVisible;
  const closeModal = useEffectEvent(onClose);
  useEffect(() => {
    if (shouldClose) {
      closeModal();
    }
  }, [shouldClose]);
}

/** Modal does not call `onDismiss` on Android. */
function useAndroidDismissEvent(isVisible, onDismiss) {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  const wasVisibleRef = useRef(false);
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisibleRef.current && !isVisible) {
      reportDismissal();
    }
    wasVisibleRef.current = isVisible;
  }, [isVisible]);
}

/**
 * A dimmed window above the screen. The scrim, Android's Back, VoiceOver's escape, the in-app alert
 * and a shared text call `onClose`. `onDismiss` follows once the window is dismissed.
 */
export function ModalLayer({ isVisible, title, onClose, onDismiss, className, children }) {
  const isMotionReduced = useIsMotionReduced();
  useCloseOnInterruption(isVisible, onClose);
  useAndroidDismissEvent(isVisible, onDismiss);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <PaletteScope>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
          <View className={className} style={styles.passThrough} onAccessibilityEscape={onClose}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </PaletteScope>
    </Modal>
  );
}

const styles = StyleSheet.create({ passThrough: { flex: 1, pointerEvents: 'box-none' } });
