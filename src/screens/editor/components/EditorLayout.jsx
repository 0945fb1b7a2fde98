import { View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { SubScreenHeader } from '../../../components/SubScreenHeader';
import { SPACING } from '../../../constants/designTokens';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useKeyboardInset } from '../useKeyboardInset';

/** A modal screen whose `footer` stays above the keyboard. */
export function EditorLayout({ title, onClose, footer, children }) {
  const paddingBottom = Math.max(useBottomPadding(), useKeyboardInset() + SPACING[3]);
  return (
    <Screen isModal>
      <SubScreenHeader isModal title={title} onBack={onClose} />
      {children}
      <View testID="editor-footer" className="gap-3 px-5 pt-3" style={{ paddingBottom }}>
        {footer}
      </View>
    </Screen>
  );
}
