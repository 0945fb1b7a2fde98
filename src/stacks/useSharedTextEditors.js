import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ROUTES } from '../constants/routes';
import { selectPendingSharedTexts, sharedTextsOpened } from '../store/sharedText/slice';

/** While `canOpen`, pushes an Editor for each shared text, so that an open one keeps its draft. */
export function useSharedTextEditors(containerRef, canOpen) {
  const dispatch = useDispatch();
  const texts = useSelector(selectPendingSharedTexts);

  useEffect(() => {
    if (canOpen && texts.length > 0) {
      dispatch(sharedTextsOpened(texts.length));
      texts.forEach(sharedText =>
        containerRef.dispatch(StackActions.push(ROUTES.editor, { sharedText })),
      );
    }
  }, [canOpen, containerRef, dispatch, texts]);
}
