import { useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Screen } from '../../../components/Screen';
import { SubScreenHeader } from '../../../components/SubScreenHeader';
import { SPACING } from '../../../constants/designTokens';
import { useBottomClearance } from '../../../context/useBottomClearance';

/** A modal screen whose `footer` stays above the keyboard. */
export function EditorLayout({ title, onClose, footer, children }) {
  const bottomClearance = useBottomClearance();
  const windowHeight = useWindowDimensions().height;
  const [bottomEdge, setBottomEdge] = useState(windowHeight);
  // KeyboardAvoidingView compares the keyboard's position in the window with its own position in
  // its parent, and an iOS sheet starts below the top of the window.
  const sheetTop = Platform.OS === 'ios' ? windowHeight - bottomEdge : 0;
  // The keyboard covers the system bar, so the footer does not need to clear both.
  const unusedClearance = bottomClearance - SPACING[3];

  return (
    <Screen isModal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={sheetTop - unusedClearance}
        onLayout={({ nativeEvent: { layout } }) => setBottomEdge(layout.y + layout.height)}
        style={styles.fill}
      >
        <SubScreenHeader isModal title={title} onBack={onClose} />
        {children}
        <View className="gap-3 px-5 pt-3" style={{ paddingBottom: bottomClearance }}>
          {footer}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
