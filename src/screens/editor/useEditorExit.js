import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { useConfirmation } from './useConfirmation';

/** Shared text opens an Editor above any that is already open. */
function isAboveAnotherEditor(navigation) {
  return navigation.getState().routes.filter(({ name }) => name === ROUTES.editor).length > 1;
}

/**
 * Leaves once `status` is 'finished': for the alarm list if `shouldShowList`, and otherwise for the
 * screen below. With `hasChanges`, Close, Android's Back and the iOS swipe wait for the dialog whose
 * props this hook returns. They do nothing during a pending request, which cannot be discarded.
 */
export function useEditorExit({ hasChanges, status, shouldShowList }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { requestConfirmation, dialogProps } = useConfirmation();
  const isPending = status === 'pending';
  const isFinished = status === 'finished';

  usePreventRemove(isPending || (hasChanges && !isFinished), ({ data }) => {
    if (!isPending) {
      Keyboard.dismiss();
      requestConfirmation(() => navigation.dispatch(data.action));
    }
  });

  useEffect(() => {
    // Without focus another screen covers the Editor, and popping would close that screen too.
    if (!isFinished || !isFocused) {
      return;
    }
    if (shouldShowList && !isAboveAnotherEditor(navigation)) {
      navigation.popTo(ROUTES.tabs, { screen: ROUTES.alarms });
    } else {
      navigation.goBack();
    }
  }, [isFinished, isFocused, navigation, shouldShowList]);

  return dialogProps;
}
