import { useEffect, useEffectEvent, useRef } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useIsAlertPresented } from '../context/AlertPresentedContext';
import { useIsMotionReduced } from '../context/ReducedMotionContext';
import { PaletteScope } from './PaletteScope';

/** Android draws a Modal above the alert, and iOS dismisses it without calling `onClose`. */
function useCloseForAlert(isVisible, onClose) {
  const isBlockingAlert = useIsAlertPresented() && isVisible;
  const closeModal = useEffectEvent(onClose);
  useEffect(() => {
    if (isBlockingAlert) {
      closeModal();
    }
  }, [isBlockingAlert]);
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
 * A dimmed window above the screen. The scrim, Android's Back, VoiceOver's escape and the in-app
 * alert call `onClose`. `onDismiss` follows once the window is dismissed.
 */
export function ModalLayer({ isVisible, title, onClose, onDismiss, className, children }) {
  const isMotionReduced = useIsMotionReduced();
  useCloseForAlert(isVisible, onClose);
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
