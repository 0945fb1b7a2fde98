import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

/** Translates `errors`. Each `setErrorsToReveal(errors)` announces them and scrolls to the first. */
export function useFieldErrors(errors, { fieldRefs, scrollToField }) {
  const { t } = useTranslation();
  const [errorsToReveal, setErrorsToReveal] = useState(null);
  const messageEntries = Object.entries(errors)
    .filter(([, error]) => error)
    .map(([field, { code, count }]) => [field, t(`editor.errors.${code}`, { count })]);
  const errorMessages = Object.fromEntries(messageEntries);

  const revealErrors = useEffectEvent(() => {
    const fields = Object.keys(errorsToReveal);
    if (fields.length === 1 && fields[0] !== 'time') {
      fieldRefs[fields[0]].current.focus();
    } else {
      Keyboard.dismiss();
    }
    scrollToField(fields[0]);
    // Each field announces its own error, but only once, and on iOS each interrupts the previous.
    AccessibilityInfo.announceForAccessibility(
      fields.map(field => errorMessages[field]).join('. '),
    );
  });

  useEffect(() => {
    if (errorsToReveal) {
      revealErrors();
    }
  }, [errorsToReveal]);

  // A long paste pushes the error below the notes out of view.
  const hasNotesError = Boolean(errors.notes);
  const scrollToNotes = useEffectEvent(() => scrollToField('notes'));
  useEffect(() => {
    if (hasNotesError) {
      scrollToNotes();
    }
  }, [hasNotesError]);

  return { errorMessages, setErrorsToReveal };
}
