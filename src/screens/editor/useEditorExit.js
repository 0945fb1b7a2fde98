import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { ROUTES } from '../../constants/routes';

/**
 * Returns to the alarm list once `isFinished`. Until then, with `hasChanges`, Close, Android's Back
 * and the iOS swipe wait for `confirmDiscard`.
 */
export function useEditorExit({ hasChanges, isFinished }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    // Without focus an alert covers the Editor, and popping would close that alert too.
    if (isFinished && isFocused) {
      navigation.popTo(ROUTES.tabs, { screen: ROUTES.alarms });
    }
  }, [isFinished, isFocused, navigation]);

  return {
    isConfirmingDiscard: blockedAction !== null,
    confirmDiscard() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
  };
}
