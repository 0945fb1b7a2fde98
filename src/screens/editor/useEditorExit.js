import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { useConfirmation } from './useConfirmation';

/**
 * Returns to the alarm list once `isFinished`. Until then, with `hasChanges`, Close, Android's Back
 * and the iOS swipe wait for the dialog whose props this hook returns.
 */
export function useEditorExit({ hasChanges, isFinished }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { requestConfirmation, dialogProps } = useConfirmation();

  usePreventRemove(hasChanges && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    requestConfirmation(() => navigation.dispatch(data.action));
  });

  useEffect(() => {
    // Without focus an alert covers the Editor, and popping would close that alert too.
    if (isFinished && isFocused) {
      navigation.popTo(ROUTES.tabs, { screen: ROUTES.alarms });
    }
  }, [isFinished, isFocused, navigation]);

  return dialogProps;
}
