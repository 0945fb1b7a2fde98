import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

/** Translates `errors`. `reportErrors` announces those of a refused Save and reveals the first. */
export function useFieldErrors(errors, { fieldRefs, scrollToField }) {
  const { t } = useTranslation();
  const [refusedErrors, reportErrors] = useState(null);
  const messageEntries = Object.entries(errors)
    .filter(([, error]) => error)
    .map(([field, { code, count }]) => [field, t(`editor.errors.${code}`, { count })]);
  const errorMessages = Object.fromEntries(messageEntries);

  const revealErrors = useEffectEvent(() => {
    const fields = Object.keys(refusedErrors);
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
    if (refusedErrors) {
      revealErrors();
    }
  }, [refusedErrors]);

  // A long paste pushes the error below the notes out of view.
  const hasNotesError = Boolean(errors.notes);
  const revealNotes = useEffectEvent(() => scrollToField('notes'));
  useEffect(() => {
    if (hasNotesError) {
      revealNotes();
    }
  }, [hasNotesError]);

  return { errorMessages, reportErrors };
}
