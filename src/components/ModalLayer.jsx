import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useIsMotionReduced } from '../context/ReducedMotionContext';
import { PaletteScope } from './PaletteScope';

/** A dimmed window above the screen. The scrim, Android's Back and VoiceOver's escape close it. */
export function ModalLayer({ isVisible, title, onClose, className, children }) {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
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
